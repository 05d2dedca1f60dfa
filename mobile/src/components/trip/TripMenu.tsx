// What can be done to a whole trip.
import type { Trip } from '@guide/core/model';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { changeTrip, deleteTrip, duplicateTrip } from '../../services/trips/tripEdits';
import { palette } from '../../theme';
import { GlyphButton, ItemRow, RenameSheet, Sheet, useSheet } from '../common';

export function TripMenu({ trip }: { trip: Trip }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const menu = useSheet();
  const rename = useSheet();
  const choose = (action: () => unknown) => () => {
    menu.close();
    return action();
  };
  const duplicate = async () =>
    navigation.dispatch(StackActions.push('Trip', { tripId: (await duplicateTrip(trip)).id }));
  return (
    <>
      <GlyphButton icon="dots-horizontal" floating label={t('trips.menu.title')} onPress={menu.open} />
      <Sheet {...menu.props} title={trip.name}>
        <ItemRow
          icon="calendar-edit"
          title={t('trips.menu.edit')}
          onPress={choose(() => navigation.navigate('PlanTrip', { tripId: trip.id }))}
        />
        <ItemRow icon="pencil-outline" title={t('common.rename')} onPress={choose(rename.open)} />
        <ItemRow icon="content-copy" title={t('trips.menu.duplicate')} onPress={choose(duplicate)} />
        <ItemRow
          icon="delete-outline"
          iconColor={palette.destructiveText}
          title={t('common.delete')}
          onPress={choose(() => deleteTrip(trip, navigation.goBack))}
        />
      </Sheet>
      <RenameSheet
        {...rename.props}
        name={trip.name}
        onSave={name => changeTrip(trip.id, current => ({ ...current, name }))}
      />
    </>
  );
}
