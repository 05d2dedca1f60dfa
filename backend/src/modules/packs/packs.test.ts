import { PackManifestSchema } from '@guide/core/model';
import { decodeGrid, gridHeightAt, tileKey } from '@guide/core/terrain';
import { HOUR_MS } from '@guide/core/time';
import sharp from 'sharp';
import * as v from 'valibot';
import { packBuildStatus, preparePack, rebuildPack, refreshPack, removePack, startPackBuild } from '.';
import { parkDraft, trailDraft } from '../../../test/drafts';
import { hillFile, northOfPin, PIN, squareAround } from '../../../test/terrain';
import { startTestServer } from '../../../test/testServer';
import { sweepFiles } from '../../storage';
import { editContent, findContent } from '../content';
import { sha256Of, startArchive } from './archive';
import { readElevation } from './elevation/readElevation';

jest.setTimeout(30_000);

const park = { id: 'hill', ...PIN, boundary: { type: 'MultiPolygon', coordinates: [squareAround(150)] } };
let server, context, elevation;

beforeEach(async () => {
  server = await startTestServer();
  context = server.context;
  elevation = await readElevation(hillFile());
  await editContent(context, edit => edit.put('parks', [parkDraft('hill', park), parkDraft('pin')]));
});
afterEach(() => server.close());

const get = (url, headers, from = server) => from.app.inject({ url, headers });
const manifestOf = async (id, from) => v.parse(PackManifestSchema, (await get(`/packs/${id}`, {}, from)).json());
const folders = async () => new Set((await context.files.list('packs/')).map(key => key.split('/')[1])).size;

async function untilBuilt(from = context) {
  for (;;) {
    const status = await packBuildStatus(from, 'hill');
    if (status.state !== 'building') return status;
    await new Promise(resolve => setTimeout(resolve, 20));
  }
}

it("gives the park's trails their heights from a new elevation file", async () => {
  const coordinates = [northOfPin(500), PIN].map(({ lat, lng }) => [lng, lat]);
  const trail = trailDraft('up', 'hill', { geometry: { type: 'LineString', coordinates } });
  await editContent(context, edit => edit.put('trails', [trail]));
  await rebuildPack(context, 'hill', { elevation });
  const { climbM, geometry } = await findContent(context.db, 'trails', 'up');
  expect(geometry.coordinates[0][2]).toBeCloseTo(200, 0);
  expect(climbM).toBeGreaterThan(20);
});

it('serves every file that its manifest lists, and nothing else', async () => {
  await rebuildPack(context, 'hill', { elevation });
  const manifest = await manifestOf('hill');
  const grid = (await get('/packs/hill/elevation')).rawPayload;
  let total = grid.length;
  for (const tile of manifest.tiles) {
    const { rawPayload, headers } = await get(`/packs/hill/tiles/${tileKey(tile)}`);
    expect([headers['content-type'], rawPayload.length, sha256Of(rawPayload)]).toEqual([
      'image/webp',
      tile.bytes,
      tile.sha256,
    ]);
    expect(await sharp(rawPayload).metadata()).toMatchObject({ width: 512, height: 512 });
    total += rawPayload.length;
  }
  expect([...new Set(manifest.tiles.map(({ z }) => z))]).toEqual([11, 12, 13, 14, 15]);
  expect(await findContent(context.db, 'mapPacks', 'hill')).toMatchObject({
    sizeBytes: total,
    minZoom: 11,
    maxZoom: 15,
    version: 1,
  });
  expect(sha256Of(grid)).toBe(manifest.elevation.sha256);
  expect(gridHeightAt(decodeGrid(grid), northOfPin(500))).toBeCloseTo(200, 0);

  const statuses = ['hill/tiles/16/1/1', 'nowhere', 'hill/tiles/15/-1/1'].map(
    async path => (await get(`/packs/${path}`)).statusCode,
  );
  expect(await Promise.all(statuses)).toEqual([404, 404, 400]);
});

