// Makes one platform's release bundle and compiles it to Hermes bytecode, as Gradle and Xcode do.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './prepare.mjs';

export const PLATFORMS = ['ios', 'android'];
export const mobile = join(root, 'mobile');

const LARGEST_BYTES = 8_000_000;
const HERMESC = { darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe' };

/** Runs a program in mobile/ and gives its output. If it fails, the error holds all that it printed. */
export function capture(command, args) {
  const { status, stdout, stderr, error } = spawnSync(command, args, {
    cwd: mobile,
    encoding: 'utf8',
    maxBuffer: 2 ** 28,
  });
  if (status !== 0) throw error ?? new Error(`${stdout}\n${stderr}`.trim());
  return stdout;
}

export const runPackageScript = (file, ...args) =>
  capture(process.execPath, [join(root, 'node_modules', file), ...args]);

export function bundleFor(platform) {
  const folder = join(mobile, 'build', platform);
  const [script, map, bytecode] = ['main.jsbundle', 'main.jsbundle.map', 'main.hbc'].map(name => join(folder, name));
  mkdirSync(folder, { recursive: true });
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': script,
    'sourcemap-output': map,
    'assets-dest': folder,
  };
  runPackageScript(
    'react-native/cli.js',
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, `${value}`]),
  );
  const hermesc = join(root, 'node_modules/hermes-compiler/hermesc', HERMESC[process.platform]);
  capture(hermesc, ['-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, script]);

  const { size } = statSync(bytecode);
  const summary = `${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode in mobile/build/${platform}`;
  if (size > LARGEST_BYTES) throw new Error(`${summary}, which is over the limit of ${LARGEST_BYTES / 1e6} MB`);
  console.log(summary);
  const { sources, sourcesContent } = JSON.parse(readFileSync(map, 'utf8'));
  return sources.map((file, index) => ({ file: file.replaceAll('\\', '/'), text: sourcesContent[index] ?? '' }));
}
