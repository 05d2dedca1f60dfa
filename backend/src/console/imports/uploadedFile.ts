// A file that is being imported. It waits in the file store, where any instance finds it, while its choices are made.
import { DAY_MS } from '@guide/core/time';
import { randomUUID } from 'node:crypto';
import type { Context } from '../../context';
import { GuideError } from '../../errors';
import { InputFault } from '../../modules/loading/faults';
import type { GisLayer } from '../../modules/loading/gis/features';
import { TABLE_SHAPES } from '../../modules/loading/importing/planTable';
import { TABLE_BYTES_MAX, tooLargeAdvice } from '../../modules/loading/limits';
import { headersKnownTo } from '../../modules/loading/tables/readRows';
import type { Table } from '../../modules/loading/tables/readTable';
import { reserveFiles } from '../../storage';
import type { Upload } from '../postedForm';

export type ImportFile = { name: string } & ({ table: Table } | { layers: GisLayer[] });

const prefixOf = (id: string) => `imports/${id}/`;

export async function readImportFile({ name, bytes }: Upload): Promise<ImportFile> {
  if (/\.tiff?$/i.test(name)) throw new InputFault('is terrain. Upload it under Map packs.');
  if (!/\.(csv|tsv|txt|xls[xm]?)$/i.test(name)) {
    const { readGisFile } = await import('../../modules/loading/gis/readGisFile');
    return { name, layers: await readGisFile(bytes) };
  }
  if (bytes.length > TABLE_BYTES_MAX) throw new InputFault(tooLargeAdvice(TABLE_BYTES_MAX));
  const { readTable } = await import('../../modules/loading/tables/readTable');
  return {
    name,
    table: await readTable(
      bytes,
      Object.values(TABLE_SHAPES).flatMap(({ fields }) => headersKnownTo(fields)),
    ),
  };
}

export async function holdUpload(context: Context, { name, bytes }: Upload): Promise<string> {
  const id = randomUUID();
  await reserveFiles(context, prefixOf(id), DAY_MS);
  await context.files.put(`${prefixOf(id)}name`, Buffer.from(name));
  await context.files.put(`${prefixOf(id)}bytes`, bytes);
  return id;
}

export async function heldUpload({ files }: Context, id: string): Promise<Upload> {
  const [name, bytes] = /^[\da-f-]{36}$/.test(id)
    ? await Promise.all(['name', 'bytes'].map(part => files.get(prefixOf(id) + part)))
    : [];
  if (name && bytes) return { name: name.toString(), bytes };
  throw new GuideError(404, 'not_found', 'An uploaded file is kept for a day, and this one is gone. Upload it again.');
}
