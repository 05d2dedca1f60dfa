// Each permission that the app's code uses is declared, and on iOS explained in both languages.
import { basename } from 'node:path';
import { INFO_PLIST, MANIFEST, filesUnder, found, missingFrom, read } from './reading.mjs';

/** What a call needs although the code names no permission. */
const IMPLIED = [
  { call: 'Vibration.vibrate', android: ['VIBRATE'], plist: [] },
  { call: 'NetInfo.', android: ['INTERNET', 'ACCESS_NETWORK_STATE'], plist: [] },
  { call: 'requestNotifications(', android: ['POST_NOTIFICATIONS'], plist: [], handler: 'Notifications' },
  { call: 'checkLocationAccuracy(', android: [], plist: [], handler: 'LocationAccuracy' },
  { call: 'launchImageLibrary(', android: [], plist: ['NSPhotoLibraryUsageDescription'] },
  { call: 'Share.open(', android: [], plist: ['NSPhotoLibraryAddUsageDescription'] },
  { call: 'presentEventCreatingDialog(', android: ['READ_CALENDAR'], plist: ['NSCalendarsUsageDescription'] },
  {
    call: 'BackgroundFetch.configure(',
    android: ['RECEIVE_BOOT_COMPLETED'],
    plist: ['fetch', 'com.transistorsoft.fetch'],
  },
  {
    call: 'Tracker.start(',
    android: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_LOCATION'],
    plist: ['location', 'NSLocationAlwaysAndWhenInUseUsageDescription', 'NSMotionUsageDescription'],
  },
];

/** The permission library's iOS handlers, with the name that each answers to and the text that it needs. */
const iosHandlers = () =>
  filesUnder('../node_modules/react-native-permissions/ios', /RNPermissionHandler\w+\.mm$/).map(file => ({
    handler: basename(file, '.mm').replace('RNPermissionHandler', ''),
    permission: found(read(file), /@"ios\.permission\.(\w+)"/g)[0],
    plist: found(read(file), /@"(NS\w+UsageDescription)"/g),
  }));

export function checkPermissions() {
  const code = filesUnder('src/device', /(?<!\.test|\.web)\.tsx?$/)
    .map(read)
    .join();
  const implied = IMPLIED.filter(({ call }) => code.includes(call));
  const askedOnIos = found(code, /PERMISSIONS\.IOS\.(\w+)/g);
  const needs = [...implied, ...iosHandlers().filter(({ permission }) => askedOnIos.includes(permission))];
  const plistWords = found(read(INFO_PLIST), />([\w.]+)</g);
  const usageKeys = plistWords.filter(word => word.endsWith('UsageDescription'));

  return [
    ...missingFrom(implied, IMPLIED, ({ call }) => `The app no longer calls ${call}, so review its permissions.`),
    ...missingFrom(
      found(read(MANIFEST), /android\.permission\.(\w+)" \/>/g),
      [...found(code, /PERMISSIONS\.ANDROID\.(\w+)/g), ...implied.flatMap(need => need.android)],
      name => `The Android manifest does not declare ${name}.`,
    ),
    ...missingFrom(
      plistWords,
      needs.flatMap(need => need.plist),
      name => `Info.plist lacks ${name}.`,
    ),
    ...missingFrom(
      found(/setup_permissions\(.*/.exec(read('ios/Podfile'))[0], /'(\w+)'/g),
      needs.flatMap(need => need.handler ?? []),
      name => `The Podfile does not set up the ${name} permission.`,
    ),
    ...['en', 'es'].flatMap(language =>
      missingFrom(
        found(read(`ios/ParkGuide/${language}.lproj/InfoPlist.strings`), /^"(\w+)" = "[^"]+";$/gm),
        usageKeys,
        name => `${name} has no text in ${language}.lproj.`,
      ),
    ),
  ];
}
