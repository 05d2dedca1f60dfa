// Asking for help, and the contacts that it goes to. No server answers in these tests.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { tap } from '../../test/taps';

const HERE = { lat: 40.12345, lng: -77.54321, acc: 8 };
const LINK = 'https://maps.google.com/?q=40.12345,-77.54321';
const ANA = { id: 'a', name: 'Ana', phone: '+12025550123', email: 'ana@example.org' };

const savedContacts = () => require('../services/emergencyContacts').emergencyContacts;
const lastBody = () => decodeURIComponent(phone.state.openedUrls.at(-1).split('body=')[1]);
const withoutTime = (text: string) => text.replace(/\d+:\d\d( [AP]M| [ap]\. ?m\.)?/, 'TIME');

async function open(screenName: string, contacts = [ANA]) {
  await launchApp();
  await savedContacts().set(contacts);
  await phone.openLink(`parkguide://app/${screenName}`);
}

async function fillIn(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(await screen.findByLabelText(label), text);
  await tap('Save');
}

jest.setTimeout(120_000);
beforeEach(() => phone.reset());

test('it asks for a contact first, then opens the composer with coordinates, and never claims to have sent', async () => {
  await phone.goOffline();
  await open('Map', []);
  await phone.moveTo(HERE);
  await tap('SOS');
  expect(screen.getByText('Add an emergency contact first')).toBeTruthy();
  expect(screen.getByText('40.12345, -77.54321')).toBeTruthy();
  await tap(/^Call emergency services/);
  expect(phone.state.openedUrls).toEqual(['tel:911']);

  await tap('Enter by hand');
  await fillIn({ Name: 'Ana & Bo', 'Phone number': '(202) 555-0123' });
  await tap('Open text message');
  expect(phone.state.openedUrls[1].split('body=')[0]).toBe(`sms:+12025550123${Platform.OS === 'ios' ? '&' : '?'}`);
  expect(withoutTime(lastBody())).toBe(`I need help. My location: 40.12345,-77.54321 (±8 m) at TIME ${LINK}`);
  expect(screen.getByText(/cannot tell whether the message went/)).toBeTruthy();
});

test('in Spain the words are Spanish and the coordinates keep their points', async () => {
  phone.state.locale = { languages: ['es'], region: 'ES', metric: true, clock24h: true };
  await open('Sos');
  await phone.moveTo(HERE);
  await tap('Abrir mensaje de texto');
  expect(withoutTime(lastBody())).toBe(`Necesito ayuda. Mi ubicación: 40.12345,-77.54321 (±8 m) a las TIME ${LINK}`);
});

test('with no fix it does not wait, and after a restart with location off it sends the last one with its age', async () => {
  await open('Sos');
  await tap('Open text message');
  expect(withoutTime(lastBody())).toBe('I need help. My location: location unknown at TIME');

  await phone.moveTo(HERE);
  await phone.kill();
  phone.sleep(2.5 * 3_600_000);
  Object.assign(phone.state, { lastPosition: null, locationSwitch: false });
  await open('Sos');
  expect(await screen.findByText('±8 m · Last known, 2 h ago')).toBeTruthy();
  await tap('Open text message');
  expect(withoutTime(lastBody())).toBe(
    `I need help. My location: 40.12345,-77.54321 (±8 m) at TIME (last known, 2 h ago) ${LINK}`,
  );
});

test('it explains denied location, writes only to those ticked, and falls back to email', async () => {
  phone.state.permissions.location = 'denied';
  phone.state.missingApps = ['sms'];
  await open('Sos', [ANA, { id: 'b', name: 'Bo', phone: '+12025550124', email: 'bo@example.org' }]);
  expect(screen.getByText(/^Allow location so that/)).toBeTruthy();
  await tap(/Bo/, 'checkbox');
  await tap('Open text message');
  expect(phone.state.openedUrls).toEqual([
    expect.stringMatching(/^mailto:ana@example\.org\?subject=I%20need%20help&body=I%20need/),
  ]);

  phone.state.missingApps.push('mailto');
  await tap('Open text message');
  expect(screen.getByText(/^This phone cannot open a message/)).toBeTruthy();
});

test('contacts come from the address book or by hand, five at most, and can be changed and deleted', async () => {
  phone.state.permissions.contacts = 'denied';
  phone.state.addressBook = [
    { givenName: 'Zoe', phones: ['202 555 0150'] },
    { givenName: 'Álvaro', phones: ['\u202a+52 55\u00a01234\u20115678\u202c'], emails: ['alvaro@example.org'] },
  ];
  await open('Contacts', [
    ANA,
    ...[4, 5].map(n => ({ id: `${n}`, name: `Friend ${n}`, phone: `+1202555012${n}`, email: null })),
  ]);
  await tap('From my contacts');
  expect(await screen.findByText(/^Contacts are not allowed/)).toBeTruthy();

  phone.state.permissions.contacts = 'granted';
  await tap('From my contacts');
  fireEvent.changeText(await screen.findByLabelText('Find a contact'), 'alv');
  await tap(/Álvaro/);
  await tap('Save');
  expect(savedContacts().get()[3]).toMatchObject({
    name: 'Álvaro',
    phone: '+525512345678',
    email: 'alvaro@example.org',
  });

  await tap('Enter by hand');
  await fillIn({ Name: 'Cy', 'Phone number': '555-0199', 'Email (optional)': 'cy at home' });
  expect(await screen.findByText('Enter the whole number, with its area code.')).toBeTruthy();
  expect(screen.getByText('This is not an email address.')).toBeTruthy();
  await fillIn({ 'Phone number': '1-202-555-0123', 'Email (optional)': '' });
  expect(await screen.findByText('Ana already has this number.')).toBeTruthy();
  await fillIn({ 'Phone number': '202.555.0199' });
  expect(screen.queryByRole('button', { name: 'Enter by hand' })).toBeNull();

  await tap(/555-0199/);
  await fillIn({ Name: 'Cyrus' });
  await tap('Delete Ana');
  await tap('Delete');
  await phone.kill();
  await launchApp();
  expect(
    savedContacts()
      .get()
      .map(({ name }) => name),
  ).toEqual(['Friend 4', 'Friend 5', 'Álvaro', 'Cyrus']);
  expect(phone.state.requests.filter(request => !request.startsWith('GET'))).toEqual([]);
});
