// Installs and builds what a checkout lacks. It imports no package until the packages are there.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, dirname, join } from 'node:path';

export const root = join(import.meta.dirname, '../..');
const dist = join(root, 'dist');

/** Runs a program, and ends this process if it fails. Its output goes to standard error, as progress. */
export function runOrExit(command, args, options = {}) {
  const shell = process.platform === 'win32' && command === 'npm';
  const { status, error } = spawnSync(command, args, { cwd: root, stdio: ['ignore', 2, 2], shell, ...options });
  if (error) console.error(`Could not run ${command}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

export function ensureInstalled() {
  if (process.env.npm_lifecycle_event === 'prepare') return;
  // npm writes this file last, so an interrupted install runs again.
  const installed = statSync(join(root, 'node_modules/.package-lock.json'), { throwIfNoEntry: false });
  // npm writes the two lock files a moment apart.
  if (installed && statSync(join(root, 'package-lock.json')).mtimeMs < installed.mtimeMs + 5000) return;
  console.error('Installing packages. The first time takes a few minutes.');
  runOrExit('npm', [installed ? 'install' : 'ci', '--include=dev', '--no-audit', '--no-fund']);
}

const filesIn = path =>
  statSync(path, { throwIfNoEntry: false })?.isDirectory()
    ? readdirSync(path).flatMap(name => (name === 'generated' ? [] : filesIn(join(path, name))))
    : [path].filter(file => existsSync(file) && !/\.test\.tsx?$/.test(file));

/** Builds only if a source has changed since the last build that finished. */
async function buildIfChanged(name, output, sources, build) {
  const hash = createHash('sha1');
  for (const file of [...sources, 'core/src', 'package-lock.json'].flatMap(source => filesIn(join(root, source)))) {
    const { size, mtimeMs } = statSync(file);
    hash.update(`${file} ${size} ${mtimeMs}\n`);
  }
  const fingerprint = hash.digest('hex');
  const record = join(root, 'node_modules/.cache/guide', name);
  if (existsSync(output) && existsSync(record) && readFileSync(record, 'utf8') === fingerprint) return;
  console.error(`Building the ${name}`);
  rmSync(record, { force: true });
  await build();
  mkdirSync(dirname(record), { recursive: true });
  writeFileSync(record, fingerprint);
}

/** Bundles Node programs with core. The root package's dependencies stay packages of their own. */
async function bundle(entryPoints, outdir) {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const { outputFiles } = await build({
    entryPoints,
    entryNames: '[name]',
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    // Bundled CommonJS packages call require.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  // Each file appears whole, so commands that start together can each build while another runs.
  for (const { path, text } of outputFiles) {
    const isCommand = basename(path) === 'cli.mjs';
    writeFileSync(`${path}.${process.pid}`, isCommand ? `#!/usr/bin/env node\n${text}` : text, {
      mode: isCommand ? 0o755 : 0o644,
    });
    renameSync(`${path}.${process.pid}`, path);
  }
  const built = new Set(outputFiles.map(({ path }) => basename(path)));
  for (const name of readdirSync(outdir)) {
    if (name.endsWith('.mjs') && !built.has(name)) rmSync(join(outdir, name), { force: true });
  }
}

export function bundleServer(outdir) {
  const workers = filesIn(join(root, 'backend/src')).filter(file => file.endsWith('.worker.ts'));
  return bundle([join(root, 'backend/src/cli.ts'), ...workers], outdir);
}

/** Returns the built program's path. */
export async function ensureTryBuilt() {
  const program = join(root, 'node_modules/.cache/guide/try/main.mjs');
  await buildIfChanged('try command', program, ['backend/src', 'scripts/support', 'scripts/try'], () =>
    bundle([join(root, 'scripts/try/main.ts')], dirname(program)),
  );
  return program;
}

export const ensureServerBuilt = () =>
  buildIfChanged('server', join(dist, 'cli.mjs'), ['backend/src', 'scripts/support'], () => bundleServer(dist));

/**
 * Gives the phone app the starter content's snapshot, unless `guide snapshot` has written one. It is loaded into a folder of
 * its own, so that a build never touches the data folder or a database that the environment names.
 */
export async function ensureSnapshot() {
  if (existsSync(join(root, 'mobile/src/generated/snapshot.json'))) return;
  await ensureServerBuilt();
  console.error("Making the app's bundled content");
  const data = mkdtempSync(join(tmpdir(), 'guide-snapshot-'));
  process.on('exit', () => rmSync(data, { recursive: true, force: true }));
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(DATABASE|S3)_/.test(name)));
  for (const args of [['load', 'content'], ['snapshot']]) {
    runOrExit(process.execPath, ['dist/cli.mjs', ...args, '--data', data], { env });
  }
}

export async function ensureBrowserAppBuilt() {
  const sources = ['mobile/src', 'mobile/pages', 'mobile/web', 'mobile/vite.config.mjs', 'scripts'];
  await buildIfChanged('browser app', join(dist, 'web/index.html'), sources, () =>
    runOrExit(process.execPath, ['scripts/build-web.mjs', join(dist, 'web')]),
  );
}
