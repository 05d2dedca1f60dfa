// Someone else's website, shown inside the app.
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface WebsiteState {
  loading: boolean;
  failed: boolean;
  canGoBack: boolean;
  /** Of the page now showing, so that the visitor can see who is asking for their card. */
  host: string;
}

export interface WebsiteHandle {
  goBack(): void;
  reload(): void;
}

export interface WebsiteViewProps {
  url: string;
  onChange?(state: WebsiteState): void;
  /** Shown in its place in a browser, where booking sites refuse to be framed. Offer `links.open(url)` there. */
  fallback: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<WebsiteHandle>;
}
