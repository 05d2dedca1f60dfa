// Fills an empty database from the content folder before the server first answers.
import { retry } from 'es-toolkit/function/retry';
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
  const load = async () => (await isEmpty()) && loadContentFolder(context, config.contentDir, onProgress);
  await retry(() => withLease(db, 'first load', load), {
    delay: 500,
    shouldRetry(error, tries) {
      const busy = codeOf(error) === 'busy';
      if (busy && tries === 0) onProgress('Waiting for another instance to load the content');
      return busy;
    },
  });
  return true;
}
