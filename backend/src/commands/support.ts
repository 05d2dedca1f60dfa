// What every command shares: the --data flag, an open context, and progress lines.
import type { Command } from 'commander';
import { readConfig, type Flags } from '../config';
import { closeContext, openContext, type Context } from '../context';

export type OnProgress = (message: string) => void;

/** Progress goes to standard error, which leaves standard output for results. */
export const printProgress: OnProgress = message => console.error(message);

/** Adds a subcommand, such as `load <dir>`, that takes --data. */
export const dataCommand = (parent: Command, usage: string, description: string) =>
  parent.command(usage).description(description).option('--data <dir>', 'the data folder (default: ./data)');

export async function withContext<Result>(flags: Flags, work: (context: Context) => Promise<Result>) {
  const context = await openContext(readConfig(flags));
  try {
    return await work(context);
  } finally {
    await closeContext(context);
  }
}
