// Darkens the foot of a picture, so that white text can be read on it.
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { palette } from '../../theme';

/** `from` is where the shade starts, as a share of the height. At `strength` 1 it melts into the page. */
export function Shade({ from = 0.4, strength = 0.9 }: { from?: number; strength?: number }) {
  const id = `shade${useId().replace(/\W/g, '')}`;
  return (
    <View style={styles.cover} aria-hidden>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={from} stopColor={palette.page} stopOpacity={0} />
            <Stop offset={(from + 1) / 2} stopColor={palette.page} stopOpacity={strength * 0.62} />
            <Stop offset={1} stopColor={palette.page} stopOpacity={strength} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, pointerEvents: 'none' } });
