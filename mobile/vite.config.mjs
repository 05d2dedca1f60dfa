// The browser build: the phone app on react-native-web, with each x.web.ts in place of its x.ts.
import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { build as bundle } from 'esbuild';
import { defineConfig, transformWithOxc } from 'vite';

const here = path => fileURLToPath(new URL(path, import.meta.url));

/** These libraries publish JSX in .js files. */
const jsxInLibraries = {
  name: 'jsx-in-libraries',
  enforce: 'pre',
  transform: {
    filter: { id: /node_modules\/react-native-(calendars|modal|animatable|swipe-gestures)\/.*\.js$/ },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

/** Adds the service worker, with the list of files that it keeps for offline use. */
const serviceWorker = {
  name: 'service-worker',
  enforce: 'post',
  async generateBundle(_options, output) {
    // SQLite's package refers to two workers that this app never starts.
    const built = Object.keys(output).filter(name => !/\.html$|\.map$|sqlite3-(worker1|opfs)/.test(name));
    const urls = ['', ...built, ...readdirSync(here('web/public'))].map(name => `/${name}`).sort();
    const id = createHash('sha256').update(urls.join()).digest('hex').slice(0, 12);
    const { outputFiles } = await bundle({
      entryPoints: [here('web/serviceWorker.ts')],
      define: { BUILD: JSON.stringify({ id, urls }) },
      bundle: true,
      minify: true,
      write: false,
    });
    this.emitFile({ type: 'asset', fileName: 'service-worker.js', source: outputFiles[0].text });
  },
};

export default defineConfig({
  root: here('web'),
  logLevel: 'warn',
  plugins: [jsxInLibraries, react(), serviceWorker],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'],
  },
  worker: { format: 'es' },
  build: {
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    // An import from a folder's index then loads only the file that it names.
    rolldownOptions: {
      treeshake: {
        moduleSideEffects: [{ test: /\/(core\/src|mobile\/src\/components)\/(.*\/)?index\.ts$/, sideEffects: false }],
      },
      checks: { pluginTimings: false },
    },
  },
});
