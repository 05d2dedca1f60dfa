// What to warn of beside a result: a trail's own closure, or its park's most severe advisory.
import type { Destination } from '@guide/core/search';
import { useClosedTrailIds } from '../../hooks/usePark';
import { useParkAlerts } from '../../hooks/useParkAlerts';
import { useWords } from '../../hooks/useWords';
import { closureLabel } from '../trail/trailLabels';

export function useDestinationAlert(): (destination: Destination) => string | undefined {
  const { say } = useWords();
  const alerts = useParkAlerts();
  const closedIds = useClosedTrailIds();
  return destination => {
    const advisory = alerts.get(destination.park.id);
    const isParkWide = advisory?.severity === 'critical' && advisory.closedTrailIds.length === 0;
    if (advisory && (destination.kind === 'park' || isParkWide)) return say.prose(advisory.title);
    return destination.kind === 'trail' ? closureLabel(destination.trail, closedIds) : undefined;
  };
}
