declare module 'magvar' {
  /** Degrees from true north to magnetic north, east being positive. */
  export function magvar(lat: number, lng: number, altitudeKm?: number, when?: Date): number;
}
