// The platform's location receiver, which `location` shares among its watches.
import type { Fix } from '@guide/core/model';
import type { LocationStatus } from './location.types';
import type { Unsubscribe } from './subscription.types';

export interface Receiver {
  status(): Promise<LocationStatus>;
  /** Called only with permission, and never twice at once. `onTrouble` means that the status may have changed. */
  start(saver: boolean, onFix: (fix: Fix) => void, onTrouble: () => void): Unsubscribe;
}
