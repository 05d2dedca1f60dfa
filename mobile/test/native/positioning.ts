// The native sides of both location libraries and of background fetch. The closed ones follow their documentation.
import { randomUUID } from 'node:crypto';
import { AppRegistry } from 'react-native';
import { IOS, appProcess, defineModule, emit, nativeError, ownEvents } from './bridge';
import { state } from './state';

/** The options of the foreground watch, or null while there is none. */
export const foregroundWatch = { options: null as Record<string, unknown> | null };
export const headlessTasks = new Map<string, () => (event: object) => Promise<void>>();
export const refreshTurns = { finished: [] as string[], config: null as object | null };

const allowed = () => state.locationSwitch && state.permissions.location === 'granted';

/** iOS marks what it does not know with -1, and Android with 0. */
function toCoords({ lat, lng, acc = 5, alt = null, altAcc = null, speed = null, heading = null }) {
  const unknown = IOS ? -1 : 0;
  return {
    latitude: lat,
    longitude: lng,
    accuracy: state.precise ? acc : 2000,
    altitude: alt ?? 0,
    ...(IOS && { altitudeAccuracy: alt === null ? -1 : (altAcc ?? 4) }),
    speed: speed ?? unknown,
    heading: heading ?? unknown,
  };
}

function isTracking(): boolean {
  const { tracker } = state;
  const limitMinutes = tracker.config.geolocation?.['stopAfterElapsedMinutes'] ?? Infinity;
  if (Date.now() - tracker.startedAt > limitMinutes * 60_000) tracker.enabled = false;
  return tracker.enabled;
}

export function receiveFix({ t = Date.now(), ...fix }) {
  if (!allowed()) return;
  const coords = toCoords(fix as never);
  state.lastPosition = { coords, timestamp: t };
  if (foregroundWatch.options && state.foreground) emit('geolocationDidChange', state.lastPosition);
  if (!isTracking() || !state.tracker.moving) return;
  const { altitudeAccuracy, ...rest } = coords;
  const reading = {
    uuid: randomUUID(),
    timestamp: new Date(t).toISOString(),
    coords: { ...rest, altitude_accuracy: altitudeAccuracy },
  };
  state.tracker.queue.push(reading);
  emit('location', reading);
}

export function announceLocationLoss() {
  if (foregroundWatch.options && !allowed()) emit('geolocationError', { code: 2, message: 'Location not available.' });
}

ownEvents('geolocationDidChange', 'geolocationError', 'location', 'fetch');
defineModule(
  'RNCGeolocation',
  {},
  {
    setConfiguration() {},
    startObserving(options) {
      if (!appProcess.alive) return;
      if (!allowed()) throw nativeError('Location was watched without permission.');
      foregroundWatch.options = options;
      const cached = state.lastPosition;
      if (cached) setImmediate(() => state.lastPosition === cached && emit('geolocationDidChange', cached));
    },
    stopObserving: () => (foregroundWatch.options = null),
  },
);

const trackerState = () => ({ ...state.tracker.config, enabled: isTracking() });
const changeTracker = changes => Object.assign(state.tracker, changes) && trackerState();

defineModule(
  'RNBackgroundGeolocation',
  {
    ready: ({ reset = true, ...config }) => changeTracker(reset ? { config } : {}),
    setConfig: config => changeTracker({ config: { ...state.tracker.config, ...config } }),
    getState: trackerState,
    start() {
      if (!allowed()) throw nativeError('Permission denied');
      // It starts at rest, and gives no fixes until told that the phone is moving.
      return changeTracker({ enabled: true, moving: false, startedAt: Date.now() });
    },
    stop: () => changeTracker({ enabled: false }),
    changePace(moving) {
      if (!isTracking()) throw nativeError('BackgroundGeolocation is disabled');
      return changeTracker({ moving });
    },
    getLocations: ({ limit }) => state.tracker.queue.slice(0, limit),
    destroyLocation(uuid) {
      state.tracker.queue.splice(state.tracker.queue.findIndex(reading => reading['uuid'] === uuid) >>> 0, 1);
    },
    destroyLocations: () => void (state.tracker.queue = []),
  },
  { addEventListener() {}, removeListener() {}, finishHeadlessTask() {} },
);

defineModule(
  'RNBackgroundFetch',
  { configure: config => (refreshTurns.config = config) && 2 },
  { finish: taskId => refreshTurns.finished.push(taskId) },
);

AppRegistry.registerHeadlessTask = (name, provider) => void headlessTasks.set(name, provider);
