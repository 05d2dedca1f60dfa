// Every saved track, newest first.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { chooseFile } from '../../services/sharing/receiveFile';
import { useAppSelector } from '../../store/appStore';
import { selectTracks } from '../../store/recordSelectors';
import { space } from '../../theme';
import { ActionButton, NothingHere } from '../common';
import { RowList } from '../common/RowList';
import { TrackCard } from '../recording/TrackCard';

export function TrackList() {
  const { t } = useWords();
  const navigation = useNavigation();
  const tracks = useAppSelector(selectTracks);
  const saved = useMemo(() => tracks.filter(track => track.state === 'saved'), [tracks]);
  const openMap = { label: t('journal.noTracks.action'), onPress: () => navigation.navigate('Map') };
  return (
    <RowList
      data={saved}
      keyExtractor={track => track.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListEmptyComponent={
        <NothingHere
          icon="map-marker-path"
          title={t('journal.noTracks.title')}
          body={t('journal.noTracks.body')}
          action={openMap}
        />
      }
      ListFooterComponent={
        <ActionButton
          kind="quiet"
          icon="file-import-outline"
          label={t('sharing.archive.import')}
          onPress={chooseFile}
        />
      }
      renderItem={({ item }) => (
        <View style={styles.row}>
          <TrackCard track={item} />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingBottom: space.gutter },
  row: { marginBottom: 10 },
});
