// What the visitor changed in a visit's recap. It is a record of its own, since a visit is only a grouping of others.
import * as v from 'valibot';
import { NOTE_MAX, TitleSchema, UuidSchema } from './fields';
import { ownedEntries } from './owned';

export const VisitEditsSchema = v.object({
  title: v.nullable(TitleSchema),
  /** Longer than one that can be typed, since the notes of two recaps may be joined. */
  note: v.pipe(v.string(), v.maxLength(10 * NOTE_MAX)),
  /** Photos, and waypoints that have none. */
  leftOutIds: v.array(UuidSchema),
});
export type VisitEdits = v.InferOutput<typeof VisitEditsSchema>;

export const RecapSchema = v.object({
  ...ownedEntries,
  visitId: v.pipe(v.string(), v.nonEmpty(), v.maxLength(140)),
  ...VisitEditsSchema.entries,
});
export type Recap = v.InferOutput<typeof RecapSchema>;
