// Reads the files that a content folder names.
import { readFile, stat } from 'node:fs/promises';
import { isAbsolute, relative, resolve } from 'node:path';
import { InputFault } from '../faults';
import { tooLargeAdvice } from '../limits';

export const sizeOnDisk = (path: string): Promise<number | null> =>
  stat(path).then(
    entry => (entry.isFile() ? entry.size : null),
    () => null,
  );

export async function checkOnDisk(path: string, limitBytes: number): Promise<void> {
  const size = await sizeOnDisk(path);
  if (size === null) throw new InputFault('is missing. Check the spelling and capitals of its name.');
  if (size > limitBytes) throw new InputFault(tooLargeAdvice(limitBytes));
}

export async function bytesOnDisk(path: string, limitBytes: number): Promise<Buffer> {
  await checkOnDisk(path, limitBytes);
  return readFile(path);
}

/** What a folder names gets published, so a path may not lead out of the folder. */
export function pathInside(root: string, ...steps: string[]): string {
  const path = resolve(root, ...steps.map(step => step.replaceAll('\\', '/')));
  const fromRoot = relative(root, path);
  if (/^\.\.([/\\]|$)/.test(fromRoot) || isAbsolute(fromRoot)) {
    throw new InputFault('is outside the content folder. Copy it in.');
  }
  return path;
}
