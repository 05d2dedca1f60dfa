// Every browser test fails if a page contacts another host. This shows that the check sees each way of doing so.
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, test } from './support/app';

test('the app and the console are stopped from calling another host, and trying is noticed', async ({
  visitor,
  page,
}) => {
  const reached: string[] = [];
  const other = createServer((request, response) => response.end(String(reached.push(request.url!))));
  await once(other.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${(other.address() as AddressInfo).port}`;
  const noticed = () => [...new Set(visitor.faults.map(fault => fault.split(host)[1]))].sort();
  try {
    for (const path of ['/', '/console']) {
      await page.goto(visitor.url + path);
      expect(visitor.faults).toEqual([]);
      await page.evaluate(to => {
        fetch(`http://${to}/fetch`).catch(() => undefined);
        new Image().src = `http://${to}/image`;
        new WebSocket(`ws://${to}/socket`);
        document.head.append(Object.assign(document.createElement('script'), { src: `http://${to}/script` }));
      }, host);
      await expect.poll(noticed).toEqual(['/fetch', '/image', '/script', '/socket']);
      await page.goto('about:blank');
      visitor.faults.length = 0;
    }
    expect(reached).toEqual([]);

    await page.goto(`http://${host}/page`);
    expect(noticed()).toContain('/page');
    await page.goto('about:blank');
    visitor.faults.length = 0;
  } finally {
    other.close().closeAllConnections();
  }
});
