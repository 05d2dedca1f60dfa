// The browser build talks to the server that it came from.
import { version } from '../../package.json';
import type { Config } from './config.types';

export const config: Config = {
  serverUrl: window.location.origin,
  hasGoogleMapsKey: false,
  hasBackgroundLicence: false,
  version,
};
