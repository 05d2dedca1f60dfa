import type { Strings } from '../pairs';

export const map = {
  location: {
    denied: ['Location is not allowed', 'La ubicación no está permitida'],
    off: ['Location is switched off', 'La ubicación está desactivada'],
  },
} satisfies Strings;
