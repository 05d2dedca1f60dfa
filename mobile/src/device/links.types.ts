// Leaving for other apps, and being opened by them.
import type { LatLng } from '@guide/core/model';
import type { OutsideFile } from './files.types';
import type { Unsubscribe } from './subscription.types';

/** `path` is a link without its scheme and host, such as "/park/elk-neck?tab=trails". */
export type Incoming = { kind: 'link'; path: string } | { kind: 'file'; file: OutsideFile };

/** Each `open` gives false when no app on the phone can take it. */
export interface Links {
  /** Only http, https, tel, sms and mailto addresses are opened. */
  open(url: string): Promise<boolean>;
  /** This app's page in Settings. A browser has none. */
  openSettings(): Promise<boolean>;
  /** The switch for the whole phone's location, where the platform lets an app go there. */
  openLocationSettings(): Promise<boolean>;
  /** Hands a place to the phone's maps app for the drive. */
  openDirections(to: LatLng, name: string): Promise<boolean>;
  /** What the app was launched with. */
  initial(): Promise<Incoming | null>;
  subscribe(listener: (incoming: Incoming) => void): Unsubscribe;
}
