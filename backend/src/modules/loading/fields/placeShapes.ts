// The fields of parks and of the things in them.
import { toLatLng } from '@guide/core/geo';
import {
  ACTIVITY_CODES,
  AMENITY_CODES,
  CATEGORY_CODES,
  DIFFICULTIES,
  FACILITY_TYPES,
  PHOTO_KINDS,
  TRAIL_USES,
  type LatLng,
  type Position,
} from '@guide/core/model';
import type { Field, RecordShape, Values } from './field';
import { faultInParkPlace, faultInZonePlace } from './places';

export const PARK_FIELD: Field = { key: 'parkId', label: 'Park', type: 'park', required: true, aliases: ['park'] };

const PLACE_FIELDS: Field[] = [
  { key: 'lat', label: 'Latitude', type: 'degrees', required: true, aliases: ['latitude', 'y'] },
  { key: 'lng', label: 'Longitude', type: 'degrees', required: true, aliases: ['longitude', 'lon', 'long', 'x'] },
];

const placeOf = ({ lat, lng }: Values) => ({ lat, lng }) as LatLng;
const onLatitude = (fault: string | undefined) => (fault ? { lat: fault } : undefined);

export const TOWN_SHAPE: RecordShape = {
  fields: [{ key: 'name', label: 'Name', type: 'title', required: true, aliases: ['town', 'city'] }, ...PLACE_FIELDS],
};

export const PARK_SHAPE: RecordShape = {
  fields: [
    { key: 'name', label: 'Name', type: 'title', bilingual: true, required: true, aliases: ['park name', 'site name'] },
    ...PLACE_FIELDS,
    { key: 'region', label: 'Region', type: 'line' },
    { key: 'town', label: 'Nearest town', type: 'line', aliases: ['city'] },
    { key: 'summary', label: 'Summary', type: 'paragraphs', bilingual: true, aliases: ['description'] },
    { key: 'categories', label: 'Categories', type: 'codes', choices: CATEGORY_CODES, aliases: ['category'] },
    { key: 'activities', label: 'Activities', type: 'codes', choices: ACTIVITY_CODES },
    { key: 'amenities', label: 'Amenities', type: 'codes', choices: AMENITY_CODES },
    { key: 'policy', label: 'Policy', type: 'paragraphs', bilingual: true },
    { key: 'hours', label: 'Hours', type: 'paragraphs', bilingual: true },
    { key: 'fees', label: 'Fees', type: 'paragraphs', bilingual: true },
    { key: 'accessibility', label: 'Accessibility', type: 'paragraphs', bilingual: true },
    { key: 'address', label: 'Address', type: 'line' },
    { key: 'phone', label: 'Phone', type: 'phone' },
    { key: 'email', label: 'Email', type: 'email' },
    { key: 'reservationUrl', label: 'Reservation page', type: 'url' },
    { key: 'timeZone', label: 'Time zone', type: 'zone', hint: 'Only where it differs from the state’s.' },
    { key: 'attribution', label: 'Credit for map data', type: 'line' },
    { key: 'featured', label: 'Featured on Home', type: 'flag' },
    { key: 'sample', label: 'An invented sample park', type: 'flag' },
  ],
  settle: (values, { timeZone }) => onLatitude(faultInZonePlace(placeOf(values), String(values.timeZone ?? timeZone))),
};

export const FACILITY_SHAPE: RecordShape = {
  fields: [
    PARK_FIELD,
    { key: 'type', label: 'Type', type: 'choice', choices: FACILITY_TYPES, required: true },
    { key: 'name', label: 'Name', type: 'line', hint: 'A campsite’s name is its number.' },
    ...PLACE_FIELDS,
  ],
  settle: (values, { park }) => onLatitude(park && faultInParkPlace(placeOf(values), park)),
};

export const TRAIL_SHAPE: RecordShape = {
  fields: [
    PARK_FIELD,
    { key: 'name', label: 'Name', type: 'line', hint: 'Touching segments of one name are one trail in the app.' },
    { key: 'kind', label: 'Kind', type: 'choice', choices: ['trail', 'road'], required: true },
    {
      key: 'difficulty',
      label: 'Difficulty',
      type: 'choice',
      choices: DIFFICULTIES,
      hint: 'Leave blank to estimate it from length and climb.',
    },
    { key: 'uses', label: 'Uses', type: 'codes', choices: TRAIL_USES, hint: 'With none, routes go on foot only.' },
    { key: 'blaze', label: 'Blaze color', type: 'line' },
    { key: 'path', label: 'Line', type: 'path', required: true, hint: 'Latitude, longitude; one point a row.' },
  ],
  settle(values, { park }) {
    const fault = (values.path as Position[]).map(at => park && faultInParkPlace(toLatLng(at), park)).find(Boolean);
    return fault ? { path: fault } : undefined;
  },
};

export const PHOTO_SHAPE: RecordShape = {
  fields: [
    { key: 'kind', label: 'Kind', type: 'choice', choices: PHOTO_KINDS },
    { key: 'caption', label: 'Caption', type: 'line', bilingual: true },
    { key: 'credit', label: 'Credit', type: 'line' },
  ],
};
