// Starts a pack's build behind the short redraw that an earlier edit may have set off.
import { retry } from 'es-toolkit/function/retry';
import type { Context } from '../../../context';
import { codeOf } from '../../../errors';
import { startPackBuild, type BuildRequest } from '../../packs';

const PAUSE_MS = 500;
const RETRIES = 60;

export const startBuildInTurn = (context: Context, parkId: string, request: BuildRequest): Promise<void> =>
  retry(() => startPackBuild(context, parkId, request), {
    retries: RETRIES,
    delay: PAUSE_MS,
    shouldRetry: error => codeOf(error) === 'busy',
  });
