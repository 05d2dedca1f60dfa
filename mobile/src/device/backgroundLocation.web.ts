// Browsers give no position to a page that is not on screen.
import type { BackgroundLocation } from './backgroundLocation.types';

export const backgroundLocation: BackgroundLocation = {
  unavailable: () => 'unsupported',
  start: async () => 'unsupported',
  stop: async () => {},
  isRunning: async () => false,
  drain: async () => {},
  discard: async () => {},
  subscribe: () => () => {},
  setHeadlessTask: () => {},
};
