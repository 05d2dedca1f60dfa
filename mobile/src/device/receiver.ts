// The phone's location receiver.
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import DeviceInfo from 'react-native-device-info';
import { PERMISSIONS, check, checkLocationAccuracy } from 'react-native-permissions';
import { toFix, withoutAndroidZeros } from './fixes';
import { permissions } from './permissions';
import type { Receiver } from './receiver.types';

const IOS = Platform.OS === 'ios';
const FULL_RATE = { enableHighAccuracy: true, distanceFilter: 0, interval: 1000, fastestInterval: 1000 };
const SAVER_RATE = { enableHighAccuracy: true, distanceFilter: 10, interval: 10_000, fastestInterval: 5000 };

// Play services also find a position indoors. Without them the library uses satellites alone.
Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'playServices' });

const fromPosition = ({ coords, timestamp }: GeolocationResponse) =>
  toFix(IOS ? coords : withoutAndroidZeros(coords), timestamp);

const isPrecise = async () =>
  IOS
    ? (await checkLocationAccuracy()) === 'full'
    : (await check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION)) === 'granted';

export const receiver: Receiver = {
  async status() {
    // The switch comes first, because iOS reports it as a denial.
    if (!(await DeviceInfo.isLocationEnabled())) return 'off';
    const permission = await permissions.check('location');
    if (permission === 'granted') return (await isPrecise()) ? 'ok' : 'approximate';
    return permission === 'unavailable' ? 'off' : permission;
  },

  start(saver, onFix, onTrouble) {
    const onPosition = (position: GeolocationResponse) => {
      const fix = fromPosition(position);
      if (fix) onFix(fix);
    };
    const id = Geolocation.watchPosition(onPosition, onTrouble, saver ? SAVER_RATE : FULL_RATE);
    return () => Geolocation.clearWatch(id);
  },
};
