import { finish, readGpx, writeGpx } from '@guide/core/formats';
import { receiving } from '@guide/core/visit';
import { newId } from '../../device/newId';
import { trackRecords } from '../records';
import { keepReceived } from './receiveFile';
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
