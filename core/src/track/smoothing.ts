// Small sums that the stages of the filter share.

/** How much of the way to a new reading an average with this memory moves in `seconds`. */
export const gainOver = (seconds: number, memoryS: number): number =>
  memoryS > 0 ? 1 - Math.exp(-seconds / memoryS) : 1;

export const clampTo = (value: number, low: number, high: number): number => Math.min(high, Math.max(low, value));

/** The usual size of recent values. It averages logarithms, so that a sharp turn or a spike hardly moves it. */
export class TypicalSize {
  private count = 0;
  private meanLog = -Infinity;

  constructor(
    private readonly memory: number,
    private readonly floor: number,
  ) {}

  add(value: number) {
    const log = Math.log(Math.max(value, this.floor));
    this.count = Math.min(this.count + 1, this.memory);
    this.meanLog = this.count === 1 ? log : this.meanLog + (log - this.meanLog) / this.count;
  }

  /** Zero before the first value. */
  get value(): number {
    return Math.exp(this.meanLog);
  }
}
