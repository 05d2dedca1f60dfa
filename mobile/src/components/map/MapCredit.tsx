// Credit for the map data in view.
import type { Park } from '@guide/core/model';
import { StyleSheet, Text, type StyleProp, type TextStyle } from 'react-native';
import { mapInk } from '../../theme';

export const creditOf = (parks: readonly Park[]) =>
  [...new Set(parks.map(park => park.attribution))].filter(Boolean).join(' · ');

export function MapCredit({ parks, style }: { parks: readonly Park[]; style?: StyleProp<TextStyle> }) {
  const credit = creditOf(parks);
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
