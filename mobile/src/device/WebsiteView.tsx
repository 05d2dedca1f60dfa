// Someone else's website in a web view, with no way into the app or its files.
import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { WebView } from 'react-native-webview';
import { links } from './links';
import { hostOf } from './urls';
import type { WebsiteState, WebsiteViewProps } from './WebsiteView.types';

/** Release builds load only https. A phone number or a plain http page goes to the app that handles it. */
function allowsLoading({ url, isTopFrame }: { url: string; isTopFrame?: boolean }): boolean {
  if (/^(https|about):/i.test(url) || isTopFrame === false) return true;
  void links.open(url);
  return false;
}

export function WebsiteView({ url, onChange, style, ref }: WebsiteViewProps) {
  const view = useRef<WebView<object>>(null);
  const state = useRef<WebsiteState>({ loading: true, failed: false, canGoBack: false, host: hostOf(url) });

  function change(changes: Partial<WebsiteState>) {
    state.current = { ...state.current, ...changes };
    onChange?.(state.current);
  }

  function reload() {
    change({ loading: true, failed: false });
    view.current?.reload();
  }

  useImperativeHandle(ref, () => ({ goBack: () => view.current?.goBack(), reload }));

  return (
    <WebView<object>
      ref={view}
      source={{ uri: url.replace(/^http:/i, 'https:') }}
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={allowsLoading}
      onNavigationStateChange={({ url: shown, loading, canGoBack }) =>
        change({ loading, canGoBack, host: hostOf(shown) || state.current.host })
      }
      onLoad={() => change({ loading: false })}
      onError={() => change({ loading: false, failed: true })}
      renderError={() => <View />}
      onContentProcessDidTerminate={reload}
      onRenderProcessGone={() => change({ loading: false, failed: true })}
      setSupportMultipleWindows={false}
      allowsBackForwardNavigationGestures
      containerStyle={style}
    />
  );
}
