// Prints the way on foot between two places in a park, round today's closures, or null if there is none.
import { parseArgs } from 'node:util';
import { advisoriesInForce, closedTrailIdsOf, type LatLng } from '@guide/core/model';
import { buildNetwork, routeBetween } from '@guide/core/trails';
import { readContentFolder } from '../../backend/src/modules/loading/readContentFolder';

const USAGE = 'Usage: npm run -s try -- route --content DIR --park ID --from LAT,LNG --to LAT,LNG';

function placeIn(text: string, flag: string): LatLng {
  const [lat, lng, ...extra] = text.split(',').map(part => (part.trim() ? Number(part) : NaN));
  if (extra.length === 0 && Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
  throw new Error(`--${flag} must be a latitude and a longitude, such as 42.62192,-72.38239, not "${text}".`);
}

const tenths = (value: number) => Number(value.toFixed(1));

export async function run(args: string[]): Promise<void> {
  const text = { type: 'string' } as const;
  // Not strict, which would take a southern latitude for a flag.
  const { values } = parseArgs({ args, strict: false, options: { content: text, park: text, from: text, to: text } });
  const { content, park, from, to, ...unknown } = values;
  const complete =
    typeof content === 'string' && typeof park === 'string' && typeof from === 'string' && typeof to === 'string';
  if (!complete || Object.keys(unknown).length > 0) throw new Error(USAGE);
  const [start, end] = [placeIn(from, 'from'), placeIn(to, 'to')];

  const { parks, trails, advisories } = await readContentFolder(content);
  if (!parks.some(({ id }) => id === park)) throw new Error(`${content} has no park with the id "${park}".`);
  const network = buildNetwork(trails.filter(({ parkId }) => parkId === park));
  const route = routeBetween(network, start, end, {
    closedIds: closedTrailIdsOf(advisoriesInForce(advisories, Date.now())),
  });
  const answer = route && {
    distanceM: tenths(route.distanceM),
    climbM: route.climbM === null ? null : tenths(route.climbM),
    minutes: tenths(route.minutes),
    steps: route.cues.map(({ turn, atM, name, kind, lat, lng }) => ({ turn, atM: tenths(atM), name, kind, lat, lng })),
  };
  console.log(JSON.stringify(answer));
}
