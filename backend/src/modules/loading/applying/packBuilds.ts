// Starts a pack's build behind the short redraw that an earlier edit may have set off.
import { setTimeout as wait } from 'node:timers/promises';
import type { Context } from '../../../context';
import { codeOf } from '../../../errors';
import { startPackBuild, type BuildRequest } from '../../packs';

const PAUSE_MS = 500;
const TRIES = 60;

export async function startBuildInTurn(context: Context, parkId: string, request: BuildRequest): Promise<void> {
  for (let tries = 1; ; tries++) {
    try {
      return await startPackBuild(context, parkId, request);
    } catch (error) {
      if (codeOf(error) !== 'busy' || tries === TRIES) throw error;
      await wait(PAUSE_MS);
    }
  }
}
