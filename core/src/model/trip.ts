// A planned visit: parks, dates, stops by day and a packing list.
import * as v from 'valibot';
import { IdSchema, PlainDateSchema, TitleSchema } from './fields';
import { ownedEntries } from './owned';

export const TripSchema = v.object({
  ...ownedEntries,
  name: TitleSchema,
  parkIds: v.array(IdSchema),
  startDate: PlainDateSchema,
  endDate: PlainDateSchema,
});
export type Trip = v.InferOutput<typeof TripSchema>;
