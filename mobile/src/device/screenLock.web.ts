// Keeps the screen on in the browsers that can. They let go whenever the page is hidden.
import type { ScreenLock } from './screenLock.types';

let wanted = false;
let lock: Promise<WakeLockSentinel | undefined> | undefined;

function apply() {
  void lock?.then(held => held?.release());
  const mayHold = wanted && !document.hidden && 'wakeLock' in navigator;
  // A phone that is saving power refuses.
  lock = mayHold ? navigator.wakeLock.request().catch(() => undefined) : undefined;
}

export const screenLock: ScreenLock = {
  holdOff(held) {
    wanted = held;
    document.addEventListener('visibilitychange', apply);
    apply();
  },
};
