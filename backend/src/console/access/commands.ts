// `editor add`, `editor list` and `editor remove`.
import type { Command } from 'commander';
import { text } from 'node:stream/consumers';
import * as v from 'valibot';
import { dataCommand, printProgress, withContext } from '../../commands/support';
import type { Flags } from '../../config';
import type { Context } from '../../context';
import { badInput } from '../../errors';
import { createLink, emailKey, listEditors, passwordFault, removeEditor, saveEditor } from './editors';

async function addEditor(context: Context, email: string, passwordFromInput: boolean) {
  if (!v.is(v.pipe(v.string(), v.rfcEmail()), email)) throw badInput(`"${email}" is not an email address`);
  if (!passwordFromInput) {
    printProgress(`Send this link to ${email}. It sets their password, works once, and lasts three days.`);
    const { publicUrl, port } = context.config;
    return console.log((publicUrl ?? `http://127.0.0.1:${port}`) + (await createLink(context, email)));
  }
  const password = (await text(process.stdin)).replace(/\r?\n$/, '');
  const fault = passwordFault(password);
  if (fault) throw badInput(`The password ${fault}`);
  const known = (await listEditors(context.db)).find(editor => editor.email === email);
  await saveEditor(context, known ?? { email, name: email.split('@')[0] }, password);
  printProgress(`${email} can now sign in at /console`);
}

export function addEditorCommands(program: Command) {
  const editor = program.command('editor').description('manage who may use the console');

  dataCommand(editor, 'add <email>', 'add an editor or reset their password, by printing a one-time link')
    .option('--password-stdin', 'read the password from standard input instead')
    .action((email: string, flags: Flags & { passwordStdin?: boolean }) =>
      withContext(flags, context => addEditor(context, emailKey(email), !!flags.passwordStdin)),
    );

  dataCommand(editor, 'list', 'list the editors').action((flags: Flags) =>
    withContext(flags, async ({ db }) => {
      for (const { email, name } of await listEditors(db)) console.log(`${email}\t${name}`);
    }),
  );

  dataCommand(editor, 'remove <email>', 'remove an editor and sign them out').action((email: string, flags: Flags) =>
    withContext(flags, async context => {
      if (!(await removeEditor(context, emailKey(email)))) throw badInput(`There is no editor ${email}`);
    }),
  );
}
