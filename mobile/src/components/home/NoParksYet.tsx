// What Home and Search show before any park has reached the phone.
import { useWords } from '../../hooks/useWords';
import { syncContent } from '../../services/contentSync';
import { useAppSelector } from '../../store/appStore';
import { selectSyncedAt, selectSyncStatus } from '../../store/catalogSelectors';
import { NothingHere, Waiting } from '../common';

export function NoParksYet() {
  const { t } = useWords();
  const status = useAppSelector(selectSyncStatus);
  const hasSynced = useAppSelector(selectSyncedAt) !== null;
  // A first launch draws its first frame just before its sync begins.
  if (status === 'syncing' || (status === 'idle' && !hasSynced)) return <Waiting />;
  return (
    <NothingHere
      icon="pine-tree"
      title={t('parks.none.title')}
      body={t(hasSynced ? 'parks.none.unpublished' : 'parks.none.body')}
      action={{ label: t('common.retry'), onPress: syncContent }}
    />
  );
}
