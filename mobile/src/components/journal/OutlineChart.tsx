// The elevation profile of some tracks, end to end.
import type { TracePoint } from '@guide/core/model';
import { trackProfile } from '@guide/core/track';
import { useMemo } from 'react';
import { HeightChart } from '../common';

export function OutlineChart({ outline }: { outline: readonly TracePoint[] }) {
  const samples = useMemo(() => trackProfile(outline), [outline]);
  return <HeightChart samples={samples} />;
}
