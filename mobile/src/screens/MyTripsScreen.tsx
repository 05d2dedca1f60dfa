// My Trips: the journal, and the visitor's tracks, waypoints and maps.
import { CommonActions, useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Choice, GlyphButton, Page, useSheet } from '../components/common';
import { FilesSheet } from '../components/journal/FilesSheet';
import { JournalList } from '../components/journal/JournalList';
import { TrackList } from '../components/journal/TrackList';
import { StorageCard } from '../components/packs/StorageCard';
import { WaypointBrowser } from '../components/waypoint/WaypointBrowser';
import { useWords } from '../hooks/useWords';
import { space } from '../theme';

const SECTIONS = ['journal', 'tracks', 'waypoints', 'maps'] as const;

const Section = memo(function Section({ name, onOpenFiles }: { name: (typeof SECTIONS)[number]; onOpenFiles(): void }) {
  if (name === 'journal') return <JournalList onOpenFiles={onOpenFiles} />;
  if (name === 'tracks') return <TrackList />;
  if (name === 'waypoints') return <WaypointBrowser />;
  return (
    <ScrollView focusable contentContainerStyle={styles.maps}>
      <StorageCard />
    </ScrollView>
  );
});

export function MyTripsScreen({ route }: ScreenProps<'MyTrips'>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const filesSheet = useSheet();
  const section = SECTIONS.find(name => name === route.params?.section) ?? 'journal';
  // The choice answers the tap, and its list follows.
  const listed = useDeferredValue(section);
  const actions = (
    <>
      <GlyphButton icon="swap-vertical" label={t('journal.files')} onPress={filesSheet.open} />
      <GlyphButton icon="plus" label={t('journal.plan')} onPress={() => navigation.navigate('PlanTrip')} />
    </>
  );
  return (
    <Page fixed title={t('common.tabs.trips')} actions={actions}>
      <Choice
        label={t('journal.show')}
        options={SECTIONS.map(value => ({ value, label: t(`journal.sections.${value}`) }))}
        value={section}
        onChange={chosen => navigation.dispatch(CommonActions.setParams({ section: chosen }))}
        style={styles.sections}
      />
      <Section name={listed} onOpenFiles={filesSheet.open} />
      <FilesSheet {...filesSheet.props} />
    </Page>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: space.gutter, marginBottom: 10 },
  maps: { paddingHorizontal: space.gutter, paddingBottom: space.gutter, gap: space.gap },
});
