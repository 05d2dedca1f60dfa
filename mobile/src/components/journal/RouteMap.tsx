// A still map of some tracks and their waypoints. Nothing if they have no place.
import { bboxOf, padBbox, toPosition } from '@guide/core/geo';
import { isPlaced, type TracePoint, type Waypoint } from '@guide/core/model';
import { trackLines } from '@guide/core/track';
import type { Received } from '@guide/core/visit';
import { useMemo } from 'react';
import { MapPreview } from '../map/MapPreview';
import { endPins, routeLine, waypointPin } from '../map/sceneParts';

const MARGIN_M = 80;

interface RouteMapProps {
  outline: readonly TracePoint[];
  waypoints: readonly Received['waypoints'][number][];
  label: string;
  onPress?: () => unknown;
}

export function RouteMap({ outline, waypoints, ...rest }: RouteMapProps) {
  const { layers, bbox } = useMemo(() => {
    const lines = trackLines(outline);
    const placed = (waypoints as readonly Waypoint[]).filter(isPlaced);
    return {
      bbox: bboxOf([...lines.flat(), ...placed.map(toPosition)]),
      layers: [
        {
          id: 'route',
          lines: lines.map((line, index) => routeLine(`part${index}`, line)),
          pins: endPins(lines.flat()),
        },
        { id: 'waypoints', pins: placed.map(waypointPin), clustered: true },
      ],
    };
  }, [outline, waypoints]);
  return bbox && <MapPreview {...rest} layers={layers} bbox={padBbox(bbox, MARGIN_M)} height={250} />;
}
