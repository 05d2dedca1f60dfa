// The browser's permissions. Only location has one: photos and calendar events go through files.
import type { Permission, PermissionState, Permissions } from './permissions.types';

const FIXED: Record<Exclude<Permission, 'location'>, PermissionState> = {
  camera: 'granted',
  calendar: 'granted',
  contacts: 'unavailable',
  notifications: 'unavailable',
};

/** The last answer to a prompt. Safari's own record says "prompt" whatever the visitor chose. */
let answer: PermissionState = 'askable';

export const permissions: Permissions = {
  async check(permission) {
    if (permission !== 'location') return FIXED[permission];
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? answer : state;
  },
  async request(permission) {
    const state = await permissions.check(permission);
    if (state !== 'askable') return state;
    answer = await new Promise(resolve =>
      navigator.geolocation.getCurrentPosition(
        () => resolve('granted'),
        error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
        { timeout: 1, maximumAge: Infinity },
      ),
    );
    return answer;
  },
};
