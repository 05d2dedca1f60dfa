// Type-checks the source of every workspace, and the scripts.
import { ensureInstalled, runOrExit } from './support/prepare.mjs';

ensureInstalled();
runOrExit(process.execPath, ['scripts/build-pages.mjs']);
for (const project of ['core', 'backend', 'mobile', '.']) {
  runOrExit(process.execPath, ['node_modules/typescript/bin/tsc', '-p', project]);
}
