// Fills an empty database from the content folder before the server first answers.
import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from '../context';
import { withLease } from '../db';
import { codeOf } from '../errors';
import { latestStamp } from '../modules/content';
import { loadContentFolder } from '../modules/loading';
import type { OnProgress } from './support';

/** Returns false if there was content already. Of instances that start together, one loads and the rest wait. */
export async function loadIfEmpty(context: Context, onProgress: OnProgress): Promise<boolean> {
  const { db, config } = context;
  const isEmpty = async () => (await latestStamp(db)) === 0;
  if (!(await isEmpty())) return false;
  for (let tries = 0; ; tries++) {
    try {
      await withLease(
        db,
        'first load',
        async () => (await isEmpty()) && loadContentFolder(context, config.contentDir, onProgress),
      );
      return true;
    } catch (error) {
      if (codeOf(error) !== 'busy') throw error;
      if (tries === 0) onProgress('Waiting for another instance to load the content');
      await sleep(500);
    }
  }
}
