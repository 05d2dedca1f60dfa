// The module that metro.config.js generates. It says whether each key was given, and never holds one.
declare module 'build-settings' {
  type PlatformSettings = Omit<import('./config.types').Config, 'version'>;
  const settings: { version: string; ios: PlatformSettings; android: PlatformSettings };
  export default settings;
}
