// The description of one kind of record, from which its list, forms and actions are all made.
import type { ContentKind, ContentOf } from '@guide/core/model';
import type { Context } from '../../context';
import type { Db } from '../../db';
import { findEntry, listEntries, type ContentEdit, type Draft } from '../../modules/content';
import type { Cells, RecordShape, Values } from '../../modules/loading/fields/field';
import type { Upload } from '../postedForm';
import type { FileRule } from '../views/controls';
import type { Content } from '../views/html';
import type { Visit } from '../visit';

export interface Item {
  id: string;
  parkId?: string | null;
}

export interface Entry<Record extends Item> {
  record: Record;
  published: boolean;
  /** False too when its park is unpublished. */
  visible: boolean;
}

export interface Store<Record extends Item> {
  list(db: Db, parkId?: string): Promise<Entry<Record>[]>;
  find(db: Db, id: string): Promise<Entry<Record> | null>;
  put(edit: ContentEdit, draft: Values, context: Context, old?: Entry<Record>): Promise<unknown>;
  setPublished(edit: ContentEdit, entry: Entry<Record>, published: boolean, context: Context): Promise<unknown>;
  remove(edit: ContentEdit, id: string): Promise<unknown>;
}

/** A form that has passed its checks. */
export interface Submission<Record extends Item> {
  visit: Visit;
  values: Values;
  uploads: Upload[];
  old?: Record;
}

export interface Prepared {
  /** What to write, over the old record if there is one. A new one with no id is given one. */
  drafts: Values[];
  /** Runs in the same transaction, after the drafts are written. */
  alongside?(edit: ContentEdit): Promise<unknown>;
}

export interface Entity<Record extends Item = Item> {
  /** Its folder under /console. */
  section: string;
  one: string;
  many: string;
  store: Store<Record>;
  shape: RecordShape;
  /** Where the form for a new record differs. */
  newShape?: RecordShape;
  /** A record stays in the park that it was made in. */
  keepsPark?: boolean;
  /** A new record may take the place of the one with its id. */
  replacesById?: boolean;
  /** The file input of the form for a new record, or for an old one. */
  fileRule?(isNew: boolean): FileRule | undefined;
  submitLabel?: string;
  /** What a new form starts with. */
  starting?: Cells;
  /** The record as its fields' values, where those are not its own properties. */
  valuesOf?(record: Record): Values;
  titleOf(record: Record, visit: Visit): string;
  detailsOf(record: Record, visit: Visit): string[];
  pictureOf?(record: Record): string;
  /** For a kind that runs to thousands, whose list stays in memory. Its titles and details must follow from the record alone. */
  keepsListOf?: ContentKind;
  /** Lists go by title without it. */
  compare?(a: Record, b: Record): number;
  /** Slow work before the write. It may throw a `GuideError` that names a column as its field. */
  prepare?(submission: Submission<Record>): Promise<Prepared>;
  /** Replaces the usual write, and answers the request. */
  submit?(submission: Submission<Record>): Promise<unknown>;
  /** After any change to the record. */
  settle?(context: Context, record: Record, wasDeleted: boolean): Promise<unknown>;
  /** Shown above the form of an old record. */
  panel?(record: Record, visit: Visit): Content | Promise<Content>;
  /** A button for the record, in lists and on its page. */
  shortcut?(record: Record, visit: Visit): Content;
  /** What else goes when a record is deleted. */
  deleteWarning?: string;
}

export const contentStore = <Kind extends ContentKind>(kind: Kind): Store<ContentOf<Kind>> => ({
  list: (db, parkId) => listEntries(db, kind, { parkId }),
  find: (db, id) => findEntry(db, kind, id),
  put: (edit, draft) => edit.put(kind, [draft as Draft<Kind>]),
  setPublished: (edit, { record }, published) => edit.setPublished(kind, [record.id], published),
  remove: (edit, id) => edit.remove(kind, [id]),
});

/** Lets a form's time be left blank for the moment of saving, which is right in every park's zone. */
export const blankForNow = ({ fields, settle }: RecordShape, key: string): RecordShape => ({
  fields: fields.map(field =>
    field.key === key ? { ...field, required: false, hint: 'Leave blank for the moment of saving.' } : field,
  ),
  settle(values, setting) {
    values[key] ??= new Date(setting.now ?? NaN).toISOString();
    return settle?.(values, setting);
  },
});
