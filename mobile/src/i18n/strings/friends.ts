import type { Strings } from '../pairs';

export const friends = {} satisfies Strings;
