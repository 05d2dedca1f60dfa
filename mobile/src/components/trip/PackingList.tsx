// The packing list: a progress bar, things to tick or take off, and room for the visitor's own.
import { OWN_ITEMS_MAX, TitleSchema, type Trip } from '@guide/core/model';
import {
  packingListOf,
  packingProgressOf,
  withItemPacked,
  withoutItem,
  withOwnItem,
  withSuggestionsRestored,
  type PackingItem,
} from '@guide/core/trip';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import * as v from 'valibot';
import { newId } from '../../device/newId';
import { useWords } from '../../hooks/useWords';
import { attempt, toast, VisitorError } from '../../services/prompts';
import { changeTrip } from '../../services/trips/tripEdits';
import { palette, space } from '../../theme';
import { ActionButton, BoundField, CheckRow, GlyphButton, Meter, Panel, Txt } from '../common';

const ItemForm = v.object({ label: TitleSchema });

export function PackingProgress({ trip, onPress }: { trip: Trip; onPress?: () => unknown }) {
  const { t } = useWords();
  const progress = packingProgressOf(trip);
  const spoken = `${t('trips.packing.title')}: ${t('trips.packing.packedOf', progress)}`;
  return (
    <Panel onPress={onPress} spoken={spoken}>
      <View style={styles.heading}>
        <Txt variant="strong">{t('trips.packing.title')}</Txt>
        <Txt variant="detail">{t('trips.packing.count', progress)}</Txt>
      </View>
      <Meter share={progress.packed / progress.total} label={spoken} />
    </Panel>
  );
}

export function PackingList({ trip }: { trip: Trip }) {
  const { t } = useWords();
  const { control, handleSubmit, reset } = useForm({
    resolver: valibotResolver(ItemForm),
    defaultValues: { label: '' },
  });
  const labelOf = (item: PackingItem) => ('code' in item ? t(`trips.items.${item.code}`) : item.label);

  const add = handleSubmit(async ({ label }) => {
    if (trip.packing.own.length >= OWN_ITEMS_MAX)
      throw new VisitorError(t('trips.full.items', { limit: OWN_ITEMS_MAX }));
    await changeTrip(trip.id, current => withOwnItem(current, newId(), label));
    reset();
  });

  async function remove(item: PackingItem) {
    await changeTrip(trip.id, current => withoutItem(current, item.id));
    if ('code' in item) return;
    const restore = () => changeTrip(trip.id, current => withOwnItem(current, item.id, item.label));
    toast(t('trips.stop.removed', { name: item.label }), {
      label: t('common.undo'),
      onPress: () => void attempt(restore),
    });
  }

  return (
    <View style={styles.list}>
      <PackingProgress trip={trip} />
      <Txt variant="detail">{t('trips.packing.why')}</Txt>
      <Panel style={styles.items}>
        {packingListOf(trip).map(item => (
          <View key={item.id} style={styles.item}>
            <View style={styles.grow}>
              <CheckRow
                label={labelOf(item)}
                checked={item.packed}
                onChange={on => changeTrip(trip.id, current => withItemPacked(current, item.id, on))}
              />
            </View>
            <GlyphButton
              icon="close"
              color={palette.secondary}
              label={t('trips.packing.remove', { name: labelOf(item) })}
              onPress={() => remove(item)}
            />
          </View>
        ))}
      </Panel>
      <BoundField
        control={control}
        name="label"
        label={t('trips.packing.own')}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => void attempt(add)}
      />
      <ActionButton kind="outline" icon="plus" label={t('trips.packing.add')} onPress={add} />
      {trip.packing.removed.length > 0 && (
        <ActionButton
          kind="quiet"
          label={t('trips.packing.restore')}
          onPress={() => changeTrip(trip.id, withSuggestionsRestored)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.gap,
  },
  items: { paddingVertical: space.tight, paddingRight: 0, gap: 0 },
  item: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1 },
});
