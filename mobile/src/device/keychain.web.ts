// Browsers have no keychain, so secrets stay in this site's own storage.
import type { Keychain } from './keychain.types';

export const keychain: Keychain = {
  get: async key => localStorage.getItem(`secret.${key}`),
  set: async (key, secret) => localStorage.setItem(`secret.${key}`, secret),
  remove: async key => localStorage.removeItem(`secret.${key}`),
};
