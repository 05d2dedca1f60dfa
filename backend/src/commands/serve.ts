// `serve`: runs the server until it is told to stop.
import { once } from 'node:events';
import type { Command } from 'commander';
import type { Flags } from '../config';
import type { Context } from '../context';
import { badInput, codeOf } from '../errors';
import type { Api } from '../http';
import { loadIfEmpty } from './firstLoad';
import { dataCommand, printProgress, withContext } from './support';

/** How long requests under way may take to finish once the server is told to stop. */
const GRACE_MS = 10_000;
/** Node's 511 overflows when a crowd connects at once, and a dropped connection waits a second to try again. */
const WAITING_CONNECTIONS_MAX = 4096;

async function listen(app: Api, { config: { host, port } }: Context) {
  try {
    return await app.listen({
      host,
      port,
      backlog: WAITING_CONNECTIONS_MAX,
      listenTextResolver: address => `listening at ${address}`,
    });
  } catch (error) {
    throw codeOf(error) === 'EADDRINUSE' ? badInput(`Port ${port} is in use. Choose another with --port`) : error;
  }
}

async function serve(context: Context, flags: Flags) {
  if (!(await loadIfEmpty(context, printProgress)) && flags.content) {
    const cure = `Choose another --data folder, or add it with \`guide load ${flags.content}\``;
    printProgress(`${flags.content} was not loaded, because there is content already. ${cure}.`);
  }
  // The HTTP libraries take longer to load than most other commands take to run.
  const [{ buildApp }, { createSetupPath }, { startUpkeep }] = await Promise.all([
    import('../app'),
    import('../console'),
    import('../upkeep'),
  ]);
  const app = await buildApp(context);
  const stopSignal = Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  const address = await listen(app, context);
  const stopUpkeep = startUpkeep(context);
  const setupPath = await createSetupPath(context);
  console.log(`The guide is at ${address} and the staff console at ${address}/console`);
  if (setupPath) console.log(`Set up the first editor, once, at ${context.config.publicUrl ?? address}${setupPath}`);

  await stopSignal;
  context.log.info('stopping');
  // A connection that finishes its request now would otherwise stay open for the next one.
  setInterval(() => app.server.closeIdleConnections(), 50).unref();
  setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  await Promise.all([app.close(), stopUpkeep()]);
}

export function addServeCommand(program: Command) {
  dataCommand(program, 'serve', 'serve the app, the console and the API')
    .option('--port <number>', 'the port, or 0 for any free one (default: 4700)')
    .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
    .option('--content <dir>', 'the content folder for an empty database (default: the starter content)')
    .option('--web <dir>', 'the browser build (default: the packaged one)')
    .action(async (flags: Flags) => {
      await withContext(flags, context => serve(context, flags));
      // A pack build or feed request may still hold the event loop. Neither leaves anything half saved.
      process.exit(0);
    });
}
