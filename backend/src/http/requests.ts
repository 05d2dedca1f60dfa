// Reads what several routes need from a request.
import { InstantSchema } from '@guide/core/model';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import * as v from 'valibot';

export const bearerTokenOf = (request: FastifyRequest) =>
  /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The caller's address, for throttling. One IPv6 subscriber has a whole /64, so that is what counts. */
export function networkOf({ ip }: { ip: string }) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.toNormalizedString().split(':', 4).join(':') : address.toString();
}

/** `since` is the `updatedAt` of the last page, or blank or 0 at first. */
export const CursorQuery = v.object({
  since: v.optional(v.union([InstantSchema, v.picklist(['', '0'])], 'must be an ISO time')),
});

export const stampOf = ({ since }: { since?: string }) => (since && since !== '0' ? Date.parse(since) : 0);
