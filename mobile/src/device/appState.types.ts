// Whether the app is on screen.
import type { Unsubscribe } from './subscription.types';

export interface AppState {
  /** Still true under a system prompt or the notification shade. */
  isForeground(): boolean;
  subscribe(listener: (foreground: boolean) => void): Unsubscribe;
}
