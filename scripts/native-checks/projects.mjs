// The Gradle and Xcode projects: all that they name exists, and they agree with the app's own code.
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import { mobile } from '../support/phoneBundle.mjs';
import { INFO_PLIST, MANIFEST, filesUnder, found, missingFrom, read } from './reading.mjs';

const ANDROID_APP = 'android/app/src/main';
const PROJECT = 'ios/ParkGuide.xcodeproj/project.pbxproj';

const absent = (owner, base, paths) =>
  paths
    .filter(path => !existsSync(join(mobile, base, path)))
    .map(path => `${owner} names ${path}, which does not exist.`);

function malformedXml() {
  const files = [
    ...filesUnder(ANDROID_APP, /\.xml$/),
    ...filesUnder('ios/ParkGuide', /\.(plist|storyboard|entitlements|xcprivacy)$/),
  ];
  const faults = [];
  for (const file of files) {
    new DOMParser({ onError: (_level, message) => faults.push(`${file}: ${message}`) }).parseFromString(
      read(file),
      'text/xml',
    );
  }
  return faults;
}

function androidFaults() {
  const resources = filesUnder(`${ANDROID_APP}/res`, /\.\w+$/);
  const xml = [MANIFEST, ...resources.filter(file => file.endsWith('.xml'))].map(read).join();
  const defined = [
    ...resources.map(file => `${basename(dirname(file)).split('-')[0]}/${basename(file).split('.')[0]}`),
    ...found(xml, /<((?:string|color|style) name="\w+)/g).map(entry => entry.replace(' name="', '/')),
  ];
  // Those starting abc_ belong to AppCompat.
  const used = [
    ...found(xml, /@(\w+\/(?!abc_)\w+)/g),
    ...found(read('src/device/backgroundLocation.ts'), /'(drawable\/\w+)'/g),
  ];
  const classes = found(read(MANIFEST), /android:name="\.(\w+)"/g).map(name => `${name}.kt`);
  // React Native's Gradle plugin fills in usesCleartextTraffic.
  const placeholders = ['usesCleartextTraffic', ...found(read('android/app/build.gradle'), /^\s+(\w+): /gm)];
  return [
    ...['android/settings.gradle', 'android/build.gradle', 'android/app/build.gradle'].flatMap(file =>
      absent(file, dirname(file), found(read(file), /"(\.\.\/[^"]+)"/g)),
    ),
    ...absent(MANIFEST, `${ANDROID_APP}/java/org/stateparks/guide`, classes),
    ...missingFrom(defined, used, name => `Android has no resource ${name}.`),
    ...missingFrom(placeholders, found(read(MANIFEST), /\$\{(\w+)\}/g), name => `Gradle does not fill in ${name}.`),
  ];
}

function iosFaults() {
  const [project, podfile, plist] = [PROJECT, 'ios/Podfile', INFO_PLIST].map(read);
  const { resolve } = createRequire(join(mobile, 'package.json'));
  // Throws for a file that the Podfile could not find.
  found(podfile, /node_path\('([^']+)'\)/g).forEach(file => resolve(file));
  const sources = filesUnder('ios/ParkGuide', /\.(swift|m)$/).map(file => basename(file));
  const scheme = read('ios/ParkGuide.xcodeproj/xcshareddata/xcschemes/ParkGuide.xcscheme');
  const settings = ['GUIDE_VERSION', 'GUIDE_ENTITLEMENTS', ...found(read('.env.example'), /^(\w+)=/gm)];
  const settingsUsed = found(project + plist + read('android/app/build.gradle'), /\b(GUIDE_\w+)/g);
  return [
    ...absent(PROJECT, 'ios', found(project, /(?:path|INFOPLIST_FILE) = (ParkGuide\/[^;]+|\w+\.xcconfig);/g)),
    ...absent('The Podfile', 'ios', found(podfile, /'((?:\.\.|ParkGuide)\/\w[^']*)'/g)),
    ...absent(
      INFO_PLIST,
      'ios/ParkGuide',
      found(plist, /PRODUCT_MODULE_NAME\)\.(\w+)/g).map(name => `${name}.swift`),
    ),
    ...absent(
      INFO_PLIST,
      '../node_modules/@react-native-vector-icons/material-design-icons/fonts',
      found(plist, />(\w+\.ttf)</g),
    ),
    ...filesUnder('ios/ParkGuide/Images.xcassets', /Contents\.json$/).flatMap(file =>
      absent(file, dirname(file), found(read(file), /"filename": "([^"]+)"/g)),
    ),
    ...missingFrom(found(project, /\/\* (\S+) in Sources \*\/,/g), sources, name => `Xcode does not compile ${name}.`),
    ...missingFrom(
      found(project, /^\t\t([\dA-F]{24})\b.* = \{/gm),
      found(project + scheme, /\b([\dA-F]{24})\b/g),
      id => `Xcode refers to the object ${id}, which does not exist.`,
    ),
    ...missingFrom(settings, settingsUsed, name => `.env.example does not list ${name}.`),
  ];
}

function ownModuleFaults() {
  const kotlin = found(read(`${ANDROID_APP}/java/org/stateparks/guide/GuideSystem.kt`), /@ReactMethod.*\s+fun (\w+)/g);
  const objc = found(read('ios/ParkGuide/GuideSystem.m'), /RCT_EXPORT_\w*METHOD\((\w+)/g);
  const declared = read('src/device/guideSystem.ts');
  const wantedExcept = other => [
    ...found(read('src/config/config.ts'), /GuideSystem\.(\w+)\(/g),
    ...found(declared.replace(new RegExp(`/\\*\\* ${other} only.*\n.*\n`, 'g'), ''), /^ {2}(\w+)\(/gm),
  ];
  return [
    ...missingFrom(kotlin, wantedExcept('iOS'), name => `GuideSystem.kt lacks ${name}.`),
    ...missingFrom(objc, wantedExcept('Android'), name => `GuideSystem.m lacks ${name}.`),
  ];
}

export const checkProjects = () => [...malformedXml(), ...androidFaults(), ...iosFaults(), ...ownModuleFaults()];
