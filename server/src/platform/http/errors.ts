// A refusal that a person can read. The error handler turns it into `{error: {code, message}}`.
export interface ErrorExtra {
  /** With 400: a message for each field that is wrong. */
  fields?: Record<string, string>;
  /** With 429: also sent as the Retry-After header. */
  retryAfterSec?: number;
}

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly extra: ErrorExtra = {},
  ) {
    super(message);
  }
}

export function notFound(message = 'We couldn’t find that. It may have been removed.'): HttpError {
  return new HttpError(404, 'not_found', message);
}

export function invalidField(field: string, message: string, code = 'invalid'): HttpError {
  return new HttpError(400, code, message, { fields: { [field]: message } });
}

export function tooMany(code: string, message: string, until: Date, now: Date): HttpError {
  const retryAfterSec = Math.max(1, Math.ceil((until.getTime() - now.getTime()) / 1000));
  return new HttpError(429, code, message, { retryAfterSec });
}
