// Position fixes with the screen off. They wait in a queue on disk, so a killed app loses none.
import type { Fix } from '@guide/core/model';
import type { Unsubscribe } from './subscription.types';

/** Anything but `started` means that fixes come only while the app is on screen. */
export type BackgroundStart = 'started' | 'denied' | 'unlicensed' | 'unsupported' | 'failed';

export interface BackgroundOptions {
  /** Android's persistent notification, already translated. iOS shows its blue location pill. */
  notification: { title: string; text: string };
  /** The system stops by itself after this long, even if the app never runs again. At most 720, the default. */
  stopAfterMinutes?: number;
  saver?: boolean;
}

export interface BackgroundLocation {
  /** Why this build can never record in the background, or null if it can. */
  unavailable(): 'unlicensed' | 'unsupported' | null;
  /** Safe to call while running, to change the options. */
  start(options: BackgroundOptions): Promise<BackgroundStart>;
  /** Leaves the queue for a last `drain`. */
  stop(): Promise<void>;
  isRunning(): Promise<boolean>;
  /** Hands over the queue, oldest first, and forgets it only once `keep` has resolved. Calls run one at a time. */
  drain(keep: (fixes: Fix[]) => Promise<void>): Promise<void>;
  /** Empties the queue unread. */
  discard(): Promise<void>;
  /** Each fix as it joins the queue. `drain` gives it again. */
  subscribe(listener: (fix: Fix) => void): Unsubscribe;
  /** Android runs this on a fix after the app was swiped away. Call it as the bundle loads, outside React. */
  setHeadlessTask(task: () => Promise<void>): void;
}
