import type { Strings } from '../pairs';

export const guidance = {} satisfies Strings;
