// Hands jobs to the hidden drawing page, one at a time, and outlives the system killing that page.
import { files } from '../../device/files';
import { t } from '../../i18n';
import { oneAtATime } from '../inTurn';
import { observable } from '../observable';
import { VisitorError } from '../prompts';
import type { EncodedPicture, FromStudio, StudioJob, ToStudio } from './studioProtocol';

const JOB_TIMEOUT_MS = 45_000;
/** On one bar of signal, a picture with no terrain beats a long wait. */
const TILE_TIMEOUT_MS = 4000;
/** A job that kills the page twice would only kill it again. */
const ATTEMPTS_MAX = 2;

/** The file is no picture that this device can decode. */
export class UnreadablePhotoError extends VisitorError {
  override name = 'UnreadablePhotoError';

  constructor(message: string = t('sharing.errors.unreadablePhoto')) {
    super(message);
  }
}

interface Running {
  id: number;
  job: StudioJob;
  attempts: number;
  settle(result: EncodedPicture[] | Error): void;
}

/** Zero until the first job, so that launch does not wait for a web view. Each rise asks the host for a new page. */
export const studioGeneration = observable(0);

const inTurn = oneAtATime();
let post: ((message: ToStudio) => void) | null = null;
let running: Running | null = null;
let lastId = 0;

function sendRunning() {
  if (!running || !post) return;
  if (++running.attempts > ATTEMPTS_MAX) running.settle(new VisitorError(t('sharing.errors.studio')));
  else post({ kind: 'job', id: running.id, job: running.job });
}

function replacePage() {
  post = null;
  studioGeneration.set(studioGeneration.get() + 1);
}

async function readForPage(path: string, url?: string): Promise<string> {
  if (url && !(await files.exists(path))) {
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), TILE_TIMEOUT_MS);
    await files.download(url, path, { signal: patience.signal }).finally(() => clearTimeout(timer));
  }
  return files.readBase64(path);
}

/** The host component's side. */
export const studioLink = {
  ready(send: (message: ToStudio) => void) {
    post = send;
    sendRunning();
  },
  async receive(message: FromStudio) {
    if (message.kind === 'needFile') {
      const base64 = await readForPage(message.path, message.url).catch(() => null);
      post?.({ kind: 'file', path: message.path, base64 });
    } else if (message.id === running?.id) {
      if (message.kind === 'done') running.settle(message.pictures);
      else running.settle(message.unreadable ? new UnreadablePhotoError() : new Error(message.message));
    }
  },
  failed(error: Error) {
    post = null;
    studioGeneration.set(0);
    running?.settle(error);
  },
};

export const runInStudio = (job: StudioJob): Promise<EncodedPicture[]> =>
  inTurn(
    () =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(() => {
          settle(new VisitorError(t('sharing.errors.studio')));
          replacePage();
        }, JOB_TIMEOUT_MS);
        function settle(result: EncodedPicture[] | Error) {
          clearTimeout(timer);
          running = null;
          if (result instanceof Error) reject(result);
          else resolve(result);
        }
        running = { id: ++lastId, job, attempts: 0, settle };
        if (studioGeneration.get() === 0) replacePage();
        else sendRunning();
      }),
  );
