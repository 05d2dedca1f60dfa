// The state-park-guide command.
import { resolve } from 'node:path';
import { Command } from 'commander';
import { addServeCommand } from './commands/serve';
import { dataCommand, printProgress, withContext } from './commands/support';
import type { Flags } from './config';
import { addEditorCommands } from './console/access/commands';
import { codeOf, messageOf } from './errors';
import { loadContentFolder } from './modules/loading';
import { addPackCommand } from './modules/packs';
import { addRecoveryCommands } from './modules/recovery';
import { addSnapshotCommand } from './modules/snapshot';

const program = new Command('state-park-guide').description("A state's park guide: server, console and tools");

addServeCommand(program);
dataCommand(program, 'load <dir>', 'add or update content from a content folder').action(
  async (dir: string, flags: Flags) => {
    await withContext(flags, context => loadContentFolder(context, resolve(dir), printProgress));
  },
);
addPackCommand(program);
addEditorCommands(program);
addSnapshotCommand(program);
addRecoveryCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === 'debug' ? error : `Error: ${messageOf(error) || codeOf(error)}`);
  process.exit(1);
}
