// The phone's vibration motor.
import { Platform, Vibration } from 'react-native';
import type { Haptics } from './haptics.types';

export const haptics: Haptics = {
  tap() {
    if (Platform.OS === 'android') Vibration.vibrate(20);
  },
  // Two buzzes. Android's pattern alternates waits and buzzes; iOS's lists only the waits.
  alert: () => Vibration.vibrate(Platform.OS === 'android' ? [0, 400, 200, 400] : [0, 600]),
};
