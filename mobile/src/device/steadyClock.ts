// Time since the phone started. React Native's own `performance.now()` stops while the phone sleeps.
import { guideSystem } from './guideSystem';
import type { SteadyClock } from './steadyClock.types';

export const steadyClock: SteadyClock = { now: () => guideSystem.uptimeMs() };
