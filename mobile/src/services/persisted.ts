// Observables that survive a restart, for small values such as settings and drafts.
import { putPreference, readPreferences } from '../db/preferencesTable';
import { database } from '../device/database';
import type { SqlStatement } from '../device/database.types';
import { oneAtATime } from './inTurn';
import { observable, type Observable } from './observable';

export interface Persisted<T> extends Observable<T> {
  /** Shows the value at once and resolves when it is on disk, along with `together`. A failed write is undone. */
  set(value: T, together?: SqlStatement[]): Promise<void>;
}

const stored = observable(new Map<string, unknown>());
const inTurn = oneAtATime();

export async function loadPersisted(): Promise<void> {
  stored.set(await readPreferences());
}

export function persisted<T>(key: string, initial: T): Persisted<T> {
  const onDisk = () => (stored.get().has(key) ? (stored.get().get(key) as T) : initial);
  const state = observable(onDisk());
  stored.subscribe(() => state.set(onDisk()));
  return {
    get: state.get,
    subscribe: state.subscribe,
    async set(value, together = []) {
      const written = inTurn(async () => {
        await database.batch([...together, putPreference(key, value)]);
        stored.get().set(key, value);
      });
      state.set(value);
      try {
        await written;
      } catch (error) {
        if (state.get() === value) state.set(onDisk());
        throw error;
      }
    },
  };
}
