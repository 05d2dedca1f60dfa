// Browsers do not wake a closed page, but a tab may stay open for days.
import { MINUTE_MS } from '@guide/core/time';
import type { BackgroundRefresh } from './backgroundRefresh.types';

export const backgroundRefresh: BackgroundRefresh = {
  register(everyMinutes, task) {
    setInterval(() => document.hidden && task().catch(() => {}), everyMinutes * MINUTE_MS);
  },
};
