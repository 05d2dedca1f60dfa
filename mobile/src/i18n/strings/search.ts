import type { Strings } from '../pairs';

export const search = {} satisfies Strings;
