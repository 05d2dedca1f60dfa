// `guide snapshot`: writes the content that a build of the app carries.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Command } from 'commander';
import { dataCommand, withContext } from '../../commands/support';
import type { Flags } from '../../config';
import { packageRoot } from '../../paths';
import { takeSnapshot } from './takeSnapshot';

const APP_SNAPSHOT = 'mobile/src/generated/snapshot.json';

export function addSnapshotCommand(program: Command) {
  dataCommand(program, 'snapshot', 'put the park list and small covers into the next build of the app')
    .option('--out <file>', `where to write it (default: ${APP_SNAPSHOT})`)
    .action(({ out = join(packageRoot, APP_SNAPSHOT), ...flags }: Flags & { out?: string }) =>
      withContext(flags, async context => {
        const snapshot = await takeSnapshot(context);
        const json = JSON.stringify(snapshot);
        await mkdir(dirname(out), { recursive: true });
        await writeFile(out, json);
        console.log(`${out}: ${snapshot.parks.length} parks, ${Math.ceil(json.length / 1000)} KB`);
      }),
    );
}
