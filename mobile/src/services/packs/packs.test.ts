import fs from 'node:fs';
import path from 'node:path';
import { phone } from '../../../test/phone';
import { useServer } from '../../../test/server';

const PARK = 'heron-lake';
const CONTENT = path.join(__dirname, '../../../../content');
const server = useServer();
let app;
let fetched;

jest.setTimeout(60_000);

async function launch() {
  await require('../launch').openStorage();
  await require('../connection').followConnection();
  await require('../contentSync').syncContent();
  await require('./startPacks').startPacks();
  app = {
    ...require('./downloads'),
    ...require('./heights'),
    ...require('./savedPacks'),
    ...require('./transfers'),
    ...require('./packStatus'),
    ...require('../catalog'),
    ...require('../prompts'),
    ...require('../pictureCache'),
  };
  await phone.settle();
}

const status = () => app.packStatusOf(PARK, app.catalog.get().mapPacks, app.savedPacks.get(), app.transfers.get());
const manifest = async () => (await server.call('GET', `/packs/${PARK}`)).body;
const filesIn = folder =>
  fs.existsSync(phone.pathOf(folder))
    ? fs.readdirSync(phone.pathOf(folder), { recursive: true }).filter(name => path.extname(name))
    : [];
const tilesIn = folder => filesIn(folder).filter(name => name.endsWith('.webp'));

/** Counts requests for tiles, and lets `answer` decide the fate of each by its number. */
function onTile(answer = () => undefined) {
  fetched = 0;
  phone.state.intercept = (_, address) => (address.includes('/tiles/') ? answer(++fetched) : undefined);
}
const cutAfter = count => onTile(number => (number > count ? 'drop' : undefined));

beforeEach(async () => {
  await phone.reset();
  await launch();
});

it('saves every tile, the heights and the pictures, and still has them after an app update', async () => {
  const seen = [];
  app.transfers.subscribe(() => seen.push([status().state, status().transfer?.progress ?? 1]));
  await app.downloadPack(PARK);
  expect(seen.map(([, share]) => share)).toEqual(seen.map(([, share]) => share).sort((a, b) => a - b));
  expect([...new Set(seen.map(([state]) => state))]).toEqual(['downloading', 'ready']);
  expect(tilesIn('maps')).toHaveLength((await manifest()).tiles.length);

  await phone.goOffline();
  await phone.update();
  await launch();
  expect(status().state).toBe('ready');
  expect(await app.heightAt({ lat: 39.665, lng: -77.87 })).toBeCloseTo(214, 0);
  expect(await app.heightAt({ lat: 10, lng: 10 })).toBeNull();
  const photos = app.catalog.get().photos.filter(({ parkId }) => parkId === PARK);
  expect(photos.map(({ kind }) => kind)).toContain('campground_map');
  expect(photos.filter(({ url }) => !app.savedPicturePath(url, 1600))).toEqual([]);

  await app.deletePack(PARK);
  expect([status().state, filesIn('maps')]).toEqual(['none', []]);
});

it('after a cut and a relaunch, fetches only the tiles that are missing or spoilt', async () => {
  cutAfter(20);
  await expect(app.downloadPack(PARK)).rejects.toThrow('Needs connection');
  expect([status().state, tilesIn('maps').length]).toEqual(['failed', 20]);
  fs.writeFileSync(phone.pathOf(`maps/${tilesIn('maps')[0]}`), 'torn');

  await phone.kill();
  await launch();
  expect(status()).toMatchObject({ state: 'failed', saved: undefined, transfer: { stopped: 'interrupted' } });
  onTile();
  await app.downloadPack(PARK);
  expect([status().state, fetched]).toEqual(['ready', (await manifest()).tiles.length - 19]);
});

it('never keeps a tile that fails its hash', async () => {
  onTile(() => 200);
  await expect(app.downloadPack(PARK)).rejects.toThrow('damaged');
  expect([status().state, tilesIn('maps')]).toEqual(['failed', []]);
});

