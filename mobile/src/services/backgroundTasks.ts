// The work that the system may start with no screen. index.js loads this file, because then nothing else is loaded.
import { backgroundRefresh } from '../device/backgroundRefresh';
import { syncContentIfDue } from './contentSync';
import { openStorage } from './launch';

const REFRESH_EVERY_MINUTES = 6 * 60;

backgroundRefresh.register(REFRESH_EVERY_MINUTES, () => openStorage().then(syncContentIfDue));
