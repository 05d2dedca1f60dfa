// Builds the browser app: node scripts/build-web.mjs [folder], by default into dist/web.
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const root = fileURLToPath(new URL('..', import.meta.url));

execFileSync(process.execPath, [path.join(root, 'scripts/build-pages.mjs'), '--browser'], { stdio: 'inherit' });
await build({
  configFile: path.join(root, 'mobile/vite.config.mjs'),
  configLoader: 'native',
  build: { outDir: path.resolve(process.argv[2] ?? path.join(root, 'dist/web')) },
});
