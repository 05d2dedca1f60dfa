// A past visit in the journal.
import type { Visit } from '@guide/core/visit';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useVisitHeading } from '../../hooks/useVisitHeading';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { palette, radius } from '../../theme';
import { Tap, Txt } from '../common';
import { VisitCover } from './VisitCover';

export function VisitCard({ visit }: { visit: Visit }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { title, subtitle, waypoints, totals } = useVisitHeading(visit);
  const figures = dotted(
    totals.distanceM > 0 && say.distance(totals.distanceM),
    totals.elapsedS > 0 && say.duration(totals.elapsedS),
    totals.photos > 0 && t('journal.photoCount', { count: totals.photos }),
  );
  return (
    <Tap onPress={() => navigation.navigate('Visit', { visitId: visit.id })} style={styles.card}>
      <VisitCover waypoints={waypoints} parkId={visit.parkIds[0]}>
        <Txt variant="figure" tone="onFill">
          {title}
        </Txt>
        <Txt variant="detail" tone="text">
          {dotted(subtitle, figures)}
        </Txt>
      </VisitCover>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: palette.hairline },
});
