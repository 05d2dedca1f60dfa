// One day's plan on the map. A tap on a stop opens it.
import type { Trip } from '@guide/core/model';
import type { DayPlan } from '@guide/core/trip';
import { useMemo, useState } from 'react';
import { useSteady } from '../../hooks/useSteady';
import { useCampsitePlace } from '../../hooks/useTrip';
import { useWords } from '../../hooks/useWords';
import { NothingHere } from '../common';
import { SceneMap } from '../map/SceneMap';
import { frameOf, planLayer } from './planScene';
import { StopSheet } from './StopSheet';

export function DayMap({ trip, plan }: { trip: Trip; plan: DayPlan }) {
  const { t, say } = useWords();
  const campsite = useCampsitePlace(trip);
  const [openId, setOpenId] = useState<string>();
  const layers = useMemo(() => [planLayer(plan, campsite, say)], [plan, campsite, say]);
  const bbox = useMemo(() => frameOf(layers[0]), [layers]);
  const camera = useSteady(bbox && { bbox });
  const open = trip.stops.find(({ id }) => id === openId);
  if (!camera)
    return <NothingHere icon="map-marker-plus-outline" title={t('trips.day.empty')} body={t('trips.day.emptyMap')} />;
  return (
    <>
      <SceneMap layers={layers} camera={camera} label={t('trips.day.map')} showDot onPinPress={setOpenId} />
      {open && <StopSheet trip={trip} stop={open} onClose={() => setOpenId(undefined)} />}
    </>
  );
}
