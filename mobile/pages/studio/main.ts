// The hidden page that draws every picture the app keeps or shares.
import type { EncodedPicture, FromStudio, StudioJob, ToStudio } from '../../src/services/studio/studioProtocol';
import { connectToApp } from '../bridge';
import { drawPoster } from './poster';
import { drawMap } from './posterMap';
import { resizePhoto } from './resize';
import { imageSource, UnreadableImage } from './storedImages';
import { paintJpeg } from './surface';

const images = imageSource((path, url) => send({ kind: 'needFile', path, url }));

async function perform(job: StudioJob): Promise<EncodedPicture[]> {
  if (job.kind === 'resize') return resizePhoto(await images.load(job.path), job.longSides);
  if (job.kind === 'poster') return [await drawPoster(job.poster, job.shape, images.load)];
  const { map, width, height } = job;
  return [await paintJpeg(width, height, pen => drawMap(pen, { x: 0, y: 0, width, height }, map, images.load))];
}

const send = connectToApp<ToStudio, FromStudio>(message => {
  if (message.kind === 'file') return images.arrived(message.path, message.base64);
  const { id, job } = message;
  perform(job).then(
    pictures => send({ kind: 'done', id, pictures }),
    error => send({ kind: 'failed', id, unreadable: error instanceof UnreadableImage, message: String(error) }),
  );
});
