// An embedded page on the phone: a web view on a file:// address.
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewMessageEvent } from 'react-native-webview';
import { appState } from './appState';
import type { EmbeddedPageProps } from './EmbeddedPage.types';
import { links } from './links';
import { PageFrame } from './PageFrame';
import type { PageEnvelope } from './pageProtocol';
import { useStoredPage } from './useStoredPage';

const ANSWER_WITHIN_MS = 4000;

export function EmbeddedPage<ToPage, FromPage>(props: EmbeddedPageProps<ToPage, FromPage>) {
  const { name, html, hidden, style, accessibilityLabel, onReady, onMessage, onError, ref } = props;
  const uri = useStoredPage(name, html, onError);
  const [generation, setGeneration] = useState(0);
  const view = useRef<WebView<object>>(null);
  const ready = useRef(false);
  const silence = useRef<ReturnType<typeof setTimeout>>(undefined);

  const callBridge = useCallback((call: string) => {
    if (ready.current) view.current?.injectJavaScript(`window.guideBridge&&window.guideBridge.${call};true;`);
  }, []);

  const remount = useCallback(() => {
    ready.current = false;
    clearTimeout(silence.current);
    setGeneration(count => count + 1);
  }, []);

  useImperativeHandle(
    ref,
    () => ({ post: message => callBridge(`receive(${JSON.stringify(JSON.stringify(message))})`) }),
    [callBridge],
  );

  // iOS can kill the page while the app is away and never say so.
  useEffect(() => {
    const unsubscribe = appState.subscribe(foreground => {
      clearTimeout(silence.current);
      if (!foreground) return;
      silence.current = setTimeout(remount, ANSWER_WITHIN_MS);
      callBridge('ping()');
    });
    return () => {
      unsubscribe();
      clearTimeout(silence.current);
    };
  }, [callBridge, remount]);

  function receive({ nativeEvent }: WebViewMessageEvent) {
    const envelope: PageEnvelope<FromPage> = JSON.parse(nativeEvent.data);
    clearTimeout(silence.current);
    if (envelope.kind === 'message') onMessage(envelope.message);
    if (envelope.kind === 'ready') {
      ready.current = true;
      onReady();
    }
  }

  /** The page can read the app's files, so a link in it, such as a map credit, opens outside. */
  function allowsLoading({ url }: { url: string }) {
    if (url.startsWith('file://')) return true;
    void links.open(url);
    return false;
  }

  return (
    <PageFrame hidden={hidden} style={style}>
      {uri && (
        <WebView<object>
          key={generation}
          ref={view}
          source={{ uri }}
          originWhitelist={['*']}
          onShouldStartLoadWithRequest={allowsLoading}
          allowFileAccess
          allowingReadAccessToURL={uri.slice(0, uri.lastIndexOf('/') + 1)}
          onMessage={receive}
          onError={({ nativeEvent }) => onError?.(new Error(nativeEvent.description))}
          onContentProcessDidTerminate={remount}
          onRenderProcessGone={remount}
          accessibilityLabel={accessibilityLabel}
          scrollEnabled={false}
          bounces={false}
          overScrollMode="never"
          nestedScrollEnabled
          setBuiltInZoomControls={false}
          setSupportMultipleWindows={false}
          automaticallyAdjustContentInsets={false}
          allowsLinkPreview={false}
          textZoom={100}
          style={styles.page}
        />
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({ page: { backgroundColor: 'transparent' } });
