// What the map's lines and pins mean.
import { DIFFICULTIES, FACILITY_TYPES } from '@guide/core/model';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { FACILITY_LOOKS, mapInk, radius, space } from '../../theme';
import { Glyph, Txt } from '../common';
import { CASING_WIDTH, dashPattern } from '../map/sceneLooks';
import { routeLine, straightLine, trackLine } from '../map/sceneParts';
import { blazeLine, CLOSED_LINE, DIFFICULTY_LINES, ROAD_LINE, type LineLook } from '../map/trailLooks';

const ACROSS = { x1: 6, x2: 42, y1: 12, y2: 12 };
const NOWHERE = { lat: 0, lng: 0 };

function LineSample({ look }: { look: LineLook }) {
  return (
    <Svg width={48} height={24} style={styles.sample} aria-hidden>
      {look.casing && (
        <Line {...ACROSS} stroke={look.casing} strokeWidth={look.width + CASING_WIDTH} strokeLinecap="round" />
      )}
      <Line
        {...ACROSS}
        stroke={look.color}
        strokeWidth={look.width}
        strokeDasharray={dashPattern(look)}
        strokeLinecap={look.dash === 'dashed' ? 'butt' : 'round'}
      />
    </Svg>
  );
}

export function Legend() {
  const { t, say } = useWords();
  const lines: [LineLook | undefined, string][] = [
    [blazeLine('blue'), t('map.legend.blazed')],
    ...DIFFICULTIES.map((level): [LineLook, string] => [
      DIFFICULTY_LINES[level],
      t('map.legend.unblazed', { difficulty: say.code('difficulty', level) }),
    ]),
    [ROAD_LINE, t('map.legend.road')],
    [CLOSED_LINE, t('map.legend.closed')],
    [routeLine('', []), t('map.legend.route')],
    [trackLine('', []), t('map.legend.track')],
    [straightLine('', NOWHERE, NOWHERE), t('map.legend.straight')],
  ];
  return (
    <View style={styles.legend}>
      {lines.map(([look, meaning]) => (
        <View key={meaning} style={styles.row}>
          {look && <LineSample look={look} />}
          <Txt variant="detail" tone="text" style={styles.meaning}>
            {meaning}
          </Txt>
        </View>
      ))}
      <View style={styles.pins}>
        {FACILITY_TYPES.filter(type => type !== 'campsite').map(type => (
          <View key={type} style={[styles.row, styles.pin]}>
            <View style={[styles.disc, { borderColor: FACILITY_LOOKS[type].ink }]}>
              <Glyph name={FACILITY_LOOKS[type].icon} size={16} color={FACILITY_LOOKS[type].ink} />
            </View>
            <Txt variant="detail" tone="text" style={styles.meaning}>
              {say.code('facility', type)}
            </Txt>
          </View>
        ))}
      </View>
      <Txt variant="small">{t('map.legend.outlines')}</Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: space.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  sample: { backgroundColor: mapInk.land, borderRadius: 4 },
  meaning: { flexShrink: 1 },
  pins: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.small, marginVertical: space.tight },
  pin: { minWidth: '50%', maxWidth: '100%', paddingRight: space.small },
  disc: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2.5,
    backgroundColor: '#FFFFFF',
  },
});
