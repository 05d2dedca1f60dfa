// What passes between the app and an embedded page.

export type PageEnvelope<Message> = { kind: 'ready' } | { kind: 'alive' } | { kind: 'message'; message: Message };

export interface PageWindow extends Window {
  /** Put there by react-native-webview. */
  ReactNativeWebView?: { postMessage(json: string): void };
  /** Put there by the page, for the app to call. */
  guideBridge?: { receive(json: string): void; ping(): void };
}
