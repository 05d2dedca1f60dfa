// Credit for the map data in view.
import type { Park } from '@guide/core/model';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { mapInk } from '../../theme';

export function MapCredit({ parks, style }: { parks: readonly Park[]; style?: StyleProp<TextStyle> }) {
  const { say } = useWords();
  const credit = dotted(...new Set(parks.map(say.mapSource)));
  return credit ? (
    <Text allowFontScaling={false} numberOfLines={1} style={[styles.credit, style]}>
      {credit}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  credit: {
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderRadius: 4,
    fontSize: 12,
    color: mapInk.casing,
    backgroundColor: 'rgba(255, 255, 255, 0.72)',
    pointerEvents: 'none',
  },
});
