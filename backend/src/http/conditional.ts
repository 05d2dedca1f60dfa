// ETag checks.
import { hash } from 'node:crypto';
import type { FastifyReply, FastifyRequest } from 'fastify';

/** Weak, since the same body may be sent compressed or not. */
export const etagOf = (body: string | Uint8Array) => `W/"${hash('sha1', body, 'base64url')}"`;

/** Sends the body with an ETag, or a 304 if the caller already has it. */
export function sendIfChanged(request: FastifyRequest, reply: FastifyReply, body: string, etag = etagOf(body)) {
  reply.header('etag', etag);
  return request.headers['if-none-match']?.includes(etag.slice(2)) ? reply.status(304).send() : reply.send(body);
}
