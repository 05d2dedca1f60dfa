// A planned visit: parks, dates, stops by day, a packing list and a booking.
import * as v from 'valibot';
import { daysFrom } from '../time';
import { TRAIL_USES } from './codes';
import {
  CountSchema,
  IdSchema,
  LatSchema,
  LngSchema,
  NoteSchema,
  PlainDateSchema,
  TitleSchema,
  UuidSchema,
} from './fields';
import { ownedEntries } from './owned';

export const TRIP_PARKS_MAX = 5;
export const TRIP_DAYS_MAX = 21;
export const TRIP_STOPS_MAX = 100;
export const WALK_POINTS_MAX = 60;
export const OWN_ITEMS_MAX = 100;
export const BOOKING_TEXT_MAX = 40;

export const PARTY_PACES = ['relaxed', 'steady', 'brisk'] as const;

export const WIZARD_STEPS = ['when', 'stops', 'packing', 'review'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

const listOf = <Item extends v.GenericSchema>(item: Item, most: number) =>
  v.optional(v.pipe(v.array(item), v.maxLength(most, `must have at most ${most} items`)), () => []);
const textUpTo = (most: number) =>
  v.optional(v.pipe(v.string(), v.maxLength(most, `must be at most ${most} characters`)), '');
const PlaceSchema = v.object({ lat: LatSchema, lng: LngSchema });

/** A time of day on the park's clocks. */
export const ClockTimeSchema = v.pipe(v.string(), v.regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be a time such as 14:30'));

export const TripStopSchema = v.object({
  id: UuidSchema,
  /** Counted from the first day, so the plan moves with the dates. */
  day: v.pipe(CountSchema, v.maxValue(TRIP_DAYS_MAX - 1)),
  parkId: v.nullish(IdSchema, null),
  kind: v.picklist(['walk', 'trail', 'facility', 'event', 'waypoint']),
  /** The trail, facility, event or waypoint that it stands for. */
  refId: v.nullish(IdSchema, null),
  /** Kept here so the plan still reads if that record goes. */
  name: TitleSchema,
  /** None for an event, one for a place, and for a walk the points that shortest paths join into it. */
  points: listOf(PlaceSchema, WALK_POINTS_MAX),
  thereAndBack: v.optional(v.boolean(), false),
  use: v.optional(v.picklist(TRAIL_USES), 'hike'),
  /** The party drives here, so no walk leads to it from the stop before. */
  byCar: v.optional(v.boolean(), false),
  time: v.nullish(ClockTimeSchema, null),
  note: v.optional(NoteSchema, ''),
});
export type TripStop = v.InferOutput<typeof TripStopSchema>;

/** Only the visitor's changes. The rest of the list follows from the activities, season and nights. */
const PackingSchema = v.object({
  own: listOf(v.object({ id: UuidSchema, label: TitleSchema }), OWN_ITEMS_MAX),
  packed: listOf(IdSchema, OWN_ITEMS_MAX * 2),
  removed: listOf(IdSchema, OWN_ITEMS_MAX),
});

export const BookingSchema = v.object({
  confirmation: textUpTo(BOOKING_TEXT_MAX),
  campsite: textUpTo(BOOKING_TEXT_MAX),
  /** Set by hand where the park's map does not have the campsite. */
  place: v.nullish(PlaceSchema, null),
  note: v.optional(NoteSchema, ''),
});

export const TripSchema = v.pipe(
  v.object({
    ...ownedEntries,
    name: TitleSchema,
    parkIds: listOf(IdSchema, TRIP_PARKS_MAX),
    startDate: PlainDateSchema,
    endDate: PlainDateSchema,
    pace: v.optional(v.picklist(PARTY_PACES), 'steady'),
    activities: listOf(v.pipe(v.string(), v.maxLength(80)), 40),
    /** In the order of each day's plan. */
    stops: listOf(TripStopSchema, TRIP_STOPS_MAX),
    packing: v.optional(PackingSchema, {}),
    booking: v.optional(BookingSchema, {}),
    /** When, on the last day, the party tells someone to expect them. */
    backBy: v.nullish(ClockTimeSchema, null),
    /** Where the wizard was left. Null once it is finished or skipped. */
    wizardStep: v.nullish(v.picklist(WIZARD_STEPS), null),
  }),
  v.forward(
    v.check(
      ({ startDate, endDate }) => {
        const nights = daysFrom(startDate, endDate);
        return nights >= 0 && nights < TRIP_DAYS_MAX;
      },
      `must be from the first day to ${TRIP_DAYS_MAX - 1} days after it`,
    ),
    ['endDate'],
  ),
);
export type Trip = v.InferOutput<typeof TripSchema>;
