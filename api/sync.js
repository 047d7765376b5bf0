import { bodyOf, http, LONG_TIMEOUT_MS } from './http';

export const postSync = (request, signal) =>
  http.post('/sync', request, { signal, timeout: LONG_TIMEOUT_MS }).then(bodyOf);
