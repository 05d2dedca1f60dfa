// The phone's battery.
import DeviceInfo from 'react-native-device-info';
import type { Battery } from './battery.types';

export const battery: Battery = {
  async current() {
    const { batteryLevel = -1, batteryState, lowPowerMode = false } = await DeviceInfo.getPowerState();
    return {
      level: batteryLevel < 0 ? null : batteryLevel,
      charging: batteryState === 'charging' || batteryState === 'full',
      lowPowerMode,
    };
  },
};
