import fs from 'node:fs';
import { Platform } from 'react-native';
import { resetState } from '../../test/native/state';
import { folder } from '../../test/native/storage';
import { phone } from '../../test/phone';
import { calendar } from './calendar';
import { camera } from './camera';
import { composer } from './composer';
import { contacts } from './contacts';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { links } from './links';
import { shareSheet } from './shareSheet';

const IOS = Platform.OS === 'ios';

beforeEach(() => void resetState());

test("a text message takes each platform's own form", async () => {
  await composer.sms(['+12025550123'], 'Help me');
  await composer.sms(['+12025550123', '+12025550124'], 'Help me');
  expect(phone.state.openedUrls).toEqual(
    IOS
      ? ['sms:+12025550123&body=Help%20me', 'sms:/open?addresses=+12025550123,+12025550124&body=Help%20me']
      : ['sms:+12025550123?body=Help%20me', 'sms:+12025550123,+12025550124?body=Help%20me'],
  );
});

test('a device that cannot text says so', async () => {
  phone.state.missingApps = ['sms'];
  expect(await composer.sms(['+12025550123'], 'Help me')).toBe(false);
});

test("directions go to the platform's maps app", async () => {
  await links.openDirections({ lat: 40.12345, lng: -77.5 }, 'Lot (north) & ramp');
  expect(phone.state.openedUrls).toEqual([
    IOS
      ? 'https://maps.apple.com/?daddr=40.123450,-77.500000'
      : 'geo:40.123450,-77.500000?q=40.123450,-77.500000(Lot%20north%20%26%20ramp)',
  ]);
});

test('links and files from other apps arrive in one form', async () => {
  phone.state.launchUrl = 'parkguide://park/elk-neck?tab=trails';
  const arrived = [await links.initial()];
  const stop = links.subscribe(incoming => arrived.push(incoming));
  await phone.openLink('https://guide.test/event/7');
  await phone.openFile({ name: 'Río loop.gpx', bytes: Buffer.from('<gpx/>') });
  stop();

  expect(arrived).toMatchObject([
    { kind: 'link', path: '/park/elk-neck?tab=trails' },
    { kind: 'link', path: '/event/7' },
    { kind: 'file', file: { name: 'Río loop.gpx', sizeBytes: 6 } },
  ]);
  await files.copyIn(arrived[2].file.uri, 'tmp/opened');
  expect(await files.readText('tmp/opened')).toBe('<gpx/>');
});

test('an all-day event covers its own day only', async () => {
  await calendar.add({ title: 'Fireworks', startsAt: '2027-07-04', endsAt: '2027-07-04', allDay: true });
  const localMidnight = new Date('2027-07-04T00:00').toISOString();
  expect(phone.state.calendarEvents).toMatchObject([
    IOS
      ? { startDate: localMidnight, endDate: localMidnight, allDay: true }
      : { startDate: '2027-07-04T00:00:00.000Z', endDate: '2027-07-05T00:00:00.000Z', allDay: true },
  ]);
});

test('a refused permission is an outcome, and the library still works without the camera', async () => {
  Object.assign(phone.state.permissions, { camera: 'denied', contacts: 'denied', calendar: 'denied' });
  const event = { title: 'Walk', startsAt: '2027-07-04T14:00:00Z', endsAt: '2027-07-04T15:00:00Z', allDay: false };
  expect([await camera.takePhoto(), await contacts.list(), await calendar.add(event)]).toEqual([
    { outcome: 'denied' },
    { outcome: 'denied' },
    'denied',
  ]);
  phone.willPick({ name: 'fern.jpg', bytes: Buffer.from('fern') });
  expect(await camera.pickPhotos(1)).toMatchObject({ outcome: 'picked' });
});

test('on Android, a photo taken while the app was killed is found again', async () => {
  const capture = (name, text) => fs.writeFileSync(`${folder('Caches')}/rn_image_picker_lib_temp_${name}.jpg`, text);
  capture('taken', 'fern');
  capture('never-taken', '');
  expect(await camera.strandedPhoto(Date.now() - 60_000)).toEqual(
    IOS ? null : expect.objectContaining({ sizeBytes: 4 }),
  );
  expect(await camera.strandedPhoto(Date.now() + 60_000)).toBeNull();
});

test('cancelling is never an error', async () => {
  phone.state.cancelsSheets = true;
  expect([await camera.takePhoto(), await documentPicker.pick(), await shareSheet.open({ text: 'Hi' })]).toEqual([
    { outcome: 'cancelled' },
    null,
    'cancelled',
  ]);
});

test('the address book lists, by name, those who can be texted', async () => {
  phone.state.addressBook = [
    { givenName: 'Zoe', phones: ['555 0101'] },
    { givenName: 'Mail', emails: ['only@example.org'] },
    { givenName: 'Álvaro', familyName: 'Ruiz', phones: ['555 0102', '555 0102'] },
  ];
  expect(await contacts.list()).toMatchObject({
    entries: [{ name: 'Álvaro Ruiz', phones: ['555 0102'] }, { name: 'Zoe' }],
  });
});
