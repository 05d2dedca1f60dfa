// A real walk in published content, for tests of the whole app.
import { offsetByMetres } from '../../geo';
import type { ContentLists } from '../../model';
import { buildNetwork, routeBetween } from '../../trails';
import { LineRuler } from '..';

/** From a car park to the viewpoint that takes the most turns to reach. */
export function walkToViewpoint({ trails, facilities }: ContentLists, parkId: string) {
  const network = buildNetwork(trails.filter(trail => trail.parkId === parkId));
  const ofType = (type: string) => facilities.filter(place => place.parkId === parkId && place.type === type);
  const [{ start, viewpoint, route }] = ofType('parking')
    .flatMap(from =>
      ofType('viewpoint').map(to => ({ start: from, viewpoint: to, route: routeBetween(network, from, to)! })),
    )
    .filter(walk => walk.route && walk.route.distanceM < 2500)
    .sort((a, b) => b.route.cues.length - a.route.cues.length);
  const ruler = new LineRuler(route.line);
  const asideM = 90;
  return {
    start,
    viewpoint,
    route,
    placeAt: (atM: number) => ruler.placeAt(atM),
    /** A place well clear of the whole route. */
    placeBeside: (atM: number) =>
      [
        [asideM, 0],
        [-asideM, 0],
        [0, asideM],
        [0, -asideM],
      ]
        .map(([east, north]) => offsetByMetres(ruler.placeAt(atM), east, north))
        .sort((a, b) => ruler.bestSpot(b, () => 0).offM - ruler.bestSpot(a, () => 0).offM)[0],
  };
}
