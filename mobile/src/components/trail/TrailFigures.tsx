// A trail's length, climb and walking time, over its elevation profile.
import { profileOf, walkingMinutes, type TrailRoute, type TrailSummary } from '@guide/core/trails';
import { useMemo } from 'react';
import { useWords } from '../../hooks/useWords';
import { Figures, HeightChart, Panel, Txt } from '../common';

export function TrailFigures({ trail, route }: { trail: TrailSummary; route?: TrailRoute }) {
  const { t, say } = useWords();
  const { lengthM, climbM, loop } = trail;
  const samples = useMemo(() => (route ? profileOf(route.line) : []), [route]);
  const minutes = walkingMinutes(lengthM, climbM);
  const backMinutes = walkingMinutes(lengthM, route?.descentM ?? null);
  return (
    <Panel>
      <Figures
        items={[
          { value: say.distance(lengthM), label: t(loop ? 'parks.trail.length' : 'parks.trail.oneWay') },
          ...(climbM === null ? [] : [{ value: say.height(climbM), label: t('common.stats.climb') }]),
          { value: say.duration(minutes * 60), label: t('common.stats.walking') },
        ]}
      />
      <HeightChart samples={samples} height={84} />
      {route && samples.length < 2 && <Txt variant="detail">{t('parks.trail.noHeights')}</Txt>}
      {route && !loop && (
        <Txt variant="detail">
          {t('parks.trail.bothWays', {
            distance: say.distance(2 * lengthM),
            time: say.duration((minutes + backMinutes) * 60),
          })}
        </Txt>
      )}
    </Panel>
  );
}
