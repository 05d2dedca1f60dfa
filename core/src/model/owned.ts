// What every record that a visitor makes has in common.
import * as v from 'valibot';
import { CountSchema, UuidSchema } from './fields';

export const OWNED_KINDS = ['tracks', 'waypoints', 'trips', 'recaps'] as const;
export type OwnedKind = (typeof OWNED_KINDS)[number];

export const ownedEntries = {
  id: UuidSchema,
  /** Null until an account adopts the record. */
  userId: v.nullish(v.string(), null),
  /** The edit's time in ms, and always above the revision it replaces. The higher one wins. */
  revision: v.optional(CountSchema, 0),
  synced: v.optional(v.boolean(), false),
};

export interface Owned {
  id: string;
  userId: string | null;
  revision: number;
  synced: boolean;
}
