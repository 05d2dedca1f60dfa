// When to start back, so as to arrive in daylight.
import { MINUTE_MS } from '../time';

/** People return tired, and it is dim under trees before the sun sets. */
const TIRED = 1.15;
const SPARE_MINUTES = 20;
/** Closer than this there is no need to warn. */
const NEARLY_BACK_MINUTES = 5;

export const isTimeToTurnBack = (lightLeftMs: number, returnMinutes: number): boolean =>
  returnMinutes > NEARLY_BACK_MINUTES && lightLeftMs / MINUTE_MS <= returnMinutes * TIRED + SPARE_MINUTES;
