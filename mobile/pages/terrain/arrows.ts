// Arrowheads along a line, spaced by the screen, so they are placed again at each zoom.
import L from 'leaflet';

const SPACING_PX = 18;
const ARM_PX = 3;
/** Bends smaller than this would only set the arrowheads askew. */
const SMOOTHING_PX = 1.5;

export function arrowheadsAlong(map: L.Map, places: L.LatLng[]): L.LatLng[][] {
  const points = L.LineUtil.simplify(
    places.map(place => map.project(place)),
    SMOOTHING_PX,
  );
  const heads: L.LatLng[][] = [];
  let nextPx = SPACING_PX * 0.7;
  for (let i = 1; i < points.length; i++) {
    const lengthPx = points[i].distanceTo(points[i - 1]);
    for (; nextPx < lengthPx; nextPx += SPACING_PX) {
      const way = points[i].subtract(points[i - 1]).divideBy(lengthPx);
      const tip = points[i - 1].add(way.multiplyBy(nextPx));
      const tail = tip.subtract(way.multiplyBy(ARM_PX));
      const aside = L.point(-way.y, way.x).multiplyBy(ARM_PX);
      heads.push([tail.add(aside), tip, tail.subtract(aside)].map(point => map.unproject(point)));
    }
    nextPx -= lengthPx;
  }
  return heads;
}
