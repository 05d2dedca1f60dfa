// Time since the page loaded.
import type { SteadyClock } from './steadyClock.types';

export const steadyClock: SteadyClock = { now: () => performance.now() };
