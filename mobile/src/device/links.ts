// Leaving for other apps on the phone, and being opened by them.
import { Linking, Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { fromFileUri } from './disk';
import { guideSystem } from './guideSystem';
import type { Incoming, Links } from './links.types';
import { urlDialect } from './urlDialect';
import { directionsUrl, isOpenable, linkPath } from './urls';

/** Trying is surer than `canOpenURL`, which denies any scheme that the app has not declared. */
const succeeds = (attempt: Promise<unknown>) =>
  attempt.then(
    () => true,
    () => false,
  );

async function describe(uri: string): Promise<{ name?: string; sizeBytes?: number }> {
  if (uri.startsWith('content:')) return guideSystem.describeContent(uri);
  const path = fromFileUri(uri);
  return { name: path.split('/').pop(), sizeBytes: Number((await RNFS.stat(path)).size) };
}

async function toIncoming(url: string): Promise<Incoming> {
  if (!/^(file|content):/.test(url)) return { kind: 'link', path: linkPath(url) };
  // A file that cannot be described is still passed on, so that reading it reports the cause.
  const details = await describe(url).catch(() => null);
  return { kind: 'file', file: { uri: url, name: details?.name ?? '', sizeBytes: details?.sizeBytes ?? null } };
}

export const links: Links = {
  open: async url => isOpenable(url) && succeeds(Linking.openURL(url)),
  openSettings: () => succeeds(Linking.openSettings()),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? succeeds(Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'))
      : links.openSettings(),
  openDirections: (to, name) => succeeds(Linking.openURL(directionsUrl(urlDialect, to, name))),
  async initial() {
    const url = Platform.OS === 'ios' ? guideSystem.launchUrl() : await Linking.getInitialURL();
    return url ? toIncoming(url) : null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => toIncoming(url).then(listener));
    return () => subscription.remove();
  },
};
