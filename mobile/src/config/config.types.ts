// The settings that a build is made with.

export interface Config {
  /** The backend's address, with no final slash. */
  serverUrl: string;
  hasGoogleMapsKey: boolean;
  /** Debug builds need no licence, so this is true in them. */
  hasBackgroundLicence: boolean;
  version: string;
}
