// The browser build carries no parks: any agency's server may serve it, and a first visit always has that server.
import type { Snapshot } from './snapshot.types';

export const snapshot: Snapshot = null;