it('gives a park with only a pin a plain pack, and caches a tile for ever only by its hash', async () => {
  await rebuildPack(context, 'pin');
  const { tiles, elevation: grid, sizeBytes } = await manifestOf('pin');
  expect(grid).toBeNull();
  expect(sizeBytes).toBeLessThan(20_000);
  const url = `/packs/pin/tiles/${tileKey(tiles[0])}`;
  expect((await get(`${url}?v=${tiles[0].sha256}`)).headers['cache-control']).toContain('immutable');
  const { headers } = await get(`${url}?v=7`);
  expect(headers['cache-control']).toBe('no-cache');
  expect((await get(url, { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

it('raises the version on a rebuild, from the stored sources, and later sweeps the old files', async () => {
  await rebuildPack(context, 'hill', { elevation, water: [{ type: 'Polygon', coordinates: squareAround(60) }] });
  const first = await manifestOf('hill');
  expect(await preparePack(context, { park, places: [] })).toBeNull();
  await rebuildPack(context, 'hill');
  expect(await manifestOf('hill')).toEqual({ ...first, version: 2 });
  expect(await folders()).toBe(2);
  server.advanceClock(HOUR_MS);
  await sweepFiles(context);
  expect(await folders()).toBe(1);
});

it('follows an edit only when the edit changes the map', async () => {
  await rebuildPack(context, 'pin');
  await refreshPack(context, 'pin');
  expect((await manifestOf('pin')).version).toBe(1);
  const geometry = {
    type: 'LineString',
    coordinates: [
      [-77, 40],
      [-77, 40.05],
    ],
  };
  await editContent(context, edit => edit.put('trails', [trailDraft('far', 'pin', { geometry })]));
  await refreshPack(context, 'pin');
  const { version, bbox } = await manifestOf('pin');
  expect([version, bbox[3] > 40.05]).toEqual([2, true]);
});

it('keeps the last version when a build fails, and says why it failed', async () => {
  await rebuildPack(context, 'hill');
  const elsewhere = await readElevation(hillFile(undefined, { centre: { lat: 45, lng: -70 } }));
  await startPackBuild(context, 'hill', { elevation: elsewhere });
  expect(await untilBuilt()).toMatchObject({
    state: 'failed',
    error: expect.stringContaining('no heights in the park'),
  });
  expect((await manifestOf('hill')).version).toBe(1);
});

it('refuses a pack past 300 MB, before drawing when it can tell', async () => {
  await expect(preparePack(context, { park, places: [[0, 0]], elevation })).rejects.toThrow(/300 MB.*stray point/);
  const archive = startArchive(context, 'packs/large/');
  const addMegabytes = x => archive.addTile({ z: 15, x, y: 0 }, new Uint8Array(5_000_000));
  for (let x = 0; x < 60; x++) await addMegabytes(x);
  await expect(addMegabytes(60)).rejects.toThrow('300 MB');
});

it('shares builds, progress and new versions between instances', async () => {
  const other = await startTestServer({ env: server.settings });
  try {
    await rebuildPack(context, 'hill');
    expect((await manifestOf('hill', other)).elevation).toBeNull();
    await startPackBuild(context, 'hill', { elevation });
    await expect(rebuildPack(other.context, 'hill')).rejects.toMatchObject({ code: 'busy' });
    const { state, done, total } = await untilBuilt(other.context);
    const { version, tiles } = await manifestOf('hill', other);
    expect([state, version, done, total]).toEqual(['done', 2, tiles.length, tiles.length]);
  } finally {
    await other.close();
  }
});

it("hides an unpublished park's pack, and never reuses a deleted pack's version", async () => {
  await rebuildPack(context, 'pin');
  await editContent(context, edit => edit.setPublished('parks', ['pin'], false));
  expect((await get('/packs/pin')).statusCode).toBe(404);
  await removePack(context, 'pin');
  await sweepFiles(context);
  expect(await folders()).toBe(0);
  expect((await rebuildPack(context, 'pin')).version).toBe(2);
});
