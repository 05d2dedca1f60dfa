// Retitles a recap and adds a note. What is typed is still there if the sheet is closed and opened again.
import { NoteSchema, TitleSchema } from '@guide/core/model';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useWords } from '../../hooks/useWords';
import { editVisit } from '../../services/journal/visitEdits';
import { ActionButton, BoundField, Sheet } from '../common';

const RecapForm = v.object({ title: TitleSchema, note: NoteSchema });

interface VisitEditSheetProps {
  visible: boolean;
  visitId: string;
  title: string;
  note: string;
  onClose(): void;
}

export function VisitEditSheet({ visitId, title, note, ...sheet }: VisitEditSheetProps) {
  const { t } = useWords();
  const { control, handleSubmit } = useForm({ resolver: valibotResolver(RecapForm), values: { title, note } });
  const save = handleSubmit(async typed => {
    // An untouched title stays automatic, so a hidden share can still drop the park's name from it.
    await editVisit(visitId, typed.title === title ? { note: typed.note } : typed);
    sheet.onClose();
  });
  return (
    <Sheet {...sheet} title={t('journal.visit.edit')} footer={<ActionButton label={t('common.save')} onPress={save} />}>
      <BoundField control={control} name="title" label={t('journal.visit.title')} />
      <BoundField control={control} name="note" label={t('journal.visit.note')} multiline />
    </Sheet>
  );
}
