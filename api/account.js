import { http } from './http';

export const deleteAccountOnServer = () => http.delete('/account');
