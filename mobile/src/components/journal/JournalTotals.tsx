// Everything so far: the totals, and the parks visited.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { figureItems } from '../../services/sharing/story';
import { useAppSelector } from '../../store/appStore';
import { selectParksById } from '../../store/catalogSelectors';
import { selectJournalTotals, selectVisits } from '../../store/journal';
import { space } from '../../theme';
import { Figures, Meter, Panel, Pill, PillRow, Txt } from '../common';

export function JournalTotals() {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const totals = useAppSelector(selectJournalTotals);
  const count = useAppSelector(selectVisits).length;
  const parksById = useAppSelector(selectParksById);
  const parks = totals.parkIds.flatMap(id => parksById.get(id) ?? []);
  const walked = totals.distanceM > 0 ? { ...totals, elapsedS: 0 } : null;
  return (
    <Panel style={styles.panel}>
      <Figures
        items={[
          { value: String(count), label: t('journal.visits', { count }) },
          ...figureItems(walked, totals.photos, say),
        ]}
      />
      <View style={styles.parks}>
        <Txt variant="strong">{t('journal.parksVisited')}</Txt>
        <Txt variant="detail">{t('journal.parksOf', { visited: parks.length, total: parksById.size })}</Txt>
      </View>
      <Meter share={parks.length / parksById.size} label={t('journal.parksVisited')} />
      {parks.length > 0 && (
        <PillRow scrolls>
          {parks.map(park => (
            <Pill
              key={park.id}
              icon="check-decagram"
              label={say.parkName(park)}
              onPress={() => navigation.navigate('Park', { parkId: park.id })}
            />
          ))}
        </PillRow>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { overflow: 'hidden' },
  parks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.gap,
    marginTop: space.tight,
  },
});