it('leaves no file behind when it is cancelled midway', async () => {
  let cancelled;
  onTile(number => void (number === 15 && (cancelled = app.abandonDownload(PARK))));
  await app.downloadPack(PARK);
  await cancelled;
  await phone.settle();
  expect([status().state, filesIn('maps'), filesIn('tmp')]).toEqual(['none', [], []]);
});

it('checks free space first, and stops for good when the disk fills later', async () => {
  phone.fillDisk(1_000_000);
  onTile(number => void (number === 20 && phone.fillDisk()));
  await expect(app.downloadPack(PARK)).rejects.toThrow('more free space');
  expect([status().state, fetched]).toEqual(['none', 0]);

  phone.freeDisk();
  await expect(app.downloadPack(PARK)).rejects.toThrow('out of space');
  await phone.wait(600_000);
  expect(fetched).toBeLessThan(27);
  phone.freeDisk();
  await app.downloadPack(PARK);
  expect(status().state).toBe('ready');
});

it('asks before using mobile data, and pauses when Wi-Fi gives way to it', async () => {
  onTile(number => (number === 10 ? phone.goOnline({ cellular: true }) && undefined : undefined));
  await expect(app.downloadPack(PARK)).rejects.toThrow('mobile data');
  for (const [answer, state] of [
    [null, 'failed'],
    ['yes', 'ready'],
  ]) {
    const download = app.downloadPack(PARK);
    await phone.settle();
    expect(app.openQuestion.get().title).toBe('Download on mobile data?');
    app.openQuestion.get().answer(answer);
    await download;
    expect(status().state).toBe(state);
  }
});

it('holds to 300 MB a pack and 2 GB in all', async () => {
  const pack = app.catalog.get().mapPacks.find(({ id }) => id === PARK);
  expect(() => require('./allowance').checkCaps({ ...pack, sizeBytes: 300_000_001 })).toThrow('limit of 300 MB');
  const others = bytes => [{ ...pack, id: 'other', parkId: 'other', sizeBytes: bytes }];
  await app.savedPacks.set(others(2e9 - pack.sizeBytes + 1));
  await expect(app.downloadPack(PARK)).rejects.toThrow('limited to 2.0 GB');
  await app.savedPacks.set(others(2e9 - pack.sizeBytes));
  await app.downloadPack(PARK);
  expect(status().state).toBe('ready');
});

it('does not call a pack ready when a restore has left its files behind', async () => {
  await app.downloadPack(PARK);
  await phone.kill();
  fs.rmSync(phone.pathOf('maps'), { recursive: true });
  await launch();
  expect(status().state).toBe('none');
});

it('keeps the old version whole until the new one is, and fetches only tiles that changed', async () => {
  const rebuild = async (...flags) => {
    await server.command('pack', PARK, ...flags);
    await require('../contentSync').syncContent();
  };
  await app.downloadPack(PARK);
  const count = tilesIn('maps').length;
  const steeper = phone.pathOf('steeper.tif');
  fs.writeFileSync(
    steeper,
    fs.readFileSync(`${CONTENT}/${PARK}/elevation.tif`, 'latin1').replace('>0.05<', '>0.06<'),
    'latin1',
  );
  await rebuild('--elevation', steeper);
  expect(status().state).toBe('outdated');

  cutAfter(10);
  await expect(app.downloadPack(PARK)).rejects.toThrow('Needs connection');
  expect([status().saved.version, tilesIn(`maps/${PARK}/1`).length]).toEqual([1, count]);
  await app.abandonDownload(PARK);
  expect([status().state, tilesIn('maps').length]).toEqual(['outdated', count]);

  onTile();
  await app.downloadPack(PARK);
  expect(await app.heightAt({ lat: 39.665, lng: -77.87 })).toBeCloseTo(214 * 1.2, 0);
  await rebuild();
  onTile();
  await app.downloadPack(PARK);
  expect([status().state, fetched, fs.readdirSync(phone.pathOf(`maps/${PARK}`))]).toEqual(['ready', 0, ['3']]);
});
