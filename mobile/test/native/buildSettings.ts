// The build that tests run: no map key, and a server address that `useServer` routes to a real server.
export const SERVER_URL = 'https://guide.test';

export const buildSettings = {
  serverUrl: SERVER_URL,
  hasGoogleMapsKey: false,
  hasBackgroundLicence: true,
  version: '1.0.0',
};
