// Stands in for the web view. It reads the page from disk as a phone would. The picture page runs for real on a canvas;
// the terrain page needs a browser, so here it only says that it is ready and keeps what it is sent.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createElement, useEffect, useImperativeHandle, useRef } from 'react';
import { IOS, later } from './bridge';

export interface OpenPage {
  /** The messages that the app has sent to it. */
  received: unknown[];
  send(message: unknown): void;
  /** The system kills it. `silently` is iOS doing so without a word. */
  crash(silently?: boolean): void;
}

export const openPages = new Map<string, OpenPage>();

function runScripts(html: string, window: object) {
  const { createCanvas, Image, Path2D } = require('@napi-rs/canvas');
  const scope = { window, Image, Path2D, document: { createElement: () => createCanvas(1, 1) } };
  for (const [, script] of html.matchAll(/<script[^>]*>([\s\S]*?)<\/script>/g)) {
    new Function(...Object.keys(scope), script)(...Object.values(scope));
  }
}

function load(props: () => Record<string, never>) {
  const { source, allowFileAccess, allowingReadAccessToURL } = props();
  const file = fileURLToPath(source['uri']);
  if (IOS ? !(source['uri'] as string).startsWith(allowingReadAccessToURL) : !allowFileAccess) {
    throw new Error('The web view may not read its page.');
  }
  const name = path.basename(file).split('.')[0];
  let alive = true;
  const postMessage = later(data => alive && props().onMessage({ nativeEvent: { data } }));
  const window = { ReactNativeWebView: { postMessage }, addEventListener() {} };
  const html = fs.readFileSync(file, 'utf8');
  if (html.includes('leaflet')) {
    window['guideBridge'] = { receive() {}, ping: () => postMessage('{"kind":"alive"}') };
    void postMessage('{"kind":"ready"}');
  } else runScripts(html, window);

  const page: OpenPage = {
    received: [],
    send: message => void postMessage(JSON.stringify({ kind: 'message', message })),
    crash(silently) {
      alive = false;
      if (!silently) props()[IOS ? 'onContentProcessDidTerminate' : 'onRenderProcessGone']({ nativeEvent: {} });
    },
  };
  openPages.set(name, page);
  const receive = (json: string) => {
    page.received.push(JSON.parse(json));
    window['guideBridge'].receive(json);
  };
  return {
    run: later(
      script => alive && new Function('window', script)({ guideBridge: { ...window['guideBridge'], receive } }),
    ),
    close() {
      alive = false;
      if (openPages.get(name) === page) openPages.delete(name);
    },
  };
}

export function WebView({ ref, ...props }) {
  const latest = useRef(props);
  const page = useRef<ReturnType<typeof load>>(null);
  latest.current = props;
  useImperativeHandle(ref, () => ({ injectJavaScript: script => page.current?.run(script), goBack() {}, reload() {} }));
  useEffect(() => {
    if (!props.source.uri.startsWith('file:')) return void latest.current.onLoad?.();
    page.current = load(() => latest.current as never);
    return page.current.close;
  }, [props.source.uri]);
  return createElement('WebView', { testID: 'web-view', ...props });
}
