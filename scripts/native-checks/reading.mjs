// Reading the files that the checks look at. Paths are relative to mobile/.
import { readdirSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { mobile } from '../support/phoneBundle.mjs';

export const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST = 'ios/ParkGuide/Info.plist';

export const read = file => readFileSync(resolve(mobile, file), 'utf8');

export const filesUnder = (folder, pattern) =>
  readdirSync(resolve(mobile, folder), { recursive: true })
    .filter(name => pattern.test(name))
    .map(name => join(folder, name));

/** The first group of each match, once each. */
export const found = (text, pattern) => [...new Set(Array.from(text.matchAll(pattern), match => match[1]))];

export const missingFrom = (present, wanted, describe) => wanted.filter(item => !present.includes(item)).map(describe);
