import type { Strings } from '../pairs';

export const recording = {} satisfies Strings;
