// Installs what is missing, then runs every check. Name some steps to run only those: npm test -- lint jest
import { ensureInstalled, runOrExit } from './support/prepare.mjs';

const run = (command, ...args) => runOrExit(command, args, { stdio: 'inherit' });
const node = (...args) => run(process.execPath, ...args);

const STEPS = {
  types: () => node('scripts/types.mjs'),
  lint() {
    run('npm', 'run', '-s', 'lint');
    node('node_modules/prettier/bin/prettier.cjs', '--check', '--log-level', 'warn', '.');
  },
  jest: () => node('node_modules/jest/bin/jest.js'),
  async browser() {
    (await import('./support/chromium.mjs')).ensureChromium();
    node('node_modules/@playwright/test/cli.js', 'test', '--config', 'e2e');
  },
};

const asked = process.argv.slice(2);
if (!asked.every(name => Object.hasOwn(STEPS, name))) {
  console.error(`The steps are: ${Object.keys(STEPS).join(', ')}.`);
  process.exit(1);
}
ensureInstalled();
for (const name of asked.length > 0 ? asked : Object.keys(STEPS)) {
  console.log(`\n== ${name}`);
  await STEPS[name]();
}
