// The work that the system may start with no screen. index.js loads this file, because then nothing else is loaded.
import { backgroundLocation } from '../device/backgroundLocation';
import { backgroundRefresh } from '../device/backgroundRefresh';
import { backUp } from './backup/backUp';
import { syncContentIfDue } from './contentSync';
import { sharePositionIfDue } from './friends/positionUploads';
import { restoreGuidance } from './guide';
import { openStorage } from './launch';
import { catchUpRecording } from './recorder';

const REFRESH_EVERY_MINUTES = 6 * 60;

backgroundRefresh.register(REFRESH_EVERY_MINUTES, async () => {
  await openStorage();
  await Promise.all([syncContentIfDue(), backUp()]);
});
backgroundLocation.setHeadlessTask(() =>
  openStorage().then(catchUpRecording).then(restoreGuidance).then(sharePositionIfDue),
);
