// Vibration in the browsers that have it. They refuse until the visitor has touched the page.
import type { Haptics } from './haptics.types';

function vibrate(pattern: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

export const haptics: Haptics = { tap: () => vibrate([20]), alert: () => vibrate([400, 200, 400]) };
