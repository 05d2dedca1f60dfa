// One day of the plan, with everything needed to change it.
import type { Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { findPark } from '../../services/catalog';
import { palette, space } from '../../theme';
import { Glyph, ItemRow, Panel, Txt, useSheet } from '../common';
import { AddStopSheet } from './AddStopSheet';
import { DayStops } from './DayStops';
import { StopSheet } from './StopSheet';
import { sunLine } from './stopWords';

export function DayEditor({ trip, plan }: { trip: Trip; plan: DayPlan }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const adder = useSheet();
  const [openId, setOpenId] = useState<string>();
  const open = trip.stops.find(({ id }) => id === openId);
  const where = { tripId: trip.id, day: String(plan.day) };
  const hasTrails = trip.parkIds.some(id => findPark(id)?.trailIds.length);
  return (
    <View style={styles.editor}>
      {plan.sun && (
        <View style={styles.sun}>
          <Glyph name="weather-sunset" size={20} color={palette.warning} />
          <Txt variant="detail" style={styles.grow}>
            {sunLine(plan, say)}
          </Txt>
        </View>
      )}
      <DayStops trip={trip} plan={plan} reorders onOpen={({ stop }) => setOpenId(stop.id)} />
      <Panel style={styles.ways}>
        {hasTrails && (
          <>
            <ItemRow
              icon="clock-star-four-points-outline"
              title={t('trips.suggest.title')}
              details={t('trips.suggest.hint')}
              onPress={() => navigation.navigate('SuggestWalk', where)}
            />
            <ItemRow
              icon="map-marker-path"
              title={t('trips.draw.title')}
              details={t('trips.draw.hint')}
              onPress={() => navigation.navigate('MakeWalk', where)}
            />
          </>
        )}
        <ItemRow
          icon="map-marker-plus-outline"
          title={t('trips.add.stop')}
          details={t('trips.add.stopHint')}
          onPress={adder.open}
        />
      </Panel>
      {!hasTrails && <Txt variant="detail">{t('trips.day.noTrails')}</Txt>}
      {adder.props.visible && <AddStopSheet trip={trip} day={plan.day} onClose={adder.close} />}
      {open && <StopSheet trip={trip} stop={open} onClose={() => setOpenId(undefined)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: space.small },
  sun: { flexDirection: 'row', alignItems: 'center', gap: space.small, marginBottom: space.tight },
  grow: { flex: 1 },
  ways: { paddingVertical: space.small, gap: space.small, marginTop: space.tight },
});
