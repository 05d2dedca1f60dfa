// Says that a planned walk is closed or gone, and what can be done instead.
import type { TripStop } from '@guide/core/model';
import type { TrailRoute } from '@guide/core/trails';
import { walkOfRoute, type PlannedWalk } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useWords } from '../../hooks/useWords';
import { loadParkNetwork } from '../../services/parkLines';
import { VisitorError } from '../../services/prompts';
import { saveStop } from '../../services/trips/tripEdits';
import { palette } from '../../theme';
import { ActionButton, Panel, Txt } from '../common';
import { closedNames } from './stopWords';

export function ClosureNotice({ tripId, stop, walk }: { tripId: string; stop: TripStop; walk: PlannedWalk }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { planned, route, closed } = walk;
  if (planned && closed.length === 0) return null;
  const what = planned ? t('trips.closure.closed', { names: closedNames(closed, say) }) : t('trips.closure.unmapped');

  if (!planned || !route) {
    const findAnother = () => navigation.navigate('SuggestWalk', { tripId, day: String(stop.day), stopId: stop.id });
    return (
      <Panel edge={palette.destructiveText}>
        <Txt role="alert">{planned ? `${what} ${t('trips.closure.noWay')}` : what}</Txt>
        <ActionButton kind="outline" label={t('trips.closure.findAnother')} onPress={findAnother} />
      </Panel>
    );
  }

  async function keep(wayRound: TrailRoute) {
    const kept = walkOfRoute(await loadParkNetwork(stop.parkId ?? ''), wayRound, stop.use);
    if (!kept) throw new VisitorError(t('trips.draw.tooManyPoints'));
    await saveStop(tripId, { ...stop, ...kept });
  }
  const rerouted = t('trips.closure.rerouted', {
    now: say.distance(route.distanceM),
    was: say.distance(planned.distanceM),
  });
  return (
    <Panel edge={palette.warning}>
      <Txt>{`${what} ${rerouted}`}</Txt>
      <ActionButton kind="outline" icon="directions-fork" label={t('trips.closure.keep')} onPress={() => keep(route)} />
    </Panel>
  );
}
