import { connection } from '../../services/connection';
import { openStorage } from '../../services/launch';
import { savedPacks } from '../../services/packs/savedPacks';
import { overviewCamera } from './overview';

test('with no signal the map opens on the newest saved pack, which is first in the list', async () => {
  await openStorage();
  await savedPacks.set([{ bbox: [-78, 39, -77, 40] }, { bbox: [-76, 38, -75, 39] }]);
  connection.set({ online: false, cellular: false });
  expect(overviewCamera()).toEqual({ bbox: [-78, 39, -77, 40] });
});
