// Writes large files a piece at a time, so that the screen keeps answering.
import { endsInHalfAPair, zipWriter } from '@guide/core/formats';
import { files } from '../../device/files';
import { inSlices, type OnProgress } from '../inSlices';

const CHARACTERS_A_WRITE = 131_072;

export async function appendLongText(path: string, text: string, onProgress?: OnProgress): Promise<void> {
  for (let at = 0, end = 0; at < text.length; at = end) {
    end = at + CHARACTERS_A_WRITE;
    await files.appendText(path, text.slice(at, endsInHalfAPair(text, end) ? ++end : end));
    onProgress?.(at / text.length);
  }
}

/** An entry's name, and a function that gives its content when its turn comes. */
export type ZipEntry = [name: string, content: () => Promise<string | Uint8Array> | string];

export async function writeZip(path: string, entries: ZipEntry[], onProgress?: OnProgress): Promise<void> {
  const zip = zipWriter(Date.now());
  for (const [index, [name, content]] of entries.entries()) {
    const report = (share: number) => onProgress?.((index + share) / entries.length);
    report(0);
    await files.appendBytes(path, await inSlices(zip.adding(name, await content()), report));
  }
  await files.appendBytes(path, zip.end());
}
