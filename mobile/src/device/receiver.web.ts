// The browser's location receiver.
import { toFix } from './fixes';
import { permissions } from './permissions';
import type { Receiver } from './receiver.types';

export const receiver: Receiver = {
  async status() {
    const permission = await permissions.check('location');
    if (permission === 'granted') return 'ok';
    return permission === 'unavailable' ? 'off' : permission;
  },

  start(_saver, onFix, onTrouble) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        // The position is fresh, and browsers disagree on which clock its own time comes from.
        const fix = toFix(coords, Date.now());
        if (fix) onFix(fix);
      },
      onTrouble,
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
