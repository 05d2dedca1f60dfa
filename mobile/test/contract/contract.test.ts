// The device contract on the phone adapters. e2e/device.spec.ts runs the same clauses on the web twins.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SERVER_URL } from '../native/buildSettings';
import { route } from '../native/networking';
import { phone } from '../phone';
import { abilityClauses } from './abilityClauses';
import { storageClauses } from './storageClauses';
import { testSite } from './testSite.mjs';
import type { World } from './world';

const site = createServer(testSite);

const world: World = {
  serverUrl: SERVER_URL,
  moveTo: phone.moveTo,
  face: degrees => phone.settle().then(() => phone.face(degrees)),
  setOnline: online => (online ? phone.goOnline() : phone.goOffline()),
  willPick: async files => phone.willPick(...files.map(({ name, text }) => ({ name, bytes: Buffer.from(text) }))),
  openedUrls: async () => phone.state.openedUrls,
  async lastShare() {
    const { text, files } = phone.state.shares.at(-1)!;
    return { text, files: files.map(({ name, bytes }) => ({ name, text: bytes.toString() })) };
  },
  clipboard: async () => phone.state.clipboard,
};

beforeAll(async () => {
  await once(site.listen(0, '127.0.0.1'), 'listening');
  route.origin = `http://127.0.0.1:${(site.address() as AddressInfo).port}`;
});
afterAll(() => {
  site.close();
  site.closeAllConnections();
});

for (const { name, run, gives } of [...storageClauses, ...abilityClauses]) {
  test(name, async () => expect(await run(world)).toEqual(gives));
}
