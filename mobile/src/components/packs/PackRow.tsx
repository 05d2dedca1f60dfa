// One park in a list of packs. Pressing it opens the park on the map.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { downloadPack } from '../../services/packs/downloads';
import { useAppSelector } from '../../store/appStore';
import { selectPackStatus } from '../../store/packs';
import { palette, space } from '../../theme';
import { GlyphButton, ItemRow } from '../common';
import { DeletePackButton } from './DeletePackButton';
import { PackControls } from './PackControls';
import { PACK_LOOKS, packDetails } from './packLook';

export function PackRow({ parkId }: { parkId: string }) {
  const words = useWords();
  const { t, say } = words;
  const navigation = useNavigation();
  const online = useOnline();
  const park = usePark(parkId);
  const status = useAppSelector(state => selectPackStatus(state, parkId));
  const { state, saved, transfer } = status;
  const name = park ? say.prose(park.name) : t('packs.unlisted');

  const download = state === 'none' && (
    <GlyphButton
      icon="download"
      color={palette.accent}
      label={t('packs.actionFor', { action: t('packs.download'), name })}
      disabled={!online}
      onPress={() => downloadPack(parkId)}
    />
  );
  return (
    <View style={styles.row}>
      <ItemRow
        icon={PACK_LOOKS[state].icon}
        iconColor={PACK_LOOKS[state].colour}
        title={name}
        details={dotted(park?.sample ? t('common.samplePark') : '', packDetails(status, words))}
        highlight={state === 'outdated' ? t('packs.states.outdated') : undefined}
        onPress={park && (() => navigation.navigate('Map', { parkId }))}
        trailing={saved && !transfer ? <DeletePackButton parkId={parkId} name={name} /> : download}
      />
      <PackControls status={status} name={name} />
    </View>
  );
}

const styles = StyleSheet.create({ row: { gap: space.small } });
