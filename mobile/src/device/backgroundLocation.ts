// Fixes with the screen off. The library stores each in its own database, and is given no address to upload to.
import type { Fix } from '@guide/core/model';
import { limitAsync } from 'es-toolkit/promise/limitAsync';
import { Platform } from 'react-native';
import Tracker, {
  SQLQueryOrder,
  type Config as TrackerConfig,
  type Location,
} from 'react-native-background-geolocation';
import { config } from '../config/config';
import type { BackgroundLocation, BackgroundOptions } from './backgroundLocation.types';
import { toFix, withoutAndroidZeros } from './fixes';
import { permissions } from './permissions';

const LONGEST_MINUTES = 12 * 60;
const DRAIN_PAGE = 1000;

const settingsFor = ({
  notification,
  saver,
  stopAfterMinutes = LONGEST_MINUTES,
}: BackgroundOptions): TrackerConfig => ({
  geolocation: {
    desiredAccuracy: Tracker.DesiredAccuracy.High,
    activityType: Tracker.ActivityType.Fitness,
    distanceFilter: saver ? 10 : 0,
    locationUpdateInterval: saver ? 10_000 : 1000,
    // The recorder does its own filtering, the same on screen and off.
    filter: { policy: Tracker.LocationFilterPolicy.PassThrough, useKalman: false },
    disableElasticity: true,
    pausesLocationUpdatesAutomatically: false,
    stopAfterElapsedMinutes: Math.max(1, Math.min(LONGEST_MINUTES, Math.ceil(stopAfterMinutes))),
    locationAuthorizationRequest: 'WhenInUse',
    disableLocationAuthorizationAlert: true,
    showsBackgroundLocationIndicator: true,
  },
  activity: { disableStopDetection: true, disableMotionActivityUpdates: true },
  app: {
    stopOnTerminate: false,
    startOnBoot: false,
    enableHeadless: true,
    notification: { ...notification, channelName: notification.title, smallIcon: 'drawable/ic_notification' },
  },
  // A phone that died on the trail may not be opened again for weeks.
  persistence: { maxDaysToPersist: 90, disableProviderChangeRecord: true },
  logger: { debug: false, logLevel: Tracker.LogLevel.Off },
});

let readying: Promise<unknown> | undefined;
/** Without `reset: false`, a relaunch would replace the settings of a recording that is still running. */
const ready = () => (readying ??= Tracker.ready({ reset: false }));

function fromLocation({ coords, timestamp }: Location): Fix | null {
  const reading = { ...coords, altitudeAccuracy: coords.altitude_accuracy };
  return toFix(Platform.OS === 'android' ? withoutAndroidZeros(reading) : reading, new Date(timestamp).getTime());
}

async function drainQueue(keep: (fixes: Fix[]) => Promise<void>): Promise<void> {
  await ready();
  let page: Location[];
  do {
    page = (await Tracker.getLocations({ limit: DRAIN_PAGE, order: SQLQueryOrder.Asc })) as Location[];
    const fixes = page.map(fromLocation).filter(fix => fix !== null);
    if (fixes.length > 0) await keep(fixes);
    // One by one, because emptying the queue would lose a fix that arrived meanwhile.
    await Promise.all(page.map(({ uuid }) => Tracker.destroyLocation(uuid)));
  } while (page.length >= DRAIN_PAGE);
}

const drainInTurn = limitAsync(drainQueue, 1);

/** Unlicensed, the library shows an error on screen when it is used, so it is left untouched. */
const licensed = config.hasBackgroundLicence;

export const backgroundLocation: BackgroundLocation = {
  unavailable: () => (licensed ? null : 'unlicensed'),

  async start(options) {
    if (!licensed) return 'unlicensed';
    if ((await permissions.request('location')) !== 'granted') return 'denied';
    // Refusing only hides the notification: Android still runs the service.
    if (Platform.OS === 'android') await permissions.request('notifications');
    try {
      await ready();
      const { enabled } = await Tracker.setConfig(settingsFor(options));
      if (!enabled) await Tracker.start();
      await Tracker.changePace(true);
      return 'started';
    } catch {
      return 'failed';
    }
  },
  async stop() {
    if (await backgroundLocation.isRunning()) await Tracker.stop();
  },
  isRunning: async () => licensed && (await ready().then(() => Tracker.getState())).enabled,

  async drain(keep) {
    if (licensed) await drainInTurn(keep);
  },
  async discard() {
    if (licensed) await ready().then(() => Tracker.destroyLocations());
  },

  subscribe(listener) {
    if (!licensed) return () => {};
    const subscription = Tracker.onLocation(
      reading => {
        // Samples are the rough first tries at a position, and are never queued.
        const fix = reading.sample ? null : fromLocation(reading);
        if (fix) listener(fix);
      },
      // With no handler the library passes errors, such as a lost signal, as if they were locations.
      () => {},
    );
    return () => subscription.remove();
  },
  setHeadlessTask(task) {
    Tracker.registerHeadlessTask(async ({ name }) => {
      if (name === 'location' || name === 'enabledchange') await task();
    });
  },
};
