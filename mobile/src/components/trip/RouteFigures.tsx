// A route's profile over its distance, climb and time.
import type { TripStop } from '@guide/core/model';
import { profileOf, type TrailRoute } from '@guide/core/trails';
import { shapeOf } from '@guide/core/trip';
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import { Figures, HeightChart } from '../common';

export function RouteFigures({
  route,
  use,
  chartHeight = 44,
}: {
  route: TrailRoute;
  use: TripStop['use'];
  chartHeight?: number;
}) {
  const { t, say } = useWords();
  const profile = useMemo(() => profileOf(route.line), [route]);
  return (
    <>
      <HeightChart samples={profile} height={chartHeight} bare />
      <Figures
        items={[
          { value: say.distance(route.distanceM), label: t(`trips.shape.${shapeOf(route)}`) },
          ...(route.climbM === null ? [] : [{ value: say.height(route.climbM), label: t('common.stats.climb') }]),
          {
            value: say.duration(route.minutes * 60),
            label: t(use === 'hike' ? 'common.stats.walking' : 'common.stats.time'),
          },
        ]}
      />
    </>
  );
}
