// Reads what several routes need from a request.
import { InstantSchema } from '@guide/core/model';
import { isIPv6, SocketAddress } from 'node:net';
import type { FastifyRequest } from 'fastify';
import * as v from 'valibot';

export const bearerTokenOf = (request: FastifyRequest) =>
  /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

/** The caller's address, for throttling. One IPv6 subscriber has a whole /64, so that is what counts. */
export function networkOf({ ip }: { ip: string }) {
  if (!isIPv6(ip) || ip.includes('.')) return ip;
  const [head, tail] = new SocketAddress({ address: ip, family: 'ipv6' }).address
    .split('::')
    .map(part => part.split(':').filter(Boolean));
  const zeros = Array(tail ? 8 - head.length - tail.length : 0).fill('0');
  return [...head, ...zeros, ...(tail ?? [])].slice(0, 4).join(':');
}

/** `since` is the `updatedAt` of the last page, or blank or 0 at first. */
export const CursorQuery = v.object({
  since: v.optional(v.union([InstantSchema, v.picklist(['', '0'])], 'must be an ISO time')),
});

export const stampOf = ({ since }: { since?: string }) => (since && since !== '0' ? Date.parse(since) : 0);
