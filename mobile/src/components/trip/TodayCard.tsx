// The bottom card of the map during a visit: today's stops, one at a time, each ready to be guided.
import { lightLeft } from '@guide/core/daylight';
import type { LatLng, Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useCampsitePlace, useVisit } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { endVisit } from '../../services/trips/currentTrip';
import { nameOfStop } from '../../services/trips/stops';
import { space } from '../../theme';
import { ButtonRow, GlyphButton, ItemRow, Panel, Pill, PillRow, Txt } from '../common';
import { FollowButton } from '../guidance/FollowButton';
import { GuideButton } from '../guidance/GuideButton';
import { stopDetails } from './stopWords';

export function TodayCard() {
  const visit = useVisit();
  const campsite = useCampsitePlace(visit?.trip);
  return visit && <VisitDay key={`${visit.trip.id} ${visit.plan.day}`} {...visit} campsite={campsite} />;
}

function VisitDay({ trip, plan, campsite }: { trip: Trip; plan: DayPlan; campsite: LatLng | null }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const nowMs = useNow();
  const [chosenId, choose] = useState<string>();
  const targets = [
    ...plan.stops.flatMap(planned => {
      const { stop, walk } = planned;
      return stop.points.slice(0, 1).map(place => ({ id: stop.id, name: nameOfStop(stop, say), place, walk, planned }));
    }),
    ...(campsite
      ? [{ id: 'campsite', name: t('trips.booking.myCampsite'), place: campsite, walk: null, planned: null }]
      : []),
  ];
  const chosen = targets.find(({ id }) => id === chosenId) ?? targets.find(({ walk }) => walk?.route) ?? targets.at(0);
  const route = chosen?.walk?.route;
  const tooLate = route && chosen && lightLeft(nowMs, chosen.place).leftMs < route.minutes * 60_000;
  return (
    <Panel floating style={styles.card}>
      <ItemRow
        title={chosen?.name ?? trip.name}
        details={
          chosen
            ? dotted(
                route && say.distance(route.distanceM),
                route && say.duration(route.minutes * 60),
                chosen.planned && stopDetails(chosen.planned, plan, say),
              )
            : t('trips.visit.nothing')
        }
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
        trailing={<GlyphButton icon="close" label={t('trips.visit.end')} onPress={endVisit} />}
      />
      {!!chosen?.walk?.closed.length && (
        <Txt variant="detail" tone="warning">
          {t(route ? 'trips.visit.rerouted' : 'trips.closure.noWay')}
        </Txt>
      )}
      {tooLate && (
        <Txt variant="detail" tone="warning">
          {t('trips.visit.afterDark')}
        </Txt>
      )}
      {targets.length > 1 && (
        <PillRow scrolls>
          {targets.map(({ id, name }) => (
            <Pill key={id} label={name} on={id === chosen?.id} onPress={() => choose(id)} />
          ))}
        </PillRow>
      )}
      {chosen && (
        <ButtonRow>
          {route ? (
            <FollowButton
              walk={{ name: chosen.name, line: route.line, cues: route.cues, segmentIds: route.segmentIds }}
            />
          ) : (
            <GuideButton target={{ name: chosen.name, ...chosen.place }} />
          )}
        </ButtonRow>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6, paddingBottom: space.gap, gap: space.tight } });
