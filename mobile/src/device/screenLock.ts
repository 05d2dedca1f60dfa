// Keeps the phone's screen on.
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { ScreenLock } from './screenLock.types';

export const screenLock: ScreenLock = { holdOff: held => (held ? activateKeepAwake() : deactivateKeepAwake()) };
