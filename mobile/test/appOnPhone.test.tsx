// What the phone asks of the app as a whole: launching, being killed, the back button and background refresh.
import { fireEvent, screen } from '@testing-library/react-native';
import sharp from 'sharp';
import { Platform } from 'react-native';
import { launchApp, launchWithNoScreen } from './launchApp';
import { phone } from './phone';
import { useServer } from './server';

const server = useServer();
const synced = () => phone.state.requests.some(request => request.startsWith('GET /sync'));

beforeEach(() => phone.reset());

test('a link opens its park, and the app returns there after being killed and moved, with no signal', async () => {
  const [park] = (await server.call('GET', '/sync')).body.parks;
  const name = new RegExp(park.name.en);
  await launchApp();
  await phone.openLink(`parkguide://park/${park.id}`);
  expect(await screen.findByRole('heading', { name })).toBeTruthy();

  await phone.goOffline();
  await phone.update();
  await launchApp();
  expect(await screen.findByRole('heading', { name })).toBeTruthy();

  if (Platform.OS === 'android') await phone.pressBack();
  else fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  await phone.settle();
  expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  expect(phone.state.foreground).toBe(true);
});

test('a background refresh with no screen syncs only once six hours have passed', async () => {
  await launchApp();
  await phone.kill();
  phone.state.requests = [];
  await launchWithNoScreen();
  await phone.backgroundRefresh();
  expect(synced()).toBe(false);

  phone.sleep(6 * 3_600_000);
  expect(await phone.backgroundRefresh()).toBe(true);
  expect(synced()).toBe(true);
});

test('the picture page runs behind the bridge, and turns a sideways photo upright', async () => {
  await launchApp();
  const sideways = sharp({ create: { width: 400, height: 300, channels: 3, background: 'green' } });
  const { files } = require('../src/device/files');
  await files.writeBytes('tmp/in.jpg', await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer());
  await require('../src/services/studio/cleanPhoto').cleanPhoto('tmp/in.jpg', {
    photoPath: 'out.jpg',
    thumbPath: 'thumb.jpg',
  });
  const { width, height, exif } = await sharp(phone.pathOf('out.jpg')).metadata();
  expect([width, height, exif]).toEqual([300, 400, undefined]);
});
