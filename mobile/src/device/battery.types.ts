// The battery's charge.

export interface BatteryState {
  /** From 0 to 1, or null where the device does not say. */
  level: number | null;
  charging: boolean;
  /** The system's own power saving, which can thin out position fixes. */
  lowPowerMode: boolean;
}

export interface Battery {
  current(): Promise<BatteryState>;
}
