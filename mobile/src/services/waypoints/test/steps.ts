// What the tests of waypoints do again and again. Modules are looked up on each call, since the app gets restarted.
import fs from 'node:fs';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { cameraPhoto } from '../../../../../e2e/support/jpegs';
import { launchApp } from '../../../../test/launchApp';
import { phone } from '../../../../test/phone';
import { tap } from '../../../../test/taps';
import { openPhone } from '../../sharing/test/outing';

/** Due north into the small test park, 11 m a step. */
export const step = (n: number, more = {}) => ({ lat: Number((40 + n / 1e4).toFixed(5)), lng: -77, ...more });
export const waypoints = () => require('../../records').waypointRecords.get();
export const drafts = () => require('../drafts').waypointDrafts.get();
export const type = (label: string | RegExp, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

export const storedFiles = () =>
  fs.existsSync(phone.pathOf('photos'))
    ? fs
        .readdirSync(phone.pathOf('photos'), { recursive: true, encoding: 'utf8' })
        .filter(name => name.endsWith('.jpg'))
    : [];

export const storedPhoto = ({ id, photos }, index = 0) =>
  fs.readFileSync(phone.pathOf(`photos/${id}/${photos[index].id}.jpg`));

export async function openApp(screenPath: string) {
  await openPhone();
  await launchApp();
  await phone.openLink(`parkguide://app/${screenPath}`);
}

export const photosReady = () =>
  waitFor(() => expect(drafts().flatMap(draft => draft.originals)).toEqual([])).then(phone.settle);

export async function takePhoto(options = {}) {
  phone.willPick(await cameraPhoto(options));
  await tap('Photo waypoint');
  await screen.findByRole('button', { name: 'Enlarge the photo' });
  await photosReady();
}

export async function save() {
  await tap('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
  return waypoints()[0];
}
