import sharp from 'sharp';
import { parkDraft, plainImage, trailDraft } from '../../../test/drafts';
import { startTestServer } from '../../../test/testServer';
import { editContent } from '../content';
import { storePicture } from '../pictures';
import { takeSnapshot } from './takeSnapshot';

let server;
beforeEach(async () => (server = await startTestServer()));
afterEach(() => server.close());

it('holds published parks and one small cover each, and refers to nothing that it lacks', async () => {
  const { context } = server;
  const picture = async colour => storePicture(context, await plainImage(1600, 1200, colour).jpeg().toBuffer());
  const [map, view] = [await picture('white'), await picture('green')];
  await editContent(context, async edit => {
    await edit.put('parks', [parkDraft('open'), parkDraft('bare')]);
    await edit.put('parks', [parkDraft('hidden')], { published: false });
    await edit.put('trails', [trailDraft('path', 'open')]);
    await edit.put('photos', [
      { id: 'map', parkId: 'open', order: 0, kind: 'park_map', ...map },
      { id: 'view', parkId: 'open', order: 1, ...view },
    ]);
  });
  const { parks, photos, covers } = await takeSnapshot(context);
  expect(parks.map(({ id, photoIds, trailIds }) => [id, photoIds, trailIds])).toEqual([
    ['bare', [], []],
    ['open', ['view'], []],
  ]);
  expect([photos.map(({ id }) => id), Object.keys(covers)]).toEqual([['view'], [view.url]]);
  expect((await sharp(Buffer.from(covers[view.url].split(',')[1], 'base64')).metadata()).width).toBe(240);
});

it('refuses an empty data folder', () => expect(takeSnapshot(server.context)).rejects.toThrow('no parks'));
