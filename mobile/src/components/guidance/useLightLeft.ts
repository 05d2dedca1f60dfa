// The daylight left where the visitor is.
import { lightLeft, type LightLeft } from '@guide/core/daylight';
import { useMemo } from 'react';
import { useRoughPlace } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';

export function useLightLeft(): LightLeft | null {
  const place = useRoughPlace();
  const nowMs = useNow(30_000);
  return useMemo(() => place && lightLeft(nowMs, place), [nowMs, place]);
}
