// Small valid records for tests to build on.
import sharp from 'sharp';
import type { Draft } from '../src/modules/content';

export const parkDraft = (id: string, fields: Partial<Draft<'parks'>> = {}): Draft<'parks'> => ({
  id,
  name: { en: `Park ${id}` },
  lat: 40,
  lng: -77,
  ...fields,
});

export const trailDraft = (id: string, parkId: string, fields: Partial<Draft<'trails'>> = {}): Draft<'trails'> => ({
  id,
  parkId,
  name: `Trail ${id}`,
  geometry: {
    type: 'LineString',
    coordinates: [
      [-77, 40],
      [-77, 40.001],
    ],
  },
  lengthM: 111,
  difficulty: 'easy',
  ...fields,
});

export const advisoryDraft = (id: string, fields: Partial<Draft<'advisories'>> = {}): Draft<'advisories'> => ({
  id,
  severity: 'warning',
  title: { en: `Advisory ${id}` },
  startsAt: '2020-01-01T00:00:00Z',
  ...fields,
});

export const plainImage = (width = 400, height = 300, background = 'green') =>
  sharp({ create: { width, height, channels: 3, background } });
