// A waypoint's type, title and note, for the capture and edit screens.
import { NoteSchema, TitleSchema, WAYPOINT_KINDS, type WaypointKind } from '@guide/core/model';
import { useController, type Control } from 'react-hook-form';
import * as v from 'valibot';
import { useWords } from '../../hooks/useWords';
import { defaultTitle } from '../../services/waypoints/drafts';
import { WAYPOINT_ICONS } from '../../theme';
import { BoundField, Choice } from '../common';

export const WordsForm = v.object({
  type: v.picklist(WAYPOINT_KINDS),
  /** Left blank, it becomes the default title. */
  title: v.pipe(
    v.string(),
    v.transform(text => text.trim() || undefined),
    v.optional(TitleSchema),
  ),
  note: NoteSchema,
});

export type TypedWords = { type: WaypointKind; title: string; note: string };

export function WordFields<Values extends TypedWords, Output>(props: {
  control: Control<Values, unknown, Output>;
  createdAt: string;
}) {
  const { t, say } = useWords();
  const control = props.control as unknown as Control<TypedWords>;
  const { field: type } = useController({ control, name: 'type' });
  const options = WAYPOINT_KINDS.map(value => ({
    value,
    label: say.code('waypoint', value),
    icon: WAYPOINT_ICONS[value],
  }));
  return (
    <>
      <Choice label={t('waypoints.fields.type')} options={options} value={type.value} onChange={type.onChange} />
      <BoundField
        control={control}
        name="title"
        label={t('waypoints.fields.title')}
        placeholder={defaultTitle(type.value, props.createdAt)}
        returnKeyType="done"
      />
      <BoundField control={control} name="note" label={t('waypoints.fields.note')} multiline />
    </>
  );
}
