import type { Strings } from '../pairs';

export const waypoints = {} satisfies Strings;
