// Vibration.

export interface Haptics {
  /** A light confirmation. Silent on iOS, whose only plain vibration is a long one. */
  tap(): void;
  /** Strong enough to feel in a pocket. */
  alert(): void;
}
