import type { Strings } from '../pairs';

export const bulletins = {} satisfies Strings;
