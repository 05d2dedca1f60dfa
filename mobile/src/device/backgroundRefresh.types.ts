// A short wake-up that the system grants now and then while the app is closed.

export interface BackgroundRefresh {
  /** Call once as the bundle loads, outside React. The task runs at most every `everyMinutes`, for about 30 s. */
  register(everyMinutes: number, task: () => Promise<void>): void;
}
