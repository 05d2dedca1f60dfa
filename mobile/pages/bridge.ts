// An embedded page's side of the message bridge. The app's side is device/EmbeddedPage.
import type { PageEnvelope, PageWindow } from '../src/device/pageProtocol';

/** Call once, when the page can take messages. Gives the function that sends one to the app. */
export function connectToApp<ToPage, FromPage>(onMessage: (message: ToPage) => void): (message: FromPage) => void {
  const page = window as PageWindow;
  const deliver = (envelope: PageEnvelope<FromPage>) => {
    const json = JSON.stringify(envelope);
    if (page.ReactNativeWebView) page.ReactNativeWebView.postMessage(json);
    else page.parent.postMessage(json, page.origin);
  };

  page.guideBridge = {
    receive: json => onMessage(JSON.parse(json)),
    ping: () => deliver({ kind: 'alive' }),
  };
  page.addEventListener('message', event => {
    if (event.source === page.parent && page.parent !== page) onMessage(JSON.parse(event.data));
  });
  deliver({ kind: 'ready' });
  return message => deliver({ kind: 'message', message });
}
