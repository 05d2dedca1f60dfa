// Choosing a file from outside the app.
import type { OutsideFile } from './files.types';

export interface DocumentPicker {
  /** Null if cancelled. Any file can be chosen, because phones disagree on the type of GPX and KML. */
  pick(): Promise<OutsideFile | null>;
}
