// Moves the map when a card opens over the very place that was tapped.
import { bboxContains, METRES_PER_DEGREE } from '@guide/core/geo';
import type { LatLng } from '@guide/core/model';
import { useEffect, useEffectEvent } from 'react';
import type { SceneCamera, SceneView } from '../map/scene';
import { metresPerPointOf } from './ScaleBar';

/** The map's bottom inset reaches this far above the card, where a pin can still be seen. */
const ABOVE_CARD = 40;

export function useTappedInView(
  place: LatLng | undefined,
  view: SceneView | undefined,
  bottomInset: number,
  show: (camera: SceneCamera) => void,
) {
  const reveal = useEffectEvent(() => {
    if (!place || !view || !bboxContains(view.bbox, place)) return;
    const fromBottom = ((place.lat - view.bbox[1]) * METRES_PER_DEGREE) / metresPerPointOf(view);
    if (fromBottom < bottomInset - ABOVE_CARD) show({ center: { lat: place.lat, lng: place.lng } });
  });
  useEffect(() => reveal(), [place, bottomInset]);
}
