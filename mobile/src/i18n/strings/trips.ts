import type { Strings } from '../pairs';

export const trips = {} satisfies Strings;
