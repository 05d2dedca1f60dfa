// The native sides of the system's sheets and pickers.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { IOS, defineModule, nativeError } from './bridge';
import { state } from './state';
import { folder, handOver } from './storage';

function requirePermission(kind: string) {
  if (state.permissions[kind] !== 'granted') throw nativeError(`The app crashed: it used ${kind} without permission.`);
}

function pickPhotos(options, answer) {
  if (options.quality < 1 || options.maxWidth > 0) throw nativeError("Resizing would drop the photo's place.");
  const assets = state.picks
    .shift()
    ?.map(({ name, bytes }) => ({ uri: handOver(name, bytes, 'photo'), fileName: name, fileSize: bytes.length }));
  answer(assets ? { assets } : { didCancel: true });
}

defineModule('ImagePicker', {
  launchImageLibrary: pickPhotos,
  launchCamera(options, answer) {
    requirePermission('camera');
    pickPhotos(options, answer);
  },
});

defineModule('RNDocumentPicker', {
  pick() {
    const files = state.picks.shift();
    if (!files) throw nativeError('user canceled the document picker', 'OPERATION_CANCELED');
    return files.map(({ name, bytes }) => ({ uri: handOver(name, bytes, 'document'), name, size: bytes.length }));
  },
});

defineModule(
  'RNShare',
  {
    isBase64File: () => false,
    open({ subject, message, url, urls = url ? [url] : [] }) {
      const files = urls
        .map(address => fileURLToPath(address))
        // Android leaves out any file that is not in the cache folder, and says nothing.
        .filter(file => IOS || file.startsWith(folder('Caches')))
        .map(file => ({ name: path.basename(file), bytes: fs.readFileSync(file) }));
      state.shares.push({ subject, text: message, files });
      return { success: !state.cancelsSheets, message: '' };
    },
  },
  { getConstants: () => ({}) },
);

defineModule('AddCalendarEvent', {
  presentEventCreatingDialog(event) {
    requirePermission('calendar');
    if (![event.startDate, event.endDate].every(date => date === new Date(date).toISOString())) {
      throw nativeError('Unparseable date');
    }
    if (state.cancelsSheets) return { action: 'CANCELED' };
    state.calendarEvents.push(event);
    return { action: 'SAVED' };
  },
});

defineModule('Contacts', {
  getAllWithoutPhotos() {
    requirePermission('contacts');
    return state.addressBook.map(({ givenName, familyName = '', phones = [], emails = [] }, index) => ({
      recordID: String(index),
      givenName,
      familyName,
      ...(!IOS && { displayName: `${givenName} ${familyName}`.trim() }),
      phoneNumbers: phones.map(number => ({ label: 'mobile', number })),
      emailAddresses: emails.map(email => ({ label: 'home', email })),
    }));
  },
});
