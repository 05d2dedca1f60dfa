// The battery, in the browsers that tell.
import type { Battery } from './battery.types';

const browser = navigator as { getBattery?(): Promise<{ level: number; charging: boolean }> };

export const battery: Battery = {
  async current() {
    const state = await browser.getBattery?.();
    return { level: state?.level ?? null, charging: state?.charging ?? false, lowPowerMode: false };
  },
};
