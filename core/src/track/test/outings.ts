// Simulated outings: a true path, and what a phone's receiver would report along it.
import { offsetByMetres, RADIANS_PER_DEGREE, wrapDegrees } from '../../geo';
import type { Fix } from '../../model';

export function seededRandom(seed: number) {
  let state = Math.imul(seed + 1, 2654435761);
  const uniform = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
  const normal = () => Math.sqrt(-2 * Math.log(1 - uniform())) * Math.cos(2 * Math.PI * uniform());
  return { uniform, normal };
}

export interface Outing {
  seconds: number;
  speedMps: number;
  /** How much the path bends, in degrees a metre. */
  winding: number;
  /** Length of each leg between hairpins. */
  switchbackM?: number;
  /** Stands still for the last `forS` of every `everyS`. */
  rests?: { everyS: number; forS: number };
  /** Height from foot to top of hills 1.5 km apart. */
  hillM: number;
}

export const OUTINGS = {
  walk: { seconds: 3600, speedMps: 1.3, winding: 1, hillM: 80 },
  'walk with rests': { seconds: 3600, speedMps: 1.2, winding: 1, hillM: 80, rests: { everyS: 600, forS: 180 } },
  'slow climb': { seconds: 3600, speedMps: 0.6, winding: 1.5, hillM: 150 },
  run: { seconds: 2400, speedMps: 3, winding: 0.8, hillM: 40 },
  ride: { seconds: 2400, speedMps: 5.5, winding: 0.5, hillM: 50, rests: { everyS: 500, forS: 40 } },
  switchbacks: { seconds: 2400, speedMps: 0.9, winding: 0, switchbackM: 40, hillM: 150 },
  'standing still': { seconds: 1800, speedMps: 0, winding: 0, hillM: 0 },
} satisfies Record<string, Outing>;

export interface Receiver {
  /** Position error along each axis, and how long one lasts. */
  wanderM: number;
  wanderS: number;
  /** Further error that is new at each fix. */
  scatterM: number;
  accuracyM: number;
  /** Velocity error along each axis. */
  velocityMps: number;
  intervalS: number;
  /** The share of fixes that carry a speed, and of those a course. */
  withSpeed: number;
  withCourse: number;
  /** The share of fixes thrown 40 to 300 m while claiming their usual accuracy. */
  spikes: number;
  /** Gives no fix for the last `forS` of every `everyS`. */
  gaps?: { everyS: number; forS: number };
}

const ordinary = { wanderS: 30, intervalS: 1, withSpeed: 1, withCourse: 1, spikes: 0 };
export const RECEIVERS = {
  open: { ...ordinary, wanderM: 4, scatterM: 0.3, accuracyM: 6, velocityMps: 0.12 },
  forest: { ...ordinary, wanderM: 9, scatterM: 0.7, accuracyM: 13, velocityMps: 0.25 },
} satisfies Record<string, Receiver>;

const START = { lat: 39.6, lng: -78.4 };
export const OUTING_START_MS = Date.UTC(2027, 4, 8, 13);
const during = (spell: Outing['rests'], second: number) =>
  spell !== undefined && second % spell.everyS >= spell.everyS - spell.forS;

export function simulateOuting(outing: Outing, receiver: Receiver, seed: number) {
  const { uniform, normal } = seededRandom(seed);
  const wandering = (size: number, memoryS: number) => {
    const kept = Math.exp(-1 / memoryS);
    let value = size * normal();
    return () => (value = value * kept + size * Math.sqrt(1 - kept ** 2) * normal());
  };
  const [errorEast, errorNorth, errorUp] = [1, 1, 1.5].map(scale =>
    wandering(scale * receiver.wanderM, receiver.wanderS),
  );
  const bend = wandering(outing.winding, 15);
  const effort = wandering(0.1, 40);
  const fixes: Fix[] = [];
  const truth = { distanceM: 0, movingS: 0, climbM: 0 };
  let [east, north, height, speed, course] = [0, 0, 0, 0, 360 * uniform()];

  for (let second = 0; second <= outing.seconds; second++) {
    speed += 0.5 * ((during(outing.rests, second) ? 0 : outing.speedMps * (1 + effort())) - speed);
    course += bend() * speed;
    const legs = outing.switchbackM ? truth.distanceM / outing.switchbackM : 0;
    const swing = 78 * Math.max(-1, Math.min(1, 6 * Math.sin(Math.PI * legs)));
    const eastMps = speed * Math.sin((course + swing) * RADIANS_PER_DEGREE);
    const northMps = speed * Math.cos((course + swing) * RADIANS_PER_DEGREE);
    east += eastMps;
    north += northMps;
    truth.distanceM += speed;
    if (speed > 0.2) truth.movingS++;
    const newHeight = (outing.hillM / 2) * (1 - Math.cos((2 * Math.PI * truth.distanceM) / 1500));
    truth.climbM += Math.max(0, newHeight - height);
    height = newHeight;

    const error = { east: errorEast(), north: errorNorth(), up: errorUp() };
    if (second % receiver.intervalS !== 0 || during(receiver.gaps, second)) continue;
    const thrownM = uniform() < receiver.spikes ? 40 + 260 * uniform() : 0;
    const thrownAt = 2 * Math.PI * uniform();
    const seenEast = eastMps + receiver.velocityMps * normal();
    const seenNorth = northMps + receiver.velocityMps * normal();
    const hasSpeed = uniform() < receiver.withSpeed;
    const hasCourse = hasSpeed && uniform() < receiver.withCourse;
    fixes.push({
      ...offsetByMetres(
        START,
        east + error.east + receiver.scatterM * normal() + thrownM * Math.sin(thrownAt),
        north + error.north + receiver.scatterM * normal() + thrownM * Math.cos(thrownAt),
      ),
      acc: receiver.accuracyM * (0.8 + 0.4 * uniform()),
      t: OUTING_START_MS + second * 1000,
      alt: 300 + height + error.up,
      altAcc: null,
      speed: hasSpeed ? Math.hypot(seenEast, seenNorth) : null,
      heading: hasCourse ? wrapDegrees(Math.atan2(seenEast, seenNorth) / RADIANS_PER_DEGREE) : null,
    });
  }
  return { fixes, truth };
}
