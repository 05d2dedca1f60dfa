// The fake phone, as a test drives it. Each test file starts with one on which the app was just installed.
import path from 'node:path';
import { cleanup } from '@testing-library/react-native';
import { appProcess, dropListeners, emit, nextTurn } from './native/bridge';
import './native/fileSystem';
import { announceConnection } from './native/networking';
import './native/permissions';
import { announceLocationLoss, foregroundWatch, headlessTasks, receiveFix, refreshTurns } from './native/positioning';
import { face, runningSensors } from './native/sensors';
import './native/sheets';
import { closeDatabase } from './native/sqlite';
import { resetState, state } from './native/state';
import { folder, handOver, moveContainer, removeHome, wipeContainer } from './native/storage';
import './native/system';
import { openPages } from './native/webView';

/** The app's own code, and the libraries that hold state. */
const APP_MODULES =
  /\/mobile\/(index\.js|src\/(?!generated|.*\.test\.))|node_modules\/(i18next|react-i18next|@react-native-community|react-native-(sqlite-storage|fs|sensors|background-\w+))\//;
const QUIET_TURNS = 6;

type File = { name: string; bytes: Uint8Array };

/** Waits until the app has no call to the database, the disk or the server under way. Timers do not count. */
async function settle() {
  for (let quiet = 0; quiet < QUIET_TURNS; quiet = appProcess.callsInFlight > 0 ? 0 : quiet + 1) await nextTurn();
}

function change(changes: Partial<typeof state>, announce: () => void) {
  Object.assign(state, changes);
  announce();
  return settle();
}

async function stopApp() {
  appProcess.alive = false;
  cleanup();
  for (let turn = 0; turn < QUIET_TURNS; turn++) await nextTurn();
  // Clearing the timers also rewinds the clock.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  dropListeners();
  closeDatabase();
  foregroundWatch.options = null;
  runningSensors.clear();
  headlessTasks.clear();
}

export const phone = {
  state,
  settle,
  /** Where one of the app's files really is. */
  pathOf: (relative: string) => path.join(folder('Documents'), 'guide', relative),

  /** Gives one fix: `{lat, lng}`, and optionally `acc` (5), `t` (now), `alt`, `altAcc`, `speed` and `heading`. */
  moveTo: (fix: { lat: number; lng: number } & Record<string, number | null>) => change({}, () => receiveFix(fix)),
  face: (...args: Parameters<typeof face>) => change({}, () => face(...args)),
  setLocationSwitch: (on: boolean) => change({ locationSwitch: on }, announceLocationLoss),
  /** The foreground watch's options, or null when the receiver is off. */
  locationWatch: () => foregroundWatch.options,

  goOffline: () => change({ online: false }, announceConnection),
  goOnline: ({ cellular = false } = {}) => change({ online: true, cellular }, announceConnection),
  /** Leaves this many bytes for files. With none left, database writes fail too. */
  fillDisk: (freeBytes = 0) => void (state.freeBytes = freeBytes),
  freeDisk: () => void (state.freeBytes = 20e9),

  /** Sets what the visitor chooses in the next camera, library or file picker. */
  willPick: (...files: File[]) => void state.picks.push(files),
  openLink: (url: string) => change({}, () => emit('url', { url })),
  openFile: ({ name, bytes }: File) => phone.openLink(handOver(name, bytes, 'document')),
  pressBack: () => change({}, () => emit('hardwareBackPress')),
  page: (name: string) => openPages.get(name),

  toBackground: () => change({ foreground: false }, () => emit('appState.change', 'background')),
  toForeground: () => change({ foreground: true }, () => emit('appState.change', 'active')),

  /** Lets time pass, with every timer firing on the way. */
  async wait(ms: number) {
    await settle();
    await jest.advanceTimersByTimeAsync(ms);
    await settle();
  },
  /** Lets time pass with the phone asleep, so no timer fires. */
  sleep: (ms: number) => jest.setSystemTime(Date.now() + ms),
  /** The visitor or the network sets the clock, and no time passes. */
  shiftClock(ms: number) {
    state.bootedAt += ms;
    phone.sleep(ms);
  },

  /** The system wakes the app for a background refresh. */
  async backgroundRefresh() {
    const taskId = `turn ${refreshTurns.finished.length}`;
    await change({}, () => emit('fetch', { taskId, timeout: false }));
    return refreshTurns.finished.includes(taskId);
  },
  /** Android runs the app with no screen for a queued fix. Load the app's modules first. */
  runHeadlessLocationTask: () => headlessTasks.get('BackgroundGeolocation')!()({ name: 'location' }).then(settle),

  /** Ends the app without warning. Modules imported before are dead: `require` them again, or call `launchApp`. */
  async kill() {
    await stopApp();
    globalThis.forgetModules(APP_MODULES);
    Object.assign(appProcess, { alive: true, launches: appProcess.launches + 1 });
  },
  /** Kills the app and moves its folder, as an iOS update does. */
  async update() {
    await phone.kill();
    moveContainer();
  },
  /** Starts again on a new phone. */
  async reset() {
    await phone.kill();
    wipeContainer();
    jest.setSystemTime(jest.getRealSystemTime());
    resetState();
  },
  async destroy() {
    await stopApp();
    removeHome();
  },
};
