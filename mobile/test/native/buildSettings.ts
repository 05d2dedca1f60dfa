// The build that tests run: no map key, and a server address that `useServer` routes to a real server.
export const SERVER_URL = 'https://guide.test';

const platform = { serverUrl: SERVER_URL, hasGoogleMapsKey: false, hasBackgroundLicence: true };

export default { version: '1.0.0', ios: platform, android: platform };
