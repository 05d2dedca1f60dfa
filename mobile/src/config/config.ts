// The phone build's settings. They are read from the native app, so they cannot disagree with the keys built into it.
import { NativeModules } from 'react-native';
import type { Config } from './config.types';

const settings: Config = NativeModules.GuideSystem.settings();

export const config: Config = {
  ...settings,
  serverUrl: settings.serverUrl.replace(/\/+$/, ''),
  hasBackgroundLicence: __DEV__ || settings.hasBackgroundLicence,
};
