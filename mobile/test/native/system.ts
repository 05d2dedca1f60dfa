// The small native modules, and the parts of React Native that stand for the operating system.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { AppState, DeviceEventEmitter, Linking, Vibration } from 'react-native';
import { IOS, defineModule, later, nativeError, ownEvents } from './bridge';
import { buildSettings } from './buildSettings';
import { state } from './state';
import { behindContentUri } from './storage';

function describeContent(uri: string) {
  const file = behindContentUri(uri);
  return { name: path.basename(file), sizeBytes: fs.statSync(file).size };
}

defineModule('GuideSystem', IOS ? {} : { describeContent }, {
  settings: () => buildSettings,
  launchUrl: () => state.launchUrl,
  uptimeMs: () => Date.now() - state.bootedAt,
  randomUuid: () => (IOS ? randomUUID().toUpperCase() : randomUUID()),
});

defineModule('RNDeviceInfo', {
  isLocationEnabled: () => state.locationSwitch,
  getPowerState: () => state.battery,
  getFreeDiskStorage: () => state.freeBytes,
});
defineModule(
  'ReactNativeKCKeepAwake',
  {},
  { activate: () => (state.screenHeldOn = true), deactivate: () => (state.screenHeldOn = false) },
);
defineModule('RNCClipboard', {}, { setString: text => (state.clipboard = text) });
defineModule('DeviceEventManager', {}, { invokeDefaultBackPressHandler: () => (state.foreground = false) });

defineModule(
  'RNLocalize',
  {},
  {
    getLocales: () => state.locale.languages.map(languageCode => ({ languageCode, countryCode: state.locale.region })),
    getCountry: () => state.locale.region,
    usesMetricSystem: () => state.locale.metric,
    uses24HourClock: () => state.locale.clock24h,
  },
);

defineModule('RNKeychainManager', {
  setGenericPasswordForOptions: ({ service }, _username, password) =>
    state.keychain.set(service, password) && { service },
  getGenericPasswordForOptions: ({ service }) =>
    state.keychain.has(service) && { password: state.keychain.get(service) },
  resetGenericPasswordForOptions: ({ service }) => state.keychain.delete(service),
});

function openURL(url: string) {
  if (state.missingApps.includes(url.split(':')[0])) throw nativeError(`Unable to open URL: ${url}`);
  state.openedUrls.push(url);
}

ownEvents('url', 'appState.change');
Object.assign(Linking, {
  openURL: later(openURL),
  openSettings: later(() => openURL('app-settings:')),
  sendIntent: later(action => openURL(`intent:${action}`)),
  getInitialURL: later(() => (IOS ? null : state.launchUrl)),
  addEventListener: (type, listener) => DeviceEventEmitter.addListener(type, listener),
});
Object.assign(AppState, {
  addEventListener: (type, listener) => DeviceEventEmitter.addListener(`appState.${type}`, listener),
});
Object.defineProperty(AppState, 'currentState', { get: () => (state.foreground ? 'active' : 'background') });
Object.assign(Vibration, { vibrate: pattern => state.vibrations.push(pattern) });
