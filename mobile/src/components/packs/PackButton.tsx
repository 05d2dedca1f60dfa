// A park's offline maps in one control: Download at first, then progress, then what is saved.
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { downloadPack } from '../../services/packs/downloads';
import { useAppSelector } from '../../store/appStore';
import { selectMapPacks, selectSyncStatus } from '../../store/catalogSelectors';
import { selectPackStatus } from '../../store/packs';
import { space } from '../../theme';
import { ActionButton, ItemRow, Panel, Txt } from '../common';
import { DeletePackButton } from './DeletePackButton';
import { PackControls } from './PackControls';
import { PACK_LOOKS, packDetails } from './packLook';

export function PackButton({ parkId }: { parkId: string }) {
  const words = useWords();
  const { t, say } = words;
  const online = useOnline();
  const park = usePark(parkId);
  const status = useAppSelector(state => selectPackStatus(state, parkId));
  // The park list that ships with the app names no packs, so none is known until a sync has ended.
  const sync = useAppSelector(state => (selectMapPacks(state).length === 0 ? selectSyncStatus(state) : 'idle'));
  const { state, published } = status;
  const name = park ? say.prose(park.name) : t('packs.unlisted');

  if (state === 'none') {
    return (
      <View style={styles.offer}>
        <ActionButton
          label={dotted(t('packs.download'), published ? say.bytes(published.sizeBytes) : '')}
          kind="outline"
          icon="download"
          disabled={!online || !published}
          onPress={() => downloadPack(parkId)}
        />
        {(!online || !published) && (
          <Txt variant="detail" centred>
            {t(
              !online || sync === 'failed'
                ? 'common.needsConnection'
                : sync === 'syncing'
                  ? 'common.loading'
                  : 'packs.unpublished',
            )}
          </Txt>
        )}
      </View>
    );
  }
  const { icon, colour } = PACK_LOOKS[state];
  return (
    <Panel style={[styles.panel, state === 'ready' && styles.ready]}>
      <ItemRow
        icon={icon}
        iconColor={colour}
        title={t(`packs.states.${state}`)}
        details={dotted(packDetails(status, words), state === 'ready' ? t('packs.worksOffline') : '')}
        trailing={status.transfer ? undefined : <DeletePackButton parkId={parkId} name={name} />}
      />
      <PackControls status={status} name={name} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  offer: { gap: space.tight },
  panel: { paddingTop: space.tight },
  ready: { paddingBottom: space.tight },
});
