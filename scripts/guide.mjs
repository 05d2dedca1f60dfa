// Runs the state-park-guide command from a checkout, installing and building first where needed.
import { join } from 'node:path';
import { ensureBrowserAppBuilt, ensureInstalled, ensureServerBuilt, root } from './support/prepare.mjs';

const args = process.argv.slice(2);
ensureInstalled();
await ensureServerBuilt();
if (args[0] === 'serve' && !args.some(arg => /^(--web|--help|-h)\b/.test(arg))) await ensureBrowserAppBuilt();

// npm runs scripts from the root, but the paths that were typed are relative to where they were typed.
process.env.GUIDE_DATA ||= join(root, 'data');
if (['start', 'guide'].includes(process.env.npm_lifecycle_event)) process.chdir(process.env.INIT_CWD ?? root);
await import('../dist/cli.mjs');
