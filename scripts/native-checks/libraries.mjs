// The native libraries: their patches are applied, both platforms link them, and their glue code generates.
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PLATFORMS, mobile, runPackageScript } from '../support/phoneBundle.mjs';
import { root } from '../support/prepare.mjs';
import { filesUnder, read } from './reading.mjs';

const packageFolder = name => [mobile, root].map(base => join(base, 'node_modules', name)).find(existsSync);
const libraries = () =>
  Object.keys(JSON.parse(read('package.json')).dependencies).filter(name => name !== 'react-native');

/** The text that each hunk of a patch leaves behind, by file. */
function patchedText(patch) {
  return patch
    .split(/^diff --git .*\n/m)
    .slice(1)
    .flatMap(section => {
      const [header, ...hunks] = section.split(/^@@.*\n/m);
      const file = /^\+\+\+ b\/(.*)$/m.exec(header)[1];
      return hunks.map(hunk => ({
        file,
        text: hunk
          .replace(/^[-\\].*\n/gm, '')
          .replace(/^[+ ]/gm, '')
          .trimEnd(),
      }));
    });
}

export function checkPatches() {
  const withoutReturns = text => text.replaceAll('\r', '');
  return filesUnder('../patches', /\.patch$/).flatMap(patch =>
    patchedText(withoutReturns(read(patch)))
      .filter(({ file, text }) => !withoutReturns(read(join(root, file))).includes(text))
      .map(({ file }) => `${file} lacks its patch. Run npx patch-package.`),
  );
}

export function checkAutolinking() {
  const { dependencies, project } = JSON.parse(runPackageScript('react-native/cli.js', 'config'));
  const native = libraries().filter(name => readdirSync(packageFolder(name)).some(file => file.endsWith('.podspec')));
  const faults = PLATFORMS.flatMap(platform => [
    ...(project[platform] ? [] : [`The ${platform} project was not found.`]),
    ...native
      .filter(name => !dependencies[name]?.platforms[platform])
      .map(name => `${name} is not linked on ${platform}.`),
  ]);
  for (const { name, platforms } of Object.values(dependencies)) {
    const gradle = platforms.android && read(join(platforms.android.sourceDir, 'build.gradle'));
    if (/^\s*jcenter\(\)/m.test(gradle)) faults.push(`${name} uses jcenter(), which Gradle 9 removed.`);
  }
  return faults;
}

export function checkCodegen() {
  const specs = libraries().flatMap(
    name => JSON.parse(read(join(packageFolder(name), 'package.json'))).codegenConfig ?? [],
  );
  const output = mkdtempSync(join(tmpdir(), 'guide-codegen-'));
  try {
    return PLATFORMS.flatMap(platform => {
      const folder = join(output, platform);
      runPackageScript(
        'react-native/scripts/generate-codegen-artifacts.js',
        '-p',
        mobile,
        '-t',
        platform,
        '-o',
        folder,
      );
      const written = filesUnder(folder, /\.h$/).join();
      return specs
        .filter(({ name, includesGeneratedCode }) => !includesGeneratedCode && !written.includes(name))
        .map(({ name }) => `Codegen wrote nothing for ${name} on ${platform}.`);
    });
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}
