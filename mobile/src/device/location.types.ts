// Position fixes while the app is on screen.
import type { Fix } from '@guide/core/model';
import type { Unsubscribe } from './subscription.types';

/** `off` is the phone's own location switch. With `approximate`, fixes still come, a kilometre or more wide. */
export type LocationStatus = 'ok' | 'askable' | 'denied' | 'off' | 'approximate';

export interface LocationWatch {
  onFix(fix: Fix): void;
  /** Called with the first status and on each change, such as a return from Settings. */
  onStatus?(status: LocationStatus): void;
  /** Fewer fixes, to spare the battery. */
  saver?: boolean;
}

export interface Location {
  status(): Promise<LocationStatus>;
  /** Shows the permission prompt if it can. Running watches start by themselves once it is granted. */
  request(): Promise<LocationStatus>;
  /** Never prompts. Any number of watches share one receiver, which runs in saver mode only if all ask for it. */
  watch(watch: LocationWatch): Unsubscribe;
  /** The newest fix that the system holds, however old, without prompting. */
  lastKnown(): Promise<Fix | null>;
}
