// A photo is never lost to a killed app or a full disk.
import fs from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { cameraPhoto, metadataIn } from '../../../../e2e/support/jpegs';
import { launchApp } from '../../../test/launchApp';
import { folder } from '../../../test/native/storage';
import { phone } from '../../../test/phone';
import { tap } from '../../../test/taps';
import { saveOuting } from '../sharing/test/outing';
import {
  drafts,
  openApp,
  photosReady,
  save,
  step,
  storedFiles,
  storedPhoto,
  takePhoto,
  type,
  waypoints,
} from './test/steps';

jest.setTimeout(120_000);
beforeEach(() => phone.reset());
afterEach(() => jest.restoreAllMocks());

/** The shutter is pressed, and the system kills the app before the camera hands the photo over. */
async function dieBehindCamera(button: string) {
  jest.spyOn(NativeModules.ImagePicker, 'launchCamera').mockImplementationOnce(() => {});
  await tap(button);
  const file = `${folder('Caches')}/rn_image_picker_lib_temp_1.jpg`;
  fs.writeFileSync(file, (await cameraPhoto()).bytes);
  fs.utimesSync(file, new Date(), new Date(Date.now() + 1000));
  await phone.kill();
  phone.sleep(600_000);
  await launchApp();
  await photosReady();
}

/** Kills the app at the moment that a draft first looks like this, before that reaches the disk. */
const killWhen = (reached: (draft) => boolean) =>
  new Promise(resolve => {
    const stop = require('./drafts').waypointDrafts.subscribe(all => {
      if (!all.some(reached)) return;
      stop();
      resolve(phone.kill());
    });
  });

const ANDROID = Platform.OS === 'android';

test('killed behind the camera, Android recovers the photo at the place where it was taken', async () => {
  await openApp('Map');
  await phone.moveTo(step(5));
  await dieBehindCamera('Photo waypoint');
  await phone.moveTo(step(400));
  // The camera is part of the app on iOS, so there the photo was never taken.
  expect(drafts()).toMatchObject(ANDROID ? [{ waypoint: { ...step(5), photos: [{}] } }] : []);
  expect(screen.queryAllByText('A photo waypoint is not saved yet')).toHaveLength(ANDROID ? 1 : 0);
});

test('so is a further photo for a saved waypoint, which keeps its place', async () => {
  await openApp('Map');
  const [before] = (await saveOuting()).waypoints;
  await phone.moveTo(step(400));
  await phone.openLink(`parkguide://app/EditWaypoint?waypointId=${before.id}`);
  await dieBehindCamera('Take photo');
  await waitFor(() => expect(drafts()).toEqual([]));
  expect(waypoints()).toMatchObject([{ lat: before.lat, photos: ANDROID ? [{}, {}] : [{}] }]);
});

test.each([
  ['just after the photo is copied in', draft => draft.originals.length > 0],
  ['as it is placed', draft => draft.waypoint.lat !== null],
  ['as its clean copy is made', draft => draft.waypoint.photos.length > 0],
])('killed %s, the draft comes back whole', async (_when, reached) => {
  await openApp('Map');
  await phone.moveTo(step(5));
  phone.willPick(await cameraPhoto({ place: step(5) }));
  await Promise.all([killWhen(reached), tap('Photo waypoint')]);
  await launchApp();
  await photosReady();
  expect(drafts()).toMatchObject([{ waypoint: { ...step(5), photos: [{}] } }]);
  expect(storedFiles()).toHaveLength(2);
});

test('a draft and its typing survive an update that moves the files', async () => {
  await openApp('Map');
  await takePhoto();
  type('Note', 'Under the second hemlock');
  await phone.settle();
  await phone.update();
  await launchApp();
  expect(await screen.findByDisplayValue('Under the second hemlock')).toBeTruthy();
  await tap('Save and share');
  await waitFor(() => expect(phone.state.shares).toHaveLength(1));
  expect(phone.state.shares[0].files[0].bytes).toEqual(storedPhoto(waypoints()[0]));
});

test.each([
  [
    'before its second photo is placed',
    draft => draft.othersWaiting === 1 && draft.waypoint.lat !== null,
    1,
    /before 2 photos were/,
  ],
  ['after', draft => draft.othersWaiting === 1 && draft.waypoint.photos.length > 0, 2, /before 1 photo was/],
])(
  'an import killed %s saves only whole waypoints, and says how many are missing',
  async (_when, reached, saved, message) => {
    await openApp('MyTrips?section=waypoints');
    phone.willPick(
      ...(await Promise.all([1, 2, 3].map(n => cameraPhoto({ place: step(n), takenMs: 1.7e12 - n * 1000 })))),
    );
    await Promise.all([killWhen(reached), tap('From library')]);
    await launchApp();
    expect(await screen.findByText(message)).toBeTruthy();
    await waitFor(() => expect(drafts()).toEqual([]));
    await phone.settle();
    expect(waypoints().map(({ lat }) => lat.toFixed(4))).toEqual(['40.0001', '40.0002'].slice(0, saved));
    expect(storedFiles()).toHaveLength(2 * saved);
  },
);

test('on a full disk the new photo waits for room, at each step, and earlier ones are untouched', async () => {
  await openApp('Map');
  const [earlier] = (await saveOuting()).waypoints;
  const earlierBytes = storedPhoto(earlier);
  await phone.moveTo(step(5));
  const photo = await cameraPhoto({ place: step(5) });
  phone.willPick(photo);
  phone.fillDisk(100);
  await tap('Photo waypoint');
  await screen.findByText('This photo is not saved yet');

  phone.fillDisk(photo.bytes.length + 100);
  await tap('Retry');
  await screen.findByText('New waypoint');
  await screen.findByText(/^The phone is out of space/);
  await tap('Save');
  await screen.findByRole('button', { name: 'Save', disabled: false });
  expect(waypoints()).toHaveLength(1);

  phone.freeDisk();
  await save();
  const added = waypoints().find(({ id }) => id !== earlier.id);
  expect(added).toMatchObject(step(5));
  expect(metadataIn(storedPhoto(added))).toEqual([]);
  expect(storedPhoto(earlier)).toEqual(earlierBytes);
  expect(storedFiles()).toHaveLength(4);
});
