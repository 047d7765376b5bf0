import { bodyOf, http } from './http';

export const postCode = (email) => http.post('/auth/code', { email }).then(bodyOf);

export const postVerify = (email, code) => http.post('/auth/verify', { email, code }).then(bodyOf);

export const postRefresh = (refreshToken, signal) =>
  http.post('/auth/refresh', { refreshToken }, { signal }).then(bodyOf);

export const postLogout = (refreshToken) => http.post('/auth/logout', { refreshToken });
