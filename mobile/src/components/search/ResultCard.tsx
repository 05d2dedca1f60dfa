// One search result: what it is, how far, why it matched, and any closure.
import type { Destination } from '@guide/core/search';
import { StyleSheet, View } from 'react-native';
import { FACILITY_LOOKS, palette, radius, space } from '../../theme';
import { Flanked, Glyph, Panel, ParkCover, Txt } from '../common';
import { AlertMark } from './AlertMark';

interface ResultCardProps {
  destination: Destination;
  name: string;
  details: string;
  why: string;
  alert?: string;
  onPress(): unknown;
}

export function ResultCard({ destination, name, details, why, alert, onPress }: ResultCardProps) {
  const mark =
    destination.kind === 'park' ? (
      <ParkCover parkId={destination.id} width={320} style={styles.cover} />
    ) : (
      <View style={styles.icon}>
        <Glyph
          name={destination.kind === 'trail' ? 'hiking' : FACILITY_LOOKS[destination.type].icon}
          size={24}
          color={palette.accent}
        />
      </View>
    );
  return (
    <Panel onPress={onPress} style={styles.card}>
      <Flanked mark={mark} chevron={palette.secondary}>
        <Txt variant="strong">{name}</Txt>
        {details ? <Txt variant="detail">{details}</Txt> : null}
        {why ? (
          <Txt variant="detail" tone="accent">
            {why}
          </Txt>
        ) : null}
        {alert ? <AlertMark text={alert} /> : null}
      </Flanked>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 10,
    paddingRight: space.tight,
    marginBottom: 10,
  },
  cover: { width: 84, maxWidth: '26%', aspectRatio: 1, marginRight: space.gap, borderRadius: radius.button },
  icon: { width: 32, marginRight: space.gap, alignItems: 'center' },
});
