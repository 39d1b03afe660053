// Turns every failure, the framework's own included, into the one error shape.
import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { type ErrorBody, fieldMessages, LIMITS } from '@nearby/core';
import type { FastifyError, FastifyReply } from 'fastify';
import { DatabaseUnavailableError, DiskFullError } from '../db/database';
import type { Log } from '../log';
import { HttpError, notFound } from './errors';

// The validator's own words, where a schema gave none, do not say which field is meant.
const STOCK_MESSAGE = /^(Invalid|Too (big|small)|Unrecognized)\b/;
// PostgreSQL cannot store the character NUL.
const UNSTORABLE_TEXT = ['22021', '22P05'];

const unreadable = (status = 400) =>
  new HttpError(status, 'bad_request', 'The server could not read that request.');

function invalidInput({ validation = [], validationContext }: FastifyError): HttpError {
  // An id that cannot exist is answered like any other that does not.
  if (validationContext === 'params') return notFound();
  const issues = validation.map(({ instancePath, message = '' }) => {
    const field = instancePath.split('/')[1] || 'body';
    const isStock = STOCK_MESSAGE.test(message);
    return { path: [field], message: isStock ? `Check "${field}". ${message}.` : message };
  });
  return new HttpError(400, 'invalid', issues[0]?.message ?? '', { fields: fieldMessages(issues) });
}

/** Logs what is the server's fault, and tells the caller nothing of it. */
export function toHttpError(thrown: unknown, log: Log): HttpError {
  if (thrown instanceof HttpError) return thrown;
  if (thrown instanceof DatabaseUnavailableError) {
    log.warn(thrown.message);
    if (thrown instanceof DiskFullError) return new HttpError(503, 'disk_full', thrown.message);
    return new HttpError(503, 'unavailable', 'The server is unavailable. Try again in a moment.');
  }
  const error = Object(thrown) as FastifyError;
  const { statusCode = 500, code } = error;
  if (error.validation) return invalidInput(error);
  if (code === 'ENOSPC') return toHttpError(new DiskFullError(), log);
  if (UNSTORABLE_TEXT.includes(code)) {
    return new HttpError(400, 'invalid', 'That text holds a character that cannot be saved.');
  }
  if (code === 'FST_ERR_CTP_INVALID_JSON_BODY') {
    return new HttpError(400, 'invalid_json', 'The request’s body is not valid JSON.');
  }
  if (statusCode === 413) {
    const message = `A request’s body can be at most ${LIMITS.jsonBodyBytes / 1024} KB.`;
    return new HttpError(413, 'body_too_large', message);
  }
  if (statusCode === 415) {
    return new HttpError(415, 'wrong_content_type', 'Send the body as application/json.');
  }
  if (statusCode === 404 || code === 'FST_ERR_MAX_PARAM_LENGTH') return notFound();
  if (statusCode < 500) return unreadable(statusCode);
  log.error({ err: thrown }, 'A request failed');
  return new HttpError(500, 'internal', 'Something went wrong on our side. Try again.');
}

const bodyOf = ({ status, code, message, extra }: HttpError): ErrorBody => ({
  error: { code, message, ...(status === 400 && { fields: {} }), ...extra },
});

export function sendError(reply: FastifyReply, error: HttpError): void {
  if (error.extra.retryAfterSec) reply.header('retry-after', error.extra.retryAfterSec);
  void reply
    .status(error.status)
    .header('cache-control', 'no-store')
    .type('application/json; charset=utf-8')
    .send(JSON.stringify(bodyOf(error)));
}

/** For what is not even HTTP, or has headers too large to read. */
export function refuseConnection({ code }: { code: string }, socket: Socket): void {
  const error = unreadable(code === 'HPE_HEADER_OVERFLOW' ? 431 : 400);
  const body = JSON.stringify(bodyOf(error));
  if (socket.writable) {
    socket.write(
      `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}\r\nConnection: close\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy();
}
