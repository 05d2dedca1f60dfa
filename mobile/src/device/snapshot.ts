// The park list that ships inside the phone app.
import generated from '../generated/snapshot.json';
import type { Snapshot } from './snapshot.types';

export const snapshot = generated as unknown as Snapshot;
