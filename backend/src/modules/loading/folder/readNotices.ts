// Reads a content folder's advisories, news, events and weather.
import {
  AdvisorySchema,
  NewsItemSchema,
  ParkEventSchema,
  WeatherReadingSchema,
  type NewsItem,
  type Prose,
} from '@guide/core/model';
import * as v from 'valibot';
import { withinAsync } from '../faults';
import type { Field, RecordShape, RowSetting } from '../fields/field';
import { ADVISORY_SHAPE, EVENT_SHAPE, NEWS_SHAPE, WEATHER_SHAPE } from '../fields/noticeShapes';
import { idFrom } from '../layers/featureIds';
import { refuseRepeats, type ReadRow } from '../tables/readRows';
import type { Folder, FolderFile } from './Folder';

export type NewsSource = NewsItem & { image?: FolderFile };

const ID_FIELD: Field = { key: 'id', label: 'Id', type: 'id' };
const IMAGE_FIELD: Field = { key: 'image', label: 'Picture', type: 'line' };

export async function readNotices(folder: Folder, setting: RowSetting, updatedAt: string) {
  async function read<T>(
    name: string,
    shape: RecordShape,
    extras: Field[],
    make: (rows: ReadRow[]) => T[] | Promise<T[]>,
  ) {
    return (await folder.has(name)) ? folder.table(name, shape, extras, setting, make) : [];
  }

  function recordsOf<Schema extends v.GenericSchema>(prefix: string, schema: Schema, rows: ReadRow[]) {
    const idOf = ({ values }: ReadRow) =>
      (values.id as string | undefined) ??
      idFrom(prefix, values.parkId, (values.title as Prose).en, values.startsAt ?? values.publishedAt);
    refuseRepeats(rows, idOf);
    return rows.map(row => v.parse(schema, { ...row.values, id: idOf(row), updatedAt }));
  }

  return {
    advisories: await read('advisories.csv', ADVISORY_SHAPE, [ID_FIELD], rows =>
      recordsOf('advisory', AdvisorySchema, rows),
    ),
    events: await read('events.csv', EVENT_SHAPE, [ID_FIELD], rows => recordsOf('event', ParkEventSchema, rows)),
    news: await read('news.csv', NEWS_SHAPE, [ID_FIELD, IMAGE_FIELD], async rows => {
      const news: NewsSource[] = recordsOf('news', NewsItemSchema, rows);
      for (const [at, { number, values }] of rows.entries()) {
        if (values.image)
          news[at].image = await withinAsync(`row ${number}`, () => folder.picture(String(values.image)));
      }
      return news;
    }),
    weather: await read('weather.csv', WEATHER_SHAPE, [], rows => {
      refuseRepeats(rows, ({ values }) => String(values.parkId));
      return rows.map(({ values }) => v.parse(WeatherReadingSchema, values));
    }),
  };
}
