// A trail drawn on its park, with its ends and its parking.
import { bboxAround, bboxOf, padBbox } from '@guide/core/geo';
import type { Facility, Trail } from '@guide/core/model';
import type { TrailRoute, TrailSummary } from '@guide/core/trails';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useClosedTrailIds } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { mapInk } from '../../theme';
import { MapPreview } from '../map/MapPreview';
import { endPins, facilityPin, routeLine } from '../map/sceneParts';

interface TrailMapProps {
  trail: TrailSummary;
  segments?: Trail[];
  route?: TrailRoute;
  lot?: Facility;
}

export function TrailMap({ trail, segments, route, lot }: TrailMapProps) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const closedIds = useClosedTrailIds();
  const { bbox, layers } = useMemo(() => {
    const lines = (segments ?? []).map(({ id, geometry }) => ({
      ...routeLine(id, geometry.coordinates),
      ...(closedIds.has(id) && { color: mapInk.closed }),
    }));
    const pins = [
      ...(lot ? [{ ...facilityPin(lot, say), label: undefined, minZoom: undefined }] : []),
      ...endPins(route?.line ?? []),
    ];
    const extent = bboxOf(lines.flatMap(line => line.path));
    return { bbox: extent ? padBbox(extent, 60) : bboxAround(trail, 800), layers: [{ id: 'trail', lines, pins }] };
  }, [trail, segments, route, lot, closedIds, say]);
  return (
    <MapPreview
      bbox={bbox}
      layers={layers}
      height={250}
      label={t('parks.park.mapOf', { name: trail.name })}
      onPress={() => navigation.navigate('Map', { trailId: trail.id })}
    />
  );
}
