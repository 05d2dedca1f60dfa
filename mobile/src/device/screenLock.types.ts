// The screen's habit of locking itself.

export interface ScreenLock {
  /** While true, the screen stays on for as long as the app is in view. The power button still works. */
  holdOff(held: boolean): void;
}
