// Finds the package's own files, whether it runs from source or from the bundle in dist/.
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Worker } from 'node:worker_threads';

const here = dirname(fileURLToPath(import.meta.url));
const bundled = basename(here) === 'dist';

export const packageRoot = join(here, bundled ? '..' : '../..');

/** A file in an assets/ folder, by its path under backend/src. Those folders ship in the package. */
export const assetPath = (path: string) => join(packageRoot, 'backend/src', path);

/** Starts a *.worker.ts file, given by its path under backend/src. The build bundles each one beside the command. */
export function startWorker(path: string, workerData?: unknown): Worker {
  if (bundled) return new Worker(join(here, basename(path).replace(/\.ts$/, '.mjs')), { workerData });
  const source = JSON.stringify(join(here, path));
  const loader = `const load = require('node:module').createRequire(${source}); load('tsx/cjs'); load(${source})`;
  return new Worker(loader, { eval: true, workerData });
}
