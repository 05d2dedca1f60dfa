// A waypoint's typed fields, for the capture and edit screens.
import { WAYPOINT_KINDS } from '@guide/core/model';
import { useController } from 'react-hook-form';
import { useWords } from '../../hooks/useWords';
import { defaultTitle } from '../../services/waypoints/drafts';
import { WAYPOINT_ICONS } from '../../theme';
import { BoundField, Choice } from '../common';
import type { WaypointControl } from './useWaypointForm';

export function WordFields({ control, taken }: { control: WaypointControl; taken: string | null }) {
  const { t, say } = useWords();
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
        placeholder={defaultTitle(type.value, taken)}
        returnKeyType="done"
      />
      <BoundField control={control} name="note" label={t('waypoints.fields.note')} multiline />
    </>
  );
}

export function TimeFields({ control }: { control: WaypointControl }) {
  const { t } = useWords();
  const shared = { control, keyboardType: 'numbers-and-punctuation' } as const;
  return (
    <>
      <BoundField {...shared} name="date" label={t('waypoints.fields.date')} invalid={t('waypoints.fields.badDate')} />
      <BoundField {...shared} name="clock" label={t('waypoints.fields.time')} invalid={t('waypoints.fields.badTime')} />
    </>
  );
}
