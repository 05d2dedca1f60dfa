// The compass card, which turns under a fixed mark, with the heading in its middle.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { mapInk, palette } from '../../theme';

const TICKS = Array.from({ length: 72 }, (_, index) => index * 5);
const VIEW_BOX = '-150 -150 300 300';

function CardFace() {
  const { say } = useWords();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={132} fill={palette.card} stroke={palette.outline} strokeWidth={1.5} />
      {TICKS.map(degrees => {
        const major = degrees % 30 === 0;
        const cardinal = degrees % 90 === 0;
        return (
          <G key={degrees} transform={`rotate(${degrees})`}>
            <Line
              y1={-130}
              y2={major ? -116 : -123}
              stroke={degrees === 0 ? palette.destructiveText : major ? palette.text : palette.outline}
              strokeWidth={major ? 2 : 1}
            />
            {major && (
              <SvgText
                y={cardinal ? -92 : -100}
                textAnchor="middle"
                fontFamily="sans-serif"
                fontSize={cardinal ? 24 : 13}
                fontWeight={cardinal ? '700' : '400'}
                fill={degrees === 0 ? palette.destructiveText : cardinal ? palette.text : palette.secondary}
              >
                {cardinal ? say.direction(degrees) : degrees}
              </SvgText>
            )}
          </G>
        );
      })}
    </Svg>
  );
}

// Made once, so that turning the card ten times a second never redraws it.
const CARD_FACE = <CardFace />;
const TARGET_ARROW = (
  <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
    <Path
      d="M0 -146L13 -114L0 -121L-13 -114Z"
      fill={mapInk.route}
      stroke={mapInk.casing}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  </Svg>
);
const HEADING_MARK = (
  <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
    <Line y1={-148} y2={-126} stroke={palette.onFill} strokeWidth={4} strokeLinecap="round" />
  </Svg>
);

interface CompassRingProps {
  /** With none, the card is dimmed and rests with north up. */
  heading: number | null;
  bearing: number | null;
  children: ReactNode;
}

const turned = (degrees: number) => [styles.layer, { transform: [{ rotate: `${degrees.toFixed(1)}deg` }] }];

export function CompassRing({ heading, bearing, children }: CompassRingProps) {
  return (
    <View style={styles.ring}>
      <View aria-hidden style={[styles.layer, heading === null && styles.dimmed]}>
        <View style={turned(-(heading ?? 0))}>{CARD_FACE}</View>
        <View style={styles.layer}>{HEADING_MARK}</View>
        {bearing !== null && <View style={turned(bearing - (heading ?? 0))}>{TARGET_ARROW}</View>}
      </View>
      <View style={styles.middle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: '100%',
    maxWidth: 330,
    aspectRatio: 1,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  dimmed: { opacity: 0.45 },
  middle: { maxWidth: '56%', alignItems: 'center' },
});
