import { finish, readGpx, writeGpx } from '@guide/core/formats';
import { receiving } from '@guide/core/visit';
import { files } from '../../device/files';
import { newId } from '../../device/newId';
import { trackRecords } from '../records';
import { arrival, keepReceived, receiveFile } from './receiveFile';
import { openPhone, steps } from './test/outing';

beforeAll(openPhone);

function keep(name, points) {
  const context = { fallbackName: 'file', parks: [], nowMs: Date.now(), newId };
  return keepReceived(finish(receiving(readGpx(writeGpx({ tracks: [{ name, points }] })), context)));
}

test('a file opened twice is kept once, and another of the same length is kept too', async () => {
  const way = steps(1, 2, { t: null });
  const walk = steps(1, 2);
  const nextDay = walk.map(point => ({ ...point, t: point.t + 86_400_000 }));
  for (let opening = 0; opening < 2; opening++) {
    await keep('Out', way);
    await keep('Back', [...way].reverse());
    await keep('Walk', walk);
    await keep('Walk', nextDay);
  }
  const names = trackRecords.get().map(track => track.name);
  expect(names.sort()).toEqual(['Back', 'Out', 'Walk', 'Walk']);
});

const NAME = 'Cañón Ñandú';
const declaring = encoding => writeGpx({ tracks: [{ name: NAME, points: steps(1, 900) }] }).replace('UTF-8', encoding);

test.each([
  ['UTF-8 with a mark', () => Buffer.from(`\uFEFF${declaring('UTF-8')}`)],
  ['UTF-8 with no declaration', () => Buffer.from(declaring('UTF-8').replace(/<\?.*\?>/, ''))],
  ['Latin-1', () => Buffer.from(declaring('ISO-8859-1'), 'latin1')],
  ['UTF-16 from Notepad', () => Buffer.from(`\uFEFF${declaring('UTF-8')}`, 'utf16le')],
  ['UTF-16 big-endian with no mark', () => Buffer.from(declaring('UTF-16'), 'utf16le').swap16()],
])('a file saved as %s reads as a clean one does', async (_how, bytes) => {
  await files.writeBytes('tmp/saved.gpx', bytes());
  await receiveFile({ uri: files.uri('tmp/saved.gpx'), name: 'saved.gpx', sizeBytes: null });
  expect(arrival.get()).toMatchObject({ received: { tracks: [{ name: NAME, points: { length: 900 } }] } });
});

test('an encoding that the app lacks is refused with the remedy', async () => {
  await files.writeText('tmp/saved.gpx', declaring('Shift_JIS'));
  await receiveFile({ uri: files.uri('tmp/saved.gpx'), name: 'saved.gpx', sizeBytes: null });
  expect(arrival.get()).toMatchObject({ state: 'failed', error: { message: expect.stringContaining('UTF-8') } });
});
