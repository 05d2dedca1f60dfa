// Seeded randomness, so that a picture comes out the same every time.
import { createHash } from 'node:crypto';

export interface Chance {
  between(low: number, high: number): number;
  pick<Item>(items: readonly Item[]): Item;
  /** Smooth noise from about -1 to 1, with finer detail in each further octave. Each call gives a new one. */
  noise(octaves: number): (x: number, y?: number) => number;
}

const LATTICE = 64;
const ease = (t: number) => t * t * (3 - 2 * t);

export function seededChance(seed: string): Chance {
  let state = createHash('sha256').update(seed).digest().readInt32BE();
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) | 0;
    return (Math.imul(state ^ (state >>> 15), 0x2c1b3c6d) >>> 0) / 2 ** 32;
  };
  return {
    between: (low, high) => low + next() * (high - low),
    pick: items => items[Math.floor(next() * items.length)],
    noise(octaves) {
      const lattice = Float32Array.from({ length: LATTICE ** 2 }, () => next() * 2 - 1);
      const corner = (x: number, y: number) => lattice[(y & (LATTICE - 1)) * LATTICE + (x & (LATTICE - 1))];
      const smooth = (x: number, y: number) => {
        const [left, top] = [Math.floor(x), Math.floor(y)];
        const [across, down] = [ease(x - left), ease(y - top)];
        const row = (at: number) => corner(left, at) * (1 - across) + corner(left + 1, at) * across;
        return row(top) * (1 - down) + row(top + 1) * down;
      };
      return (x, y = 0) => {
        let sum = 0;
        for (let octave = 0; octave < octaves; octave++) {
          sum += smooth(x * 2.1 ** octave + octave * 7.3, y * 2.1 ** octave + octave * 11) * 0.46 ** octave;
        }
        return sum;
      };
    },
  };
}
