// The phone's radio. React Native's own XMLHttpRequest and FormData run above it, and real HTTP below.
import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { IOS, appProcess, defineModule, emit, later, ownEvents, sameLaunch } from './bridge';
import { SERVER_URL } from './buildSettings';
import { state } from './state';

/** Node's own, for a test's requests. They never go offline. */
export const { fetch: hostFetch, FormData: HostFormData, Blob: HostBlob } = globalThis;

/** Where the app's server really listens, if a test has started one. */
export const route = { origin: null as string | null };

/** Requests for any host but our own. The app would take an error for a lost signal, so each test ends by checking here. */
export const strayRequests: string[] = [];

/** Node's fetch may never finish reading a body that is aborted midway. */
const bodyOf = (response: Response, signal?: AbortSignal | null) =>
  new Promise<ArrayBuffer>((resolve, reject) => {
    signal?.throwIfAborted();
    signal?.addEventListener('abort', () => reject(signal.reason));
    response.arrayBuffer().then(resolve, reject);
  });

export async function send(url: string, init: RequestInit = {}): Promise<Response> {
  const unreachable = new TypeError('Network request failed');
  if (!url.startsWith(`${SERVER_URL}/`)) {
    strayRequests.push(url);
    throw unreachable;
  }
  if (!state.online) throw unreachable;
  const path = url.slice(SERVER_URL.length);
  const method = init.method ?? 'GET';
  state.requests.push(`${method} ${path}`);
  // A request that a test holds back must not keep `settle` waiting.
  appProcess.callsInFlight--;
  const answer = await Promise.resolve(state.intercept?.(method, path)).finally(() => appProcess.callsInFlight++);
  if (typeof answer === 'number') return new Response(null, { status: answer });
  if (answer === 'drop' || !route.origin) throw unreachable;
  const response = await hostFetch(route.origin + path, init);
  const body = response.body && (await bodyOf(response, init.signal));
  if (!state.online) throw unreachable;
  return new Response(body, response);
}

function toBody(data, headers: Record<string, string>) {
  if (data?.base64) return Buffer.from(data.base64, 'base64');
  if (data?.uri) return fs.readFileSync(fileURLToPath(data.uri));
  if (!data?.formData) return data?.string;
  const type = headers['content-type'];
  if (!IOS && type && !type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  delete headers['content-type'];
  const form = new HostFormData();
  for (const { fieldName, string, uri, name, type: partType } of data.formData) {
    if (!uri) form.append(fieldName, string);
    else form.append(fieldName, new HostBlob([fs.readFileSync(fileURLToPath(uri))], { type: partType }), name);
  }
  return form;
}

const aborts = new Map<number, AbortController>();
let lastId = 0;

const request = later(async (id: number, { method, url, headers: given, data, responseType, timeout }) => {
  const running = sameLaunch();
  const tell = (event: string, ...body) => running() && emit(event, [id, ...body]);
  const abort = new AbortController();
  aborts.set(id, abort);
  const timer =
    timeout && setTimeout(() => tell('didCompleteNetworkResponse', 'The request timed out.', true), timeout);
  try {
    const headers = Object.fromEntries(given.map(([name, value]) => [name.toLowerCase(), value]));
    const response = await send(url, { method, headers, body: toBody(data, headers), signal: abort.signal });
    const bytes = Buffer.from(await response.arrayBuffer());
    tell('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
    tell('didReceiveNetworkData', bytes.toString(responseType === 'base64' ? 'base64' : 'utf8'));
    tell('didCompleteNetworkResponse', null);
  } catch (error) {
    if (!abort.signal.aborted) tell('didCompleteNetworkResponse', String(error));
  } finally {
    clearTimeout(timer);
    aborts.delete(id);
  }
});

function sendOnIos(query, onId) {
  onId(++lastId);
  void request(lastId, { ...query, headers: Object.entries(query.headers) });
}

const sendOnAndroid = (method, url, id, headers, data, responseType, _incremental, timeout) =>
  void request(id, { method, url, headers, data, responseType, timeout });

const connection = () => ({
  type: state.online ? (state.cellular ? 'cellular' : 'wifi') : 'none',
  isConnected: state.online,
  details: state.online ? { isConnectionExpensive: state.cellular } : null,
  ...(!IOS && { isInternetReachable: state.online }),
});
export const announceConnection = () => emit('netInfo.networkStatusDidChange', connection());

ownEvents('netInfo.networkStatusDidChange');
defineModule('RNCNetInfo', { getCurrentState: connection }, { configure() {} });
defineModule(
  'Networking',
  {},
  { sendRequest: IOS ? sendOnIos : sendOnAndroid, abortRequest: id => aborts.get(id)?.abort() },
);

Object.assign(globalThis, {
  XMLHttpRequest: require('react-native/Libraries/Network/XMLHttpRequest').default,
  FormData: require('react-native/Libraries/Network/FormData').default,
  fetch: later(send),
});
