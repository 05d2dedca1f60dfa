// The bottom card of the map during a visit: today's stops, one at a time, each ready to be guided.
import { lightLeft } from '@guide/core/daylight';
import type { Trip } from '@guide/core/model';
import { MINUTE_MS } from '@guide/core/time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { toast } from '../../services/prompts';
import { endVisit, startVisit } from '../../services/trips/currentTrip';
import { useAppSelector } from '../../store/appStore';
import { selectVisit } from '../../store/journal';
import { space } from '../../theme';
import { ActionButton, GlyphButton, ItemRow, Panel, Pill, PillRow, Txt } from '../common';
import { useGuideTo } from '../guidance/useGuideTo';
import { useVisitStops, type VisitStop } from './useVisitStops';

export function TodayCard() {
  const visit = useVisitStops();
  return visit && <VisitDay {...visit} />;
}

function VisitDay({ trip, stops }: { trip: Trip; stops: VisitStop[] }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const guideTo = useGuideTo();
  const nowMs = useNow();
  const hasRecap = useAppSelector(state => !!selectVisit(state, trip.id));
  const [chosenId, choose] = useState<string>();
  // The day goes on from the last stop reached. Being at the tent says nothing of the plan.
  const doneCount = stops.map(({ reached, goal }) => reached && !goal.homeward).lastIndexOf(true) + 1;
  const toCome = stops.slice(doneCount).filter(({ reached }) => !reached);
  const nextWalk = doneCount === 0 ? toCome.find(({ walk }) => walk?.route) : undefined;
  const chosen = stops.find(({ id }) => id === chosenId) ?? nextWalk ?? toCome.at(0);
  const route = chosen?.walk?.route;
  const tooLate = route && lightLeft(nowMs, chosen.place).leftMs < route.minutes * MINUTE_MS;

  async function end() {
    await endVisit();
    const recap = { label: t('trips.recap'), onPress: () => navigation.navigate('Visit', { visitId: trip.id }) };
    toast(t('trips.visit.ended'), hasRecap ? recap : { label: t('common.undo'), onPress: () => startVisit(trip) });
  }

  return (
    <Panel floating style={styles.card}>
      <ItemRow
        title={chosen?.name ?? trip.name}
        details={chosen ? chosen.details : t(stops.length > 0 ? 'trips.visit.allDone' : 'trips.visit.nothing')}
        onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
        trailing={<GlyphButton icon="close" label={t('trips.visit.end')} onPress={end} />}
      />
      {!!chosen?.walk?.closed.length && (
        <Txt variant="detail" tone="warning">
          {t(route ? 'guidance.detoured' : 'trips.closure.noWay')}
        </Txt>
      )}
      {tooLate && (
        <Txt variant="detail" tone="warning">
          {t('trips.visit.afterDark')}
        </Txt>
      )}
      {stops.length > (chosen ? 1 : 0) && (
        <PillRow scrolls>
          {stops.map(({ id, name, reached }) => (
            <Pill
              key={id}
              label={name}
              icon={reached ? 'check' : undefined}
              on={id === chosen?.id}
              onPress={() => choose(id)}
            />
          ))}
        </PillRow>
      )}
      {chosen && (
        <ActionButton
          icon={route ? 'map-marker-path' : 'sign-direction'}
          label={t(route ? 'guidance.follow' : 'guidance.guideMe')}
          spoken={t(route ? 'guidance.followNamed' : 'guidance.guideMeTo', { name: chosen.name })}
          onPress={() => guideTo(chosen.goal)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6, paddingBottom: space.gap, gap: space.tight } });
