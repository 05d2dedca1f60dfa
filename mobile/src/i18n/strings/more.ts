import type { Strings } from '../pairs';

export const more = {} satisfies Strings;
