import { bodyOf, http, LONG_TIMEOUT_MS } from './http';

export const postPdf = (jobId, send, signal) =>
  http.post(`/jobs/${jobId}/send-pdf`, send, { signal, timeout: LONG_TIMEOUT_MS }).then(bodyOf);

/** Answers as the send itself would have if it is too late, and otherwise with `{ stopped: true }`. */
export const stopPdf = (jobId, sendId, signal) => postPdf(jobId, { sendId, stop: true }, signal);

/** 'address', 'unknown' or 'mailServer', where the trouble was with the mail itself. */
export const faultOf = (error) => error.response?.data?.fault;
