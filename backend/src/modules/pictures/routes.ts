// Serves the agency's pictures.
import { PICTURE_WIDTHS, type PictureWidth } from '@guide/core/model';
import * as v from 'valibot';
import { notFound } from '../../errors';
import { CACHE_FOREVER, type Routes } from '../../http';
import { readPicture } from './service';

const schema = {
  summary: 'A picture: WebP at the width `w`, or the whole JPEG without it',
  params: v.object({ hash: v.string() }),
  querystring: v.object({ w: v.optional(v.picklist(PICTURE_WIDTHS.map(String))) }),
};

export const pictureRoutes: Routes = (api, context) => {
  api.get('/pictures/:hash', { schema }, async ({ params: { hash }, query: { w } }, reply) => {
    const width = w ? (Number(w) as PictureWidth) : undefined;
    const picture = /^[0-9a-f]{32}$/.test(hash) && (await readPicture(context, hash, width));
    if (!picture) throw notFound('picture');
    return reply
      .type(w ? 'image/webp' : 'image/jpeg')
      .header('cache-control', CACHE_FOREVER)
      .send(picture);
  });
};
