// Turns every failure into `{error: {code, message}}`.
import { STATUS_CODES } from 'node:http';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { codeOf, GuideError, messageOf } from '../errors';

const FULL = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const UNREACHABLE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|SQLITE_BUSY.*|57P0.|080..|53300)$/;
const DROPPED = /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered)/;
const CUT_SHORT = /^(aborted|Premature close|Unexpected end of (form|multipart data)|Part terminated early|Multipart:)/;

/** What to tell the caller. The details of our own faults go to the log alone. */
export function asGuideError(error: unknown): GuideError {
  if (error instanceof GuideError) return error;
  const status = (error as { statusCode?: number }).statusCode ?? 500;
  if (status >= 400 && status < 500) {
    const code = status === 400 ? 'invalid' : String(STATUS_CODES[status]).toLowerCase().replaceAll(' ', '_');
    return new GuideError(status, code, messageOf(error));
  }
  if (CUT_SHORT.test(messageOf(error))) return new GuideError(400, 'invalid', 'The upload was cut short or malformed');
  if (FULL.test(codeOf(error))) return new GuideError(507, 'disk_full', "The server's disk is full. Nothing was saved");
  if (UNREACHABLE.test(codeOf(error)) || DROPPED.test(messageOf(error))) {
    return new GuideError(503, 'unavailable', 'The database is not answering. Try again soon');
  }
  return new GuideError(500, 'internal', 'Something went wrong on the server');
}

export function replyWithError(error: unknown, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, field, cause } = asGuideError(error);
  if (status >= 500) request.log.error({ err: cause ?? error, req: request }, 'request failed');
  if (error instanceof Object && 'retryAfterS' in error) reply.header('retry-after', error.retryAfterS);
  reply.removeHeader('etag').removeHeader('content-encoding').type('application/json');
  return reply.status(status).header('cache-control', 'no-store').send({ error: { code, message, field } });
}
