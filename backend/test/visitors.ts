// Signed-in visitors, and the records that their phones send.
import { randomUUID } from 'node:crypto';
import type { TestServer } from './testServer';

export const PASSWORD = 'correct horse battery';

/** A server in this process, or the address of one in another. */
type Server = Pick<TestServer, 'app'> | { url: string };

interface Call {
  method: string;
  url: string;
  headers: Record<string, string>;
  payload: unknown;
  remoteAddress?: string;
}

async function send(server: Server, call: Call) {
  if ('app' in server) {
    const reply = await server.app.inject(call as never);
    return { status: reply.statusCode, headers: reply.headers, bytes: reply.rawPayload };
  }
  const { method, url, headers, payload } = call;
  const isForm = payload instanceof FormData;
  const reply = await fetch(server.url + url, {
    method,
    headers: isForm ? headers : { ...headers, 'content-type': 'application/json' },
    body: isForm ? payload : JSON.stringify(payload),
  });
  return {
    status: reply.status,
    headers: Object.fromEntries(reply.headers),
    bytes: Buffer.from(await reply.arrayBuffer()),
  };
}

/** Makes requests such as `call('PUT /shares', body)`, with a token if one is given. */
export function callerOn(server: Server, accessToken?: string, remoteAddress?: string) {
  return async (route: string, payload?: unknown) => {
    const [method, url] = route.split(' ');
    const token = accessToken ? { authorization: `Bearer ${accessToken}` } : undefined;
    const { status, headers, bytes } = await send(server, {
      method,
      url,
      headers: { ...token },
      payload,
      remoteAddress,
    });
    const isJson = String(headers['content-type']).includes('json');
    return { status, headers, body: isJson ? JSON.parse(String(bytes)) : bytes };
  };
}

export async function newVisitor(server: Server, displayName = 'Visitor') {
  const email = `${randomUUID()}@example.org`;
  const { body } = await callerOn(server)('POST /auth/signup', { email, password: PASSWORD, displayName });
  const visitor = {
    ...body,
    id: body.user.id,
    email,
    call: (route: string, payload?: unknown) => callerOn(server, visitor.accessToken)(route, payload),
    async refresh() {
      Object.assign(
        visitor,
        (await callerOn(server)('POST /auth/refresh', { refreshToken: visitor.refreshToken })).body,
      );
    },
  };
  return visitor;
}

export function photoForm(bytes: Uint8Array, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes as BlobPart], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export const trackBody = (fields = {}) => ({
  id: randomUUID(),
  name: 'Morning walk',
  activity: 'hike',
  startedAt: '2027-07-04T12:00:00Z',
  endedAt: '2027-07-04T12:10:00Z',
  elapsedS: 600,
  movingS: 590,
  distanceM: 800,
  points: [{ lat: 40.12345, lng: -77.54321, alt: 100, acc: 5, t: 1814702400000 }],
  ...fields,
});

export const waypointBody = (fields = {}) => ({
  id: randomUUID(),
  title: 'Trillium',
  type: 'plant',
  lat: 40.12345,
  lng: -77.54321,
  accM: 8,
  createdAt: '2027-07-04T12:05:00Z',
  ...fields,
});

export const tripBody = (fields = {}) => ({
  id: randomUUID(),
  name: 'Long weekend',
  parkIds: ['gorge'],
  startDate: '2027-07-03',
  endDate: '2027-07-05',
  ...fields,
});

export const positionIn = (groupId: string, lat = 40.12345) => ({ groupId, lat, lng: -77.54321, accM: 8 });

export const refusal = (status: number, code: string, field?: string) => ({
  status,
  body: { error: { code, ...(field && { field }) } },
});
