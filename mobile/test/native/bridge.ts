// What every fake native module shares: answers come later, and a killed app neither makes calls nor hears answers.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

export const IOS = Platform.OS === 'ios';

export const appProcess = { alive: true, launches: 0, callsInFlight: 0 };

export const nextTurn = () => new Promise(resolve => setImmediate(resolve));
const never = new Promise<never>(() => {});

export const nativeError = (message: string, code = 'EUNSPECIFIED') => Object.assign(new Error(message), { code });

/** Tells whether the app that is running now is still the same one. */
export function sameLaunch() {
  const { launches, alive } = appProcess;
  return () => alive && appProcess.alive && appProcess.launches === launches;
}

/** Wraps a native method that answers with a promise or a callback. */
export const later =
  (method: (...args) => unknown) =>
  async (...args) => {
    const running = sameLaunch();
    appProcess.callsInFlight++;
    await nextTurn();
    const [result] = await Promise.allSettled([(async () => running() && method(...args))()]);
    appProcess.callsInFlight--;
    if (!running()) return never;
    if (result.status === 'rejected') throw result.reason;
    return result.value;
  };

export function defineModule(name: string, asyncMethods: object, rest: object = {}) {
  const methods = Object.entries(asyncMethods).map(([key, method]) => [key, later(method)]);
  NativeModules[name] = { addListener() {}, removeListeners() {}, ...Object.fromEntries(methods), ...rest };
}

const emitted = new Set<string>();

export function emit(event: string, body?: unknown) {
  if (appProcess.alive) DeviceEventEmitter.emit(event, body);
}

/** Names the events whose listeners die with the app. */
export const ownEvents = (...events: string[]) => events.forEach(event => emitted.add(event));
export const dropListeners = () => emitted.forEach(event => DeviceEventEmitter.removeAllListeners(event));
