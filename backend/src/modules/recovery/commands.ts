// `backup` and `restore`.
import { resolve } from 'node:path';
import type { Command } from 'commander';
import { dataCommand, withContext } from '../../commands/support';
import type { Flags } from '../../config';
import { badInput } from '../../errors';
import { holdsData, restoreBackup } from './restoreBackup';
import { takeBackup } from './takeBackup';

export function addRecoveryCommands(program: Command) {
  dataCommand(program, 'backup <dir>', 'copy all data and files into a new folder, even while serving').action(
    (dir: string, flags: Flags) =>
      withContext(flags, async context => {
        // A mistyped --data must not pass for a good backup.
        if (!(await holdsData(context.db)))
          throw badInput('There is nothing to back up. Check --data and DATABASE_URL');
        const { files } = await takeBackup(context, resolve(dir));
        console.log(`Backed up the database and ${Object.keys(files).length} files to ${dir}`);
      }),
  );

  dataCommand(program, 'restore <dir>', 'put a backup into the data folder, or into PostgreSQL and S3')
    .option('--replace', 'discard the data that is there now')
    .action((dir: string, flags: Flags & { replace?: boolean }) =>
      withContext(flags, async context => {
        const { takenAt } = await restoreBackup(context, resolve(dir), flags);
        console.log(`Restored the backup taken at ${takenAt}`);
      }),
    );
}
