// How good the position is, and whether this ground is saved.
import { USABLE_ACCURACY_M } from '@guide/core/track';
import { StyleSheet, View } from 'react-native';
import { useLocationStatus } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { canLocate } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectLatestFix } from '../../store/phoneSelectors';
import { palette, radius } from '../../theme';
import { Glyph, Txt } from '../common';
import type { SceneDot } from '../map/scene';

export function FixStatus({ dot, ground }: { dot: SceneDot | null; ground: 'saved' | 'unsaved' | null }) {
  const { t, say } = useWords();
  const now = useNow(15_000);
  const allowed = canLocate(useLocationStatus());
  const fixTime = useAppSelector(state => selectLatestFix(state)?.t ?? 0);
  const weak = !!dot && dot.acc > USABLE_ACCURACY_M;

  function position() {
    if (!dot) return allowed && t('map.status.searching');
    if (dot.look === 'simulated') return t('map.status.simulated');
    if (dot.look === 'old') return dotted(say.accuracy(dot.acc), t('map.status.old', { ago: say.ago(fixTime, now) }));
    return dotted(say.accuracy(dot.acc), weak && t('map.status.weak'));
  }

  const text = dotted(position(), ground && t(`map.status.${ground}`));
  if (!text) return null;
  const good = dot?.look === 'live' && !weak;
  return (
    <View style={styles.chip}>
      <Glyph
        name={good ? 'crosshairs-gps' : position() ? 'crosshairs-question' : 'map-outline'}
        size={15}
        color={good ? palette.accent : palette.warning}
      />
      <Txt variant="small" tone="text" style={styles.text}>
        {text}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.panel,
    backgroundColor: palette.floating,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1, fontWeight: '600' },
});
