// The row above the map's bottom card: SOS, the scale and credit, and the follow button.
import type { Park } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space } from '../../theme';
import { GlyphButton, Tap } from '../common';
import { MapCredit } from '../map/MapCredit';
import type { SceneView } from '../map/scene';
import { ScaleBar } from './ScaleBar';

const BUTTON_SIZE = 56;

interface MapFootProps {
  view: SceneView | undefined;
  parks: readonly Park[];
  following: boolean;
  onFollow(): unknown;
  /** Between the two buttons. */
  children?: ReactNode;
}

export function MapFoot({ view, parks, following, onFollow, children }: MapFootProps) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <View style={styles.foot}>
      <View style={styles.row}>
        <Tap onPress={() => navigation.navigate('Sos')} style={[styles.button, styles.sos]}>
          <Text allowFontScaling={false} style={styles.sosLabel}>
            {t('map.tools.sos')}
          </Text>
        </Tap>
        <View style={styles.middle}>{children}</View>
        <GlyphButton
          floating
          icon={following ? 'crosshairs-gps' : 'crosshairs'}
          label={t('map.tools.follow')}
          color={following ? palette.onFill : palette.text}
          onPress={onFollow}
          style={[styles.button, following && styles.following]}
        />
      </View>
      <View style={[styles.row, styles.small]}>
        {view && <ScaleBar view={view} />}
        <MapCredit parks={parks} style={styles.credit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 6, pointerEvents: 'box-none' },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: space.small,
    pointerEvents: 'box-none',
  },
  small: { height: 17, pointerEvents: 'none' },
  middle: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  button: { width: BUTTON_SIZE, height: BUTTON_SIZE, alignItems: 'center', justifyContent: 'center' },
  sos: { borderRadius: radius.card, backgroundColor: palette.critical },
  sosLabel: { fontSize: 16, fontWeight: '800', color: palette.onFill },
  following: { backgroundColor: palette.primary },
  credit: { flexShrink: 1 },
});
