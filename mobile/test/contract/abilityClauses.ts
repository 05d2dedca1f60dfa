// What the sensors, sheets and links promise, on every platform.
import { battery } from '../../src/device/battery';
import { camera } from '../../src/device/camera';
import { clipboard } from '../../src/device/clipboard';
import { composer } from '../../src/device/composer';
import { documentPicker } from '../../src/device/documentPicker';
import { files } from '../../src/device/files';
import { heading } from '../../src/device/heading';
import { links } from '../../src/device/links';
import { locale } from '../../src/device/locale';
import { location } from '../../src/device/location';
import { network } from '../../src/device/network';
import { newId } from '../../src/device/newId';
import { shareSheet } from '../../src/device/shareSheet';
import { steadyClock } from '../../src/device/steadyClock';
import { until, type Clause } from './world';

const UUID = /^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/;

export const abilityClauses: Clause[] = [
  {
    name: 'every watch gets each fix, with null for what is unknown',
    async run(world) {
      const [first, second, statuses] = [[], [], []];
      const stopFirst = location.watch({ onFix: fix => first.push(fix), onStatus: status => statuses.push(status) });
      const stopSecond = location.watch({ onFix: fix => second.push(fix) });
      await until(() => statuses.length);
      await world.moveTo({ lat: 40, lng: -77, acc: 8 });
      await until(() => first.length);
      stopFirst();
      await world.moveTo({ lat: 41, lng: -77, acc: 8 });
      await until(() => second.at(-1).lat === 41);
      stopSecond();
      const { t, ...fix } = first.at(-1);
      return [statuses, fix, Math.abs(Date.now() - t) < 10_000, (await location.lastKnown()).lat];
    },
    gives: [['ok'], { lat: 40, lng: -77, acc: 8, alt: null, altAcc: null, speed: null, heading: null }, true, 41],
  },
  {
    name: 'headings run clockwise from magnetic north',
    async run(world) {
      const seen = [];
      const stop = heading.watch(reading => seen.push(Math.round(reading.magneticDegrees)));
      for (const degrees of [90, 359, 1]) await world.face(degrees);
      stop();
      await world.face(180);
      return seen;
    },
    gives: [90, 359, 1],
  },
  {
    name: 'the connection is reported at once and on each change',
    async run(world) {
      const seen = [];
      const stop = network.subscribe(({ online }) => seen.push(online));
      await until(() => seen.length === 1);
      await world.setOnline(false);
      await until(() => seen.length === 2);
      const whileOff = await network.current();
      await world.setOnline(true);
      await until(() => seen.length === 3);
      stop();
      return [seen, whileOff];
    },
    gives: [[true, false, true], { online: false, cellular: false }],
  },
  {
    name: 'picked photos keep their bytes, up to the limit',
    async run(world) {
      await world.willPick(['a', 'b', 'c'].map(name => ({ name: `${name} ñ.jpg`, text: `bytes of ${name}` })));
      const { photos } = (await camera.pickPhotos(2)) as never;
      await files.copyIn(photos[1].uri, 'picked/photo');
      return [photos.map(photo => photo.name), await files.readText('picked/photo')];
    },
    gives: [['a ñ.jpg', 'b ñ.jpg'], 'bytes of b'],
  },
  {
    name: 'a picked document tells its name and size before it is read',
    async run(world) {
      await world.willPick([{ name: 'Loop 100%.gpx', text: '<gpx/>' }]);
      const { uri, ...details } = await documentPicker.pick();
      await files.copyIn(uri, 'picked/document');
      return [details, await files.readText('picked/document')];
    },
    gives: [{ name: 'Loop 100%.gpx', sizeBytes: 6 }, '<gpx/>'],
  },
  {
    name: 'the share sheet gets the text and each file under its name',
    async run(world) {
      await files.writeText('share/1', 'picture');
      await files.writeText('share/track.txt', 'track');
      const outcome = await shareSheet.open({
        text: 'Look',
        files: [
          { path: 'share/1', name: 'Cañón #2 100%.jpg', mimeType: 'image/jpeg' },
          { path: 'share/track.txt', mimeType: 'text/plain' },
        ],
      });
      await files.remove('share');
      return [outcome, await world.lastShare()];
    },
    gives: [
      'shared',
      {
        text: 'Look',
        files: [
          { name: 'Cañón #2 100%.jpg', text: 'picture' },
          { name: 'track.txt', text: 'track' },
        ],
      },
    ],
  },
  {
    name: 'calls and mail open their apps, and other schemes open nothing',
    async run(world) {
      const results = [
        await composer.call('(202) 555-0123 ext. 4'),
        await composer.email(['a+b@example.org'], 'Q & A', 'one\ntwo'),
        await links.open('javascript:void 0'),
      ];
      return [results, await world.openedUrls()];
    },
    gives: [
      [true, true, false],
      ['tel:2025550123,4', 'mailto:a%2Bb@example.org?subject=Q%20%26%20A&body=one%0D%0Atwo'],
    ],
  },
  {
    name: 'text is copied',
    run: world => clipboard.copy('40.12345, -77.54321').then(() => world.clipboard()),
    gives: '40.12345, -77.54321',
  },
  {
    name: 'ids, the steady clock, the battery and the locale are well formed',
    async run() {
      const start = steadyClock.now();
      await until(() => steadyClock.now() > start);
      const { level } = await battery.current();
      return [UUID.test(newId()), newId() === newId(), level > 0 && level <= 1, locale.current()];
    },
    gives: [true, false, true, { language: 'en', region: 'US', metric: false, clock24h: false }],
  },
];
