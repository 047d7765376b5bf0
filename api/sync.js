import { bodyOf, http } from './http';

export const postSync = (request, signal) =>
  http.post('/sync', request, { signal, cheapToRepeat: true }).then(bodyOf);
