// How fresh the guide is, with a way to update it.
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { syncContent } from '../../services/contentSync';
import { useAppSelector } from '../../store/appStore';
import { selectSyncedAt, selectSyncStatus } from '../../store/catalogSelectors';
import { space } from '../../theme';
import { GlyphButton, Txt } from '../common';

export function LastUpdated() {
  const { t, say } = useWords();
  const now = useNow();
  const online = useOnline();
  const syncedAt = useAppSelector(selectSyncedAt);
  const status = useAppSelector(selectSyncStatus);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Txt variant="detail">
          {syncedAt === null ? t('parks.home.neverUpdated') : t('parks.home.updated', { when: say.ago(syncedAt, now) })}
        </Txt>
        {status === 'syncing' && <Txt variant="small">{t('parks.home.updating')}</Txt>}
        {status === 'failed' && online && (
          <Txt variant="small" tone="warning">
            {t('parks.home.updateFailed')}
          </Txt>
        )}
      </View>
      {online && (
        <GlyphButton
          icon="refresh"
          label={t('parks.home.update')}
          disabled={status === 'syncing'}
          onPress={syncContent}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.small },
  text: { flex: 1 },
});
