// Taking a photo, or choosing some from the library.
import type { OutsideFile } from './files.types';

/** Photos are the originals, metadata and all. Android's picker removes their place. */
export type PhotoChoice =
  | { outcome: 'picked'; photos: OutsideFile[] }
  | { outcome: 'cancelled' }
  | { outcome: 'denied' }
  | { outcome: 'unavailable' };

export interface Camera {
  /** Asks for permission first if need be. */
  takePhoto(): Promise<PhotoChoice>;
  /** Needs no permission. */
  pickPhotos(limit: number): Promise<PhotoChoice>;
  /** A photo taken since then that never arrived, because Android killed the app while the camera was open. */
  strandedPhoto(sinceMs: number): Promise<OutsideFile | null>;
}
