// A clock that nobody can set, for measuring how long something took.

export interface SteadyClock {
  /** Milliseconds from an arbitrary start. It counts through sleep, and two readings compare only within one launch. */
  now(): number;
}
