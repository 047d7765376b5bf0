import { bodyOf, http, LONG_TIMEOUT_MS } from './http';

export const postPdf = (jobId, send, signal) =>
  http.post(`/jobs/${jobId}/send-pdf`, send, { signal, timeout: LONG_TIMEOUT_MS }).then(bodyOf);
