// Fills an empty database from the content folder before the server first answers.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { readSetting, withLease, writeSetting } from '../db';
import { codeOf } from '../errors';
import { latestStamp } from '../modules/content';
import type { OnProgress } from './support';

/** Holds the folder's path while it loads. Packs are built after the records commit, so a load can be cut short. */
const UNFINISHED = 'unfinished-load';

const needsLoad = async ({ db, config }: Context) =>
  (await latestStamp(db)) === 0 || (await readSetting(db, UNFINISHED)) === config.contentDir;

async function load(context: Context, onProgress: OnProgress) {
  if (!(await needsLoad(context))) return;
  const { loadContentFolder } = await import('../modules/loading');
  onProgress(`Loading ${context.config.contentDir}`);
  await writeSetting(context.db, UNFINISHED, context.config.contentDir);
  await loadContentFolder(context, context.config.contentDir, onProgress);
  await writeSetting(context.db, UNFINISHED, '');
}

/** Returns false if there was content already. Of instances that start together, one loads and the rest wait. */
export async function loadIfEmpty(context: Context, onProgress: OnProgress): Promise<boolean> {
  if (!(await needsLoad(context))) return false;
  for (let tries = 0; ; tries++) {
    try {
      await withLease(context.db, 'first load', () => load(context, onProgress));
      return true;
    } catch (error) {
      if (codeOf(error) !== 'busy') throw error;
      if (tries === 0) onProgress('Waiting for another instance to load the content');
      await sleep(500);
    }
  }
}
