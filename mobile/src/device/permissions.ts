// The phone's permissions.
import { Platform } from 'react-native';
import {
  PERMISSIONS,
  checkMultiple,
  checkNotifications,
  requestMultiple,
  requestNotifications,
  type Permission as SystemPermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Permission, PermissionState, Permissions } from './permissions.types';

/** Any one of a list is enough: Android lets the visitor grant only an approximate location. */
const SYSTEM_NAMES: Record<Exclude<Permission, 'notifications'>, SystemPermission[]> = Platform.OS === 'ios'
  ? {
      location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
      camera: [PERMISSIONS.IOS.CAMERA],
      contacts: [PERMISSIONS.IOS.CONTACTS],
      calendar: [PERMISSIONS.IOS.CALENDARS_WRITE_ONLY],
    }
  : {
      location: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
      camera: [PERMISSIONS.ANDROID.CAMERA],
      contacts: [PERMISSIONS.ANDROID.READ_CONTACTS],
      calendar: [PERMISSIONS.ANDROID.READ_CALENDAR],
    };

/** Android admits that it will no longer prompt only in answer to a request. */
const refusedForGood = new Set<Permission>();

function toState(statuses: PermissionStatus[]): PermissionState {
  if (statuses.includes('granted') || statuses.includes('limited')) return 'granted';
  if (statuses.includes('denied')) return 'askable';
  return statuses.includes('blocked') ? 'denied' : 'unavailable';
}

export const permissions: Permissions = {
  async check(permission) {
    const state = toState(
      permission === 'notifications'
        ? [(await checkNotifications()).status]
        : Object.values(await checkMultiple(SYSTEM_NAMES[permission])),
    );
    if (state === 'granted') refusedForGood.delete(permission);
    return refusedForGood.has(permission) ? 'denied' : state;
  },
  async request(permission) {
    const state = toState(
      permission === 'notifications'
        ? [(await requestNotifications(['alert', 'sound'])).status]
        : Object.values(await requestMultiple(SYSTEM_NAMES[permission])),
    );
    if (state === 'denied') refusedForGood.add(permission);
    else refusedForGood.delete(permission);
    return state;
  },
};
