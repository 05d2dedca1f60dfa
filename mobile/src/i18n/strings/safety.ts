import type { Strings } from '../pairs';

export const safety = {} satisfies Strings;
