// An embedded page in the browser: a frame on the stored file, which the service worker serves.
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties } from 'react';
import type { EmbeddedPageProps } from './EmbeddedPage.types';
import { PageFrame } from './PageFrame';
import type { PageEnvelope } from './pageProtocol';
import { useStoredPage } from './useStoredPage';

export function EmbeddedPage<ToPage, FromPage>(props: EmbeddedPageProps<ToPage, FromPage>) {
  const { name, html, hidden, style, accessibilityLabel, onReady, onMessage, onError, ref } = props;
  const uri = useStoredPage(name, html, onError);
  const frame = useRef<HTMLIFrameElement>(null);
  const ready = useRef(false);

  useImperativeHandle(
    ref,
    () => ({
      post(message) {
        if (ready.current) frame.current?.contentWindow?.postMessage(JSON.stringify(message), window.origin);
      },
    }),
    [],
  );

  const receive = useEffectEvent(({ source, origin, data }: MessageEvent<string>) => {
    if (source !== frame.current?.contentWindow || origin !== window.origin) return;
    const envelope: PageEnvelope<FromPage> = JSON.parse(data);
    if (envelope.kind === 'message') onMessage(envelope.message);
    if (envelope.kind === 'ready') {
      ready.current = true;
      onReady();
    }
  });

  useEffect(() => {
    const listener = (event: MessageEvent<string>) => receive(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <PageFrame hidden={hidden} style={style}>
      {uri && (
        <iframe
          ref={frame}
          src={uri}
          name={name}
          title={accessibilityLabel ?? name}
          tabIndex={hidden ? -1 : undefined}
          style={FILL}
        />
      )}
    </PageFrame>
  );
}

const FILL: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%', border: 0 };
