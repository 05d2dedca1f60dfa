import { fireEvent, screen } from '@testing-library/react-native';
import {
  addTrack,
  addWaypoint,
  app,
  newAccount,
  onServer,
  PASSWORD,
  photoFiles,
  signInAs,
  startBackup,
} from '../../test/accounts';
import { launchApp } from '../../test/launchApp';
import { phone } from '../../test/phone';
import { useServer } from '../../test/server';
import { tap } from '../../test/taps';

const server = useServer();
const type = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function openAccount() {
  await launchApp();
  await tap('More', 'tab');
  await tap(/Account/);
}

beforeEach(() => phone.reset());

test('a new account’s recovery code outlasts a restart, and replaces a forgotten password', async () => {
  await openAccount();
  await tap('I am new', 'radio');
  type('Email', 'ana at example');
  type('Password', 'short');
  await tap('Create account');
  expect(screen.getAllByRole('alert').map(alert => alert.props.children)).toEqual([
    'This cannot be empty.',
    'Enter an address such as ana@example.org.',
    'Use at least 8 characters.',
  ]);
  type('Your name', 'Ana');
  type('Email', ' Ana@Example.org ');
  type('Password', PASSWORD);
  await tap('Create account');
  await screen.findByText('Recovery code');

  await phone.kill();
  await openAccount();
  await tap('Copy');
  await tap('I have saved it');
  await tap('Sign out');
  await tap('Sign out and keep my items here');
  type('Email', 'ana@example.org');
  type('Password', 'forgotten it');
  await tap('Sign in');
  expect(await screen.findByText(/do not match an account/)).toBeTruthy();

  const firstCode = phone.state.clipboard;
  await tap('Forgot your password?');
  type('Recovery code', firstCode.toLowerCase());
  type('New password', 'nine otters');
  await tap('Set new password');
  await tap('Copy');
  expect(phone.state.clipboard).not.toBe(firstCode);
  expect(app().signedInUser.get()).toMatchObject({ email: 'ana@example.org', displayName: 'Ana' });
});

test('a track shows whether it is backed up, and deleting it takes it from the list and the server', async () => {
  await launchApp();
  const ana = await newAccount(server);
  await signInAs(ana);
  await phone.goOffline();
  const { id } = await addTrack('Up the lane');
  await tap('My Trips', 'tab');
  await tap(/Tracks/, 'radio');
  expect(await screen.findByRole('button', { name: 'Waiting to back up' })).toBeTruthy();
  await tap(/Up the lane/);
  expect(await screen.findByText('Waiting to back up')).toBeTruthy();
  await phone.goOnline();
  expect(await screen.findByText('Backed up')).toBeTruthy();
  expect((await onServer(ana)).tracks).toMatchObject([{ id }]);

  await tap('Delete');
  await tap('Delete');
  expect(screen.queryByText('Up the lane')).toBeNull();
  await phone.wait(2000);
  expect((await ana.call('GET', `/tracks/${id}`)).status).toBe(404);
});

test('a restored photo that arrives after its waypoint is loaded afresh', async () => {
  await startBackup();
  const ana = await newAccount(server);
  await signInAs(ana);
  const { id } = await addWaypoint();
  await app().backUp();
  await phone.reset();
  await launchApp();
  phone.state.intercept = (_method, path) => (path.includes('/photos/') ? 503 : undefined);
  await signInAs(ana);
  await phone.openLink(`parkguide://app/Waypoint?waypointId=${id}`);
  await screen.findByRole('button', { name: 'Enlarge the photo' });
  const images = () => screen.root.findAll(({ type, props }) => type === 'Image' && props.source.uri?.includes(id));
  const failed = images();
  expect([failed.length > 0, photoFiles()]).toEqual([true, []]);

  phone.state.intercept = null;
  await app().backUp();
  await phone.settle();
  expect(photoFiles()).toHaveLength(2);
  expect(images().map(image => failed.includes(image))).toEqual(failed.map(() => false));
});

test('renaming the account reaches the server, and a failure keeps what was typed', async () => {
  await openAccount();
  const ana = await newAccount(server);
  await signInAs(ana);
  await tap('Edit name');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ana María');
  phone.state.intercept = () => 500;
  await tap('Save');
  await screen.findAllByText(/Needs connection/);
  phone.state.intercept = null;
  await tap('Save');
  expect(await screen.findByText('Ana María')).toBeTruthy();
  expect((await ana.call('GET', '/account')).body.displayName).toBe('Ana María');
});

test('signing in says that it needs a connection', async () => {
  await phone.goOffline();
  await openAccount();
  expect(screen.getByText('Needs connection')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
