import type { Strings } from '../pairs';

export const journal = {} satisfies Strings;
