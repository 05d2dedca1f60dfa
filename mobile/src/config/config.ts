// The phone build's settings, which Metro fills in from mobile/buildSettings.cjs.
import settings from 'build-settings';
import { Platform } from 'react-native';
import type { Config } from './config.types';

const platform = Platform.OS === 'ios' ? settings.ios : settings.android;

export const config: Config = {
  serverUrl: platform.serverUrl,
  hasGoogleMapsKey: platform.hasGoogleMapsKey,
  hasBackgroundLicence: __DEV__ || platform.hasBackgroundLicence,
  version: settings.version,
};
