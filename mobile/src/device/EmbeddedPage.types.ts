// A single-file web page inside the app, with JSON messages in both directions.
import type { Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface EmbeddedPageHandle<ToPage> {
  /** Dropped unless the page is ready, so send the whole state from `onReady`. */
  post(message: ToPage): void;
}

export interface EmbeddedPageProps<ToPage, FromPage> {
  /** The page is stored under this name in the root of `files`, so it loads any other by its relative path. */
  name: string;
  html: string;
  /** The page has called `connectToApp`. It happens again, on a blank page, after the system kills the web view. */
  onReady(): void;
  onMessage(message: FromPage): void;
  /** The page could not be stored or loaded. */
  onError?(error: Error): void;
  /** For a page that only does work: it takes no room and no touches, and screen readers skip it. */
  hidden?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<EmbeddedPageHandle<ToPage>>;
}
