// `guide pack`: draws one park's map pack again.
import { readFile } from 'node:fs/promises';
import type { Command } from 'commander';
import { dataCommand, printProgress, withContext } from '../../commands/support';
import type { Flags } from '../../config';
import { rebuildPack } from './builds';
import type { OnTiles } from './drawPack';

/** Reports about every tenth of the way. */
const printTiles: OnTiles = (done, total) => {
  if (done > 0 && (done % Math.ceil(total / 10) === 0 || done === total))
    printProgress(`Drew ${done} of ${total} tiles`);
};

async function readElevationFile(path: string) {
  const { readElevation } = await import('./elevation/readElevation');
  return readElevation(await readFile(path));
}

export function addPackCommand(program: Command) {
  dataCommand(program, 'pack <park>', "draw a park's map pack again and raise its version")
    .option('--elevation <file>', 'a GeoTIFF to use in place of the last one')
    .action((parkId: string, { elevation: path, ...flags }: Flags & { elevation?: string }) =>
      withContext(flags, async context => {
        const elevation = path ? await readElevationFile(path) : undefined;
        const { version, sizeBytes, minZoom, maxZoom } = await rebuildPack(context, parkId, { elevation }, printTiles);
        console.log(
          `${parkId}: version ${version}, zooms ${minZoom} to ${maxZoom}, ${(sizeBytes / 1e6).toFixed(2)} MB`,
        );
      }),
    );
}
