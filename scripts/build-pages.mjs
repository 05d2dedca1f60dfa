// Writes mobile/src/generated: each page of mobile/pages as one string of HTML, and the phone app's content snapshot
// if it is missing. `--browser` leaves the snapshot out.
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { deflateRawSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { ensureSnapshot, root } from './support/prepare.mjs';

const pages = join(root, 'mobile/pages');
const generated = join(root, 'mobile/src/generated');

/** State shapes and every county line, deflated to keep the app small. */
function packedOutlines() {
  const { arcs, transform, objects } = createRequire(import.meta.url)('us-atlas/counties-10m.json');
  const topology = { type: 'Topology', arcs, transform, objects: { states: objects.states } };
  return deflateRawSync(JSON.stringify(topology)).toString('base64');
}

function pageHtml(name) {
  const { outputFiles } = buildSync({
    entryPoints: [join(pages, name, 'main.ts')],
    outdir: 'unused',
    write: false,
    bundle: true,
    minify: true,
    format: 'iife',
    target: ['safari15', 'chrome90'],
    loader: { '.png': 'empty' },
    define: name === 'terrain' ? { PACKED_OUTLINES: JSON.stringify(packedOutlines()) } : {},
  });
  const output = extension => outputFiles.find(file => file.path.endsWith(extension))?.text ?? '';
  return [
    `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${name}</title>`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${output('.css')}</style></head><body><script>${output('.js')}</script></body></html>`,
  ].join('');
}

/** Leaves an unchanged file alone, so that watchers and caches stay warm. */
function writeIfChanged(file, text) {
  if (existsSync(file) && readFileSync(file, 'utf8') === text) return;
  writeFileSync(`${file}.${process.pid}`, text);
  renameSync(`${file}.${process.pid}`, file);
}

mkdirSync(generated, { recursive: true });
for (const name of readdirSync(pages).filter(entry => existsSync(join(pages, entry, 'main.ts')))) {
  writeIfChanged(
    join(generated, `${name}Page.ts`),
    `export const ${name}Page: string = ${JSON.stringify(pageHtml(name))};\n`,
  );
}
if (!process.argv.includes('--browser')) await ensureSnapshot();
