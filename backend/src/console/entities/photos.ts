// Photos and printed maps.
import type { Photo } from '@guide/core/model';
import type { Context } from '../../context';
import { badInput } from '../../errors';
import { settleCover } from '../../modules/loading/applying/covers';
import { mapFewAtOnce } from '../../modules/loading/applying/fewAtOnce';
import { allRecords } from '../../modules/loading/applying/records';
import { isInputFault } from '../../modules/loading/faults';
import { PARK_FIELD, PHOTO_SHAPE } from '../../modules/loading/fields/placeShapes';
import { idFrom } from '../../modules/loading/layers/featureIds';
import { MEGABYTE } from '../../modules/loading/limits';
import { PICTURE_BYTES_MAX, storePicture } from '../../modules/pictures';
import type { Upload } from '../postedForm';
import { labelOf } from '../views/wording';
import { contentStore, type Entity } from './entity';

export const PICTURE_TYPES = 'image/jpeg,image/png,image/webp,image/gif,image/tiff,image/avif';

export const storeUpload = (context: Context, { name, bytes }: Upload) =>
  storePicture(context, bytes).catch(error => {
    throw isInputFault(error) ? badInput(`“${name}”: ${error.message}.`, 'file') : error;
  });

const FIELDS = [PARK_FIELD, ...PHOTO_SHAPE.fields.map(field => ({ ...field, required: field.key === 'kind' }))];

export const photos: Entity<Photo> = {
  section: 'photos',
  one: 'photo',
  many: 'photos',
  store: contentStore('photos'),
  newShape: { fields: FIELDS },
  shape: {
    fields: [
      ...FIELDS,
      {
        key: 'order',
        label: 'Place in the gallery',
        type: 'number',
        min: 0,
        max: 999,
        whole: true,
        hint: 'The lowest is the cover.',
      },
    ],
  },
  keepsPark: true,
  fileRule: isNew =>
    isNew
      ? {
          label: 'Pictures',
          accept: PICTURE_TYPES,
          bytesMax: 100 * MEGABYTE,
          multiple: true,
          required: true,
          hint: `JPEG, PNG, WebP or TIFF, each under ${PICTURE_BYTES_MAX / MEGABYTE} MB. Export a PDF map as PNG first.`,
        }
      : undefined,
  titleOf: ({ caption, kind, order }) => caption.en || `${labelOf(kind)} ${order}`,
  detailsOf: ({ kind, credit }) => [labelOf(kind), credit],
  pictureOf: ({ url }) => url,
  compare: (a, b) => a.parkId.localeCompare(b.parkId) || a.order - b.order,

  async prepare({ visit: { context }, values, uploads, old }) {
    if (old) return { drafts: [values] };
    const present = await allRecords(context.db, 'photos', String(values.parkId));
    const pictures = await mapFewAtOnce(uploads, upload => storeUpload(context, upload));
    const fresh = [...new Map(pictures.map(picture => [picture.url, picture])).values()].filter(
      ({ url }) => !present.some(photo => photo.url === url),
    );
    if (fresh.length === 0) throw badInput('This park has those pictures already.', 'file');
    // From 1, which leaves room to put a later one first.
    const next = Math.max(0, ...present.map(({ order }) => order)) + 1;
    const drafts = fresh.map((picture, at) => ({
      ...values,
      ...picture,
      id: idFrom('photo', values.parkId, picture.url),
      order: next + at,
    }));
    return { drafts };
  },

  settle: (context, { parkId }) => settleCover(context, parkId),
};
