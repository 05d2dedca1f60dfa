// `guide pack`: draws one park's map pack again.
import { readFile } from 'node:fs/promises';
import { Option, type Command } from 'commander';
import { dataCommand, printProgress, withContext } from '../../commands/support';
import type { Flags } from '../../config';
import { badInput } from '../../errors';
import { rebuildPack } from './builds';
import type { OnTiles } from './drawPack';
import { HEIGHT_UNITS, type HeightUnit } from './elevation/heightUnits';

/** Reports about every tenth of the way. */
const printTiles: OnTiles = (done, total) => {
  if (done > 0 && (done % Math.ceil(total / 10) === 0 || done === total))
    printProgress(`Drew ${done} of ${total} tiles`);
};

async function readElevationFile(path: string, unit?: HeightUnit) {
  const { readElevation } = await import('./elevation/readElevation');
  return readElevation(await readFile(path), unit);
}

export function addPackCommand(program: Command) {
  dataCommand(program, 'pack <park>', "draw a park's map pack again and raise its version")
    .option('--elevation <file>', 'a GeoTIFF to use in place of the last one')
    .addOption(new Option('--unit <unit>', 'the unit of its heights, if the file names none').choices(HEIGHT_UNITS))
    .action((parkId: string, { elevation: path, unit, ...flags }: Flags & { elevation?: string; unit?: HeightUnit }) =>
      withContext(flags, async context => {
        if (unit && !path) throw badInput('--unit goes with --elevation');
        const elevation = path ? await readElevationFile(path, unit) : undefined;
        const { version, sizeBytes, minZoom, maxZoom } = await rebuildPack(context, parkId, { elevation }, printTiles);
        console.log(
          `${parkId}: version ${version}, zooms ${minZoom} to ${maxZoom}, ${(sizeBytes / 1e6).toFixed(2)} MB`,
        );
      }),
    );
}
