// The closures and warnings that mark a park wherever it is listed.
import { isSerious, type Advisory } from '@guide/core/model';
import { useMemo } from 'react';
import { useAdvisoriesInForce } from './usePark';

/** Each park's most severe advisory in force, leaving out mere notices that close nothing. */
export function useParkAlerts(): Map<string | null, Advisory> {
  const advisories = useAdvisoriesInForce();
  return useMemo(() => {
    const serious = advisories.filter(isSerious);
    return new Map(serious.reverse().map(advisory => [advisory.parkId, advisory]));
  }, [advisories]);
}
