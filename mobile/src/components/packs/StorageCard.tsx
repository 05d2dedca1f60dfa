// The packs on this phone, under a bar of how much of the allowance they use.
import { PACKS_TOTAL_BYTES_MAX } from '@guide/core/model';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useLoaded } from '../../hooks/useLoaded';
import { useWords } from '../../hooks/useWords';
import { files } from '../../device/files';
import { dotted } from '../../i18n/wording';
import { bytesHeld } from '../../services/packs/packStatus';
import { useAppSelector } from '../../store/appStore';
import { selectHeldPacks, selectSavedPacks } from '../../store/packs';
import { ActionButton, Meter, NothingHere, Panel, Txt } from '../common';
import { PackRow } from './PackRow';

/** The least of the bar that shows, so that a small pack does not look like none. */
const SLIVER = 0.02;

export function StorageCard() {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const onPacksScreen = useRoute().name === 'Packs';
  const held = useAppSelector(selectHeldPacks);
  const saved = useAppSelector(selectSavedPacks);
  const freeBytes = useLoaded(() => files.freeBytes(), [saved]).value;
  const more = onPacksScreen
    ? { label: t('packs.find'), onPress: () => navigation.navigate('Search') }
    : { label: t('packs.more'), onPress: () => navigation.navigate('Packs') };

  if (held.length === 0) {
    return <NothingHere icon="map-outline" title={t('packs.empty.title')} body={t('packs.empty.body')} action={more} />;
  }
  const usedBytes = held.reduce((sum, status) => sum + bytesHeld(status), 0);
  const used = t('packs.storage.used', { used: say.bytes(usedBytes), limit: say.bytes(PACKS_TOTAL_BYTES_MAX) });
  return (
    <Panel>
      <Txt variant="strong">{used}</Txt>
      <Meter share={Math.max(SLIVER, usedBytes / PACKS_TOTAL_BYTES_MAX)} label={used} />
      <Txt variant="detail">
        {dotted(
          t('packs.storage.count', { count: saved.length }),
          freeBytes === undefined ? '' : t('packs.storage.free', { size: say.bytes(freeBytes) }),
        )}
      </Txt>
      {held.map(({ parkId }) => (
        <PackRow key={parkId} parkId={parkId} />
      ))}
      <ActionButton {...more} kind="quiet" icon="plus" />
    </Panel>
  );
}
