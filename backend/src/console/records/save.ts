// Writes a checked form, with its entry in the log.
import { randomUUID } from 'node:crypto';
import { GuideError } from '../../errors';
import { editContent } from '../../modules/content';
import type { Cells } from '../../modules/loading/fields/field';
import { logChange } from '../changeLog';
import type { Entity, Item, Submission } from '../entities/entity';
import { changesBetween, expectSnapshot, snapshotOf } from './snapshot';

const conflict = (message: string) => new GuideError(409, 'conflict', message);

export const deletedMeanwhile = (): GuideError =>
  conflict('Nothing was saved, because someone deleted this record after you opened it. Copy what you want to keep.');

/** `opened` is the snapshot that the form started from. Returns the records that were written. */
export async function saveSubmission(entity: Entity, submission: Submission<Item>, opened: Cells): Promise<Item[]> {
  const { visit, values, old } = submission;
  const { context } = visit;
  const { store, section } = entity;
  const { drafts, alongside } = (await entity.prepare?.(submission)) ?? { drafts: [values] };

  const saved = await editContent(context, async edit => {
    const records = [];
    for (const draft of drafts) {
      const id = old?.id ?? String(draft.id ?? randomUUID());
      const present = await store.find(edit.tx, id);
      if (old && !present) throw deletedMeanwhile();
      if (!old && present && !entity.replacesById) throw conflict(`Someone has just added this ${entity.one}.`);
      const current = (old && present) ?? undefined;
      const before = current && snapshotOf(visit, entity, current.record);
      if (before) expectSnapshot(opened, before);

      await store.put(edit, { ...current?.record, ...draft, id }, context, current);
      const { record } = (await store.find(edit.tx, id)) as { record: Item };
      const changes = before && changesBetween(entity.shape, before, snapshotOf(visit, entity, record));
      const entry = { section, recordId: id, title: entity.titleOf(record, visit), changes };
      if (changes?.length !== 0) await logChange(edit.tx, visit, { ...entry, action: old ? 'edited' : 'added' });
      records.push(record);
    }
    await alongside?.(edit);
    return records;
  });
  await entity.settle?.(context, saved[0], false);
  return saved;
}
