// The fields of advisories, news, events and weather.
import { CONDITION_CODES, SEVERITIES } from '@guide/core/model';
import { isPlainDate } from '@guide/core/time';
import type { Field, RecordShape, Values } from './field';
import { PARK_FIELD } from './placeShapes';
import { dayOf, endOf, startOf } from './times';

const TITLE: Field = { key: 'title', label: 'Title', type: 'title', bilingual: true, required: true };
const BODY: Field = { key: 'body', label: 'Details', type: 'paragraphs', bilingual: true };
const STARTS: Field = { key: 'startsAt', label: 'Starts', type: 'time', required: true, aliases: ['start', 'starts'] };
const ENDS: Field = { key: 'endsAt', label: 'Ends', type: 'time', aliases: ['end', 'ends'] };

const spanOf = (values: Values) => values as { startsAt: string; endsAt?: string };

function setSpan(values: Values, startsAt: string, endsAt: string | undefined) {
  Object.assign(values, { startsAt, endsAt });
  return endsAt !== undefined && endsAt < startsAt ? { ends_at: 'is before the start.' } : undefined;
}

const asInstant =
  (key: string): RecordShape['settle'] =>
  (values, { timeZone }) => {
    values[key] = startOf(values[key] as string, timeZone);
    return undefined;
  };

export const ADVISORY_SHAPE: RecordShape = {
  fields: [
    { ...PARK_FIELD, required: false, hint: 'Leave blank for the whole state.' },
    { key: 'severity', label: 'Severity', type: 'choice', choices: SEVERITIES, required: true },
    TITLE,
    BODY,
    STARTS,
    { ...ENDS, hint: 'Leave blank for “until further notice”.' },
    { key: 'closedTrailIds', column: 'closed_trails', label: 'Closed trails', type: 'trails' },
  ],
  settle(values, { timeZone }) {
    const { startsAt, endsAt } = spanOf(values);
    return setSpan(values, startOf(startsAt, timeZone), endsAt && endOf(endsAt, timeZone));
  },
};

export const NEWS_SHAPE: RecordShape = {
  fields: [TITLE, BODY, { key: 'publishedAt', label: 'Date', type: 'time', required: true }],
  settle: asInstant('publishedAt'),
};

export const EVENT_SHAPE: RecordShape = {
  fields: [
    PARK_FIELD,
    TITLE,
    { key: 'description', label: 'Description', type: 'paragraphs', bilingual: true },
    { key: 'place', label: 'Where to meet', type: 'line', bilingual: true },
    STARTS,
    { ...ENDS, hint: 'An event with no times lasts all day.' },
    { key: 'allDay', label: 'All day', type: 'flag' },
  ],
  settle(values, { timeZone }) {
    const { startsAt, endsAt = startsAt } = spanOf(values);
    values.allDay ||= isPlainDate(startsAt) && isPlainDate(endsAt);
    return values.allDay
      ? setSpan(values, dayOf(startsAt, timeZone), dayOf(endsAt, timeZone))
      : setSpan(values, startOf(startsAt, timeZone), endOf(endsAt, timeZone));
  },
};

export const WEATHER_SHAPE: RecordShape = {
  fields: [
    PARK_FIELD,
    { key: 'tempC', label: 'Temperature (°C)', type: 'number', min: -90, max: 60, required: true },
    { key: 'condition', label: 'Condition', type: 'code', choices: CONDITION_CODES, required: true },
    { key: 'windKph', label: 'Wind (km/h)', type: 'number', min: 0, max: 500, required: true },
    { key: 'fetchedAt', label: 'Observed', type: 'time', required: true },
  ],
  settle: asInstant('fetchedAt'),
};
