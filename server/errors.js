/** An answer other than 2xx. Its message goes to the caller as `{ error }`. */
export class HttpError extends Error {
  constructor(statusCode, message, options) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

export function demand(condition, statusCode, message) {
  if (!condition) throw new HttpError(statusCode, message);
}

export const accountGone = () => new HttpError(410, 'This account was deleted.');

// SQLite reports a quota, or a limit on a file's size, as a failed write.
const NO_ROOM = ['SQLITE_FULL', 'SQLITE_IOERR_WRITE', 'SQLITE_IOERR_SHMSIZE', 'ENOSPC', 'EDQUOT'];

export const isDiskFull = (error) => NO_ROOM.includes(error.code);

export const diskFull = (cause) =>
  new HttpError(507, "The server's disk is full, or refuses writes. It needs more room.", {
    cause,
  });

function explain(error, request) {
  if (error instanceof HttpError) return error;
  if (isDiskFull(error)) return diskFull(error);
  // The account went while this call was on its way in.
  if (error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY') return accountGone();
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new HttpError(
      413,
      `The request is over the limit of ${request.routeOptions.bodyLimit} bytes.`,
    );
  }
  if (error.statusCode >= 400 && error.statusCode < 500) return error;
  return new HttpError(500, 'The server failed. Try again.', { cause: error });
}

export function answerError(error, request, reply) {
  const { statusCode, message, cause } = explain(error, request);
  if (statusCode >= 500) request.log.error({ cause: cause?.stack }, message);
  return reply.code(statusCode).send({ error: message });
}
