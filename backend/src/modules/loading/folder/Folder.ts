// A content folder's files: its JSON settings and its tables.
import * as v from 'valibot';
import { PICTURE_BYTES_MAX } from '../../pictures/decode';
import { InputFault, quoted, withinAsync } from '../faults';
import type { Field, RecordShape, RowSetting } from '../fields/field';
import { dateOrderOf } from '../fields/times';
import { bytesOnDisk, checkOnDisk, pathInside, sizeOnDisk } from '../files/disk';
import { jsonOf } from '../files/text';
import { TABLE_BYTES_MAX } from '../limits';
import { cellsOfRows, guessColumns, headersKnownTo, readRow, requireColumns, type ReadRow } from '../tables/readRows';
import { readTable } from '../tables/readTable';

/** A file that the folder names. `name` is how messages call it. */
export interface FolderFile {
  name: string;
  path: string;
}

function issueText(issue: v.BaseIssue<unknown>): string {
  const path = v.getDotPath(issue);
  if (issue.expected === 'never') return `${path} is not a known key.`;
  if (issue.received === 'undefined') return `${path} is missing.`;
  return `${path ?? 'the file'} should be ${issue.expected}, not ${issue.received}.`;
}

export class Folder {
  /** What was passed over, which is no fault but may be a slip. */
  readonly notes: string[] = [];
  /** The tables that were read, without their extension. */
  readonly tables: string[] = [];

  constructor(private readonly root: string) {}

  async has(name: string): Promise<boolean> {
    return (await sizeOnDisk(pathInside(this.root, name))) !== null;
  }

  /** Any fault in `interpret` is given the file's name. */
  read<T>(name: string, limitBytes: number, interpret: (bytes: Buffer) => T | Promise<T>): Promise<T> {
    return withinAsync(name, async () => interpret(await bytesOnDisk(pathInside(this.root, name), limitBytes)));
  }

  picture(name: string): Promise<FolderFile> {
    return withinAsync(name, async () => {
      const path = pathInside(this.root, name);
      await checkOnDisk(path, PICTURE_BYTES_MAX);
      return { name, path };
    });
  }

  json<Schema extends v.GenericSchema>(name: string, schema: Schema): Promise<v.InferOutput<Schema>> {
    return this.read(name, TABLE_BYTES_MAX, bytes => {
      const result = v.safeParse(schema, jsonOf(bytes));
      if (!result.success) throw new InputFault(issueText(result.issues[0]));
      return result.output;
    });
  }

  /** `extraFields` are the columns that only a file has. */
  table<T>(
    name: string,
    { fields: ownFields, settle }: RecordShape,
    extraFields: Field[],
    setting: RowSetting,
    interpret: (rows: ReadRow[]) => T | Promise<T>,
  ): Promise<T> {
    this.tables.push(name.replace(/\.csv$/, ''));
    const fields = [...extraFields, ...ownFields];
    return this.read(name, TABLE_BYTES_MAX, async bytes => {
      const table = await readTable(bytes, headersKnownTo(fields));
      const choices = guessColumns(fields, table.headers);
      requireColumns(fields, table, choices);
      for (const header of table.headers) {
        if (header && !Object.values(choices).includes(header))
          this.notes.push(`${name}: column ${quoted(header)} is not used.`);
      }
      const dateOrder = dateOrderOf(table.rows.flatMap(({ cells }) => cells));
      return interpret(
        cellsOfRows(table, choices).map(row => readRow({ fields, settle }, row, { ...setting, dateOrder })),
      );
    });
  }
}
