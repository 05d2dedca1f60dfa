import type { Strings } from '../pairs';

export const parks = {} satisfies Strings;
