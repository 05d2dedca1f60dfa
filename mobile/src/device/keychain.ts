// The phone's keychain or keystore.
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain';
import type { Keychain } from './keychain.types';

const entry = (key: string) => ({ service: `parkguide.${key}` });

export const keychain: Keychain = {
  async get(key) {
    const stored = await getGenericPassword(entry(key));
    return stored ? stored.password : null;
  },
  async set(key, secret) {
    // A recording shares its position from a locked phone, so the token must be readable then.
    await setGenericPassword(key, secret, {
      ...entry(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },
  async remove(key) {
    await resetGenericPassword(entry(key));
  },
};
