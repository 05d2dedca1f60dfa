import type { Strings } from '../pairs';

export const account = {} satisfies Strings;
