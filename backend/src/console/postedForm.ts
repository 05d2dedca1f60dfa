// Reads a posted form, with or without files, as cells of text.
import type { FastifyRequest } from 'fastify';
import { GuideError } from '../errors';
import type { Cells } from '../modules/loading/fields/field';
import { MEGABYTE, tooLargeAdvice } from '../modules/loading/limits';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export interface PostedForm {
  /** Inputs that share a name are joined, one a line. */
  cells: Cells;
  uploads: Upload[];
}

export const UPLOADS_MAX = 20;
/** A long trail's points are posted twice: as typed, and as they were when the form was opened. */
export const FORM_BYTES_MAX = 8 * MEGABYTE;

function cellsOf(pairs: Iterable<[string, unknown]>): Cells {
  const cells: Cells = Object.create(null);
  for (const [name, value] of pairs) {
    const text = [value].flat().join('\n').replaceAll('\0', '');
    cells[name] = name in cells ? `${cells[name]}\n${text}` : text;
  }
  return cells;
}

export async function readPostedForm(request: FastifyRequest, uploadBytes: number): Promise<PostedForm> {
  if (!request.isMultipart()) return { cells: cellsOf(Object.entries(request.body ?? {})), uploads: [] };

  const tooLarge = new GuideError(413, 'payload_too_large', `The upload ${tooLargeAdvice(uploadBytes)}`);
  if (Number(request.headers['content-length']) > uploadBytes + MEGABYTE) throw tooLarge;
  const limits = { fileSize: Math.max(1, uploadBytes), files: UPLOADS_MAX, fields: 500, fieldSize: 100_000 };
  const pairs: [string, unknown][] = [];
  const uploads: Upload[] = [];
  let totalBytes = 0;
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') {
      pairs.push([part.fieldname, part.value]);
      continue;
    }
    const bytes = await part.toBuffer();
    totalBytes += bytes.length;
    if (part.file.truncated || totalBytes > uploadBytes) throw tooLarge;
    // A file input that was left empty is sent as a file with no name.
    if (part.filename) uploads.push({ name: part.filename.replaceAll('\0', '').slice(-200), bytes });
  }
  return { cells: cellsOf(pairs), uploads };
}

/** The form of a request that has passed the console's hooks. */
export const formOf = (request: FastifyRequest): PostedForm => request.body as PostedForm;
