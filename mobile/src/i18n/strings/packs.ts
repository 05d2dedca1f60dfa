import type { Strings } from '../pairs';

export const packs = {} satisfies Strings;
