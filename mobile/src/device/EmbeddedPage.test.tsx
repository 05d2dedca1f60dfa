import fs from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { buildSync } from 'esbuild';
import { createRef } from 'react';
import { phone } from '../../test/phone';

const echoPage = (mark: string) => {
  const contents = `import { connectToApp } from '../../pages/bridge'; const send = connectToApp(m => send(['${mark}', m]));`;
  return `<script>${buildSync({ stdin: { contents, resolveDir: __dirname }, bundle: true, write: false }).outputFiles[0].text}</script>`;
};

async function show(html = echoPage('first')) {
  const { EmbeddedPage } = require('./EmbeddedPage');
  const props = { ref: createRef(), onReady: jest.fn(), onMessage: jest.fn(), onError: jest.fn() };
  render(<EmbeddedPage name="echo" html={html} {...props} />);
  await phone.settle();
  return props;
}

beforeEach(() => phone.reset());

test('text crosses the bridge as text, both ways', async () => {
  const { ref, onMessage } = await show();
  const message = { title: '");alert(1)//</script>\u2028\\ 🌲' };
  ref.current.post(message);
  await phone.settle();
  expect(onMessage.mock.calls).toEqual([[['first', message]]]);
});

test('a killed page is loaded again, whether or not the system says so', async () => {
  const { onReady } = await show();
  phone.page('echo').crash();
  await phone.settle();
  expect(onReady).toHaveBeenCalledTimes(2);

  for (const killed of [false, true]) {
    await phone.toBackground();
    if (killed) phone.page('echo').crash(true);
    await phone.toForeground();
    await phone.wait(5000);
    expect(onReady).toHaveBeenCalledTimes(killed ? 3 : 2);
  }
});

test('a stored page opens on a full disk, and a new release replaces it', async () => {
  await show();
  await phone.kill();
  phone.fillDisk();
  expect((await show()).onReady).toHaveBeenCalled();

  await phone.update();
  const { ref, onMessage } = await show(echoPage('next'));
  ref.current.post(1);
  await phone.settle();
  expect(onMessage).toHaveBeenCalledWith(['next', 1]);
  expect(fs.readdirSync(phone.pathOf('')).filter(name => name.endsWith('.html'))).toHaveLength(1);
});

test('a link in a page opens outside it', async () => {
  await show();
  expect(screen.getByTestId('web-view').props.onShouldStartLoadWithRequest({ url: 'https://example.org/' })).toBe(
    false,
  );
  await phone.settle();
  expect(phone.state.openedUrls).toEqual(['https://example.org/']);
});
