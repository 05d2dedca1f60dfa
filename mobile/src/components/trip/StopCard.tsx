// One stop of a day, after the way that leads to it.
import type { DayPlan, Leg, PlannedStop } from '@guide/core/trip';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { datesOfStop, eventOf, nameOfStop, suitsDate } from '../../services/trips/stops';
import { palette, space } from '../../theme';
import { Glyph, ItemRow, Panel, Txt } from '../common';
import { ClosureNotice } from './ClosureNotice';
import { RouteFigures } from './RouteFigures';
import { lookOfStop } from './stopLooks';
import { closedNames, stopDetails } from './stopWords';

const LEG_ICONS = { trail: 'walk', car: 'car', noTrail: 'map-marker-off-outline' } as const;

function LegLine({ leg }: { leg: Leg }) {
  const { t, say } = useWords();
  const route = leg.by === 'trail' ? leg.route : null;
  const way = route
    ? dotted(
        t('trips.leg.trail', { distance: say.distance(route.distanceM) }),
        !!route.climbM && t('trips.leg.climb', { height: say.height(route.climbM) }),
        say.duration(route.minutes * 60),
      )
    : leg.by !== 'trail' && t(`trips.leg.${leg.by}`, { distance: say.distance(leg.straightM) });
  return (
    <View style={styles.leg}>
      <Glyph name={LEG_ICONS[leg.by]} size={18} color={palette.secondary} />
      <View style={styles.grow}>
        <Txt variant="detail">{way}</Txt>
        {leg.closed.length > 0 && (
          <Txt variant="detail" tone="warning">
            {t('trips.closure.closed', { names: closedNames(leg.closed, say) })}{' '}
            {t(route ? 'trips.closure.legRerouted' : 'trips.closure.noWay')}
          </Txt>
        )}
      </View>
    </View>
  );
}

interface StopCardProps {
  tripId: string;
  planned: PlannedStop;
  plan: DayPlan;
  onPress(): unknown;
  /** In place of the chevron. */
  controls?: ReactNode;
}

export function StopCard({ tripId, planned, plan, onPress, controls }: StopCardProps) {
  const { t, say } = useWords();
  const { stop, leg, walk, startsLate } = planned;
  const { icon, edge } = lookOfStop(stop);
  const cramped = useIsCramped();
  const eventDays = datesOfStop(stop);
  const warnings = [
    startsLate && t('trips.light.late'),
    stop.kind === 'event' && !eventOf(stop) && t('trips.stop.eventGone'),
    eventDays && !suitsDate(stop, plan.date) && t('trips.stop.otherDay', { days: say.dayRange(...eventDays) }),
  ];
  return (
    <>
      {leg && <LegLine leg={leg} />}
      <Panel edge={edge} style={[styles.card, !!walk?.route && styles.walkCard]}>
        <ItemRow
          icon={walk?.route && !cramped ? undefined : icon}
          iconColor={edge}
          title={nameOfStop(stop, say)}
          details={stopDetails(planned, plan, say)}
          highlight={stop.note.trim()}
          trailing={controls}
          onPress={onPress}
        />
        {warnings.map(
          text =>
            text && (
              <Txt key={text} variant="detail" tone="warning" style={styles.warning}>
                {text}
              </Txt>
            ),
        )}
        {walk?.route && <RouteFigures route={walk.route} use={stop.use} />}
      </Panel>
      {walk && <ClosureNotice tripId={tripId} stop={stop} walk={walk} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, gap: space.tight },
  walkCard: { paddingBottom: space.card },
  warning: { marginBottom: space.tight },
  leg: { flexDirection: 'row', gap: space.gap, paddingLeft: space.gutter + space.tight, paddingVertical: 2 },
  grow: { flex: 1 },
});
