// Turns a design into a park's lines and points: roads, trails, a campground and facilities.
import type { Difficulty, FacilityType } from '@guide/core/model';
import { RADIANS_PER_DEGREE } from '@guide/core/geo';
import type { Course, ParkDesign, Spot } from './design';
import { cellOf } from './grid';
import type { Landform } from './landform';
import { startSurvey, type Build } from './surveyor';

export interface Way {
  line: Spot[];
  name: string;
  uses: string;
  blaze?: string;
  difficulty: Difficulty;
}

export interface Site {
  spot: Spot;
  type: FacilityType;
  name: string;
}

export interface Layout {
  roads: Way[];
  trails: Way[];
  sites: Site[];
  /** The campground's own road, which is also in `roads`. */
  loop: Spot[];
}

const ROAD = { uses: 'hike; bike; motor', difficulty: 'easy' } as const;
const LOOP_M_PER_SITE = 2.9;
const SITE_SETBACK_M = 17;
/** Facilities at one place stand this far round it, so that their pins do not hide each other. */
const SPREAD_M = 34;

function layCampground({ name, bearing, sites: count }: ParkDesign['campground'], gate: Spot) {
  const [sin, cos] = [Math.sin(bearing * RADIANS_PER_DEGREE), Math.cos(bearing * RADIANS_PER_DEGREE)];
  const long = 25 + count * LOOP_M_PER_SITE * 0.8;
  const at = (ahead: number, aside: number): Spot => [
    gate[0] + ahead * sin + aside * cos,
    gate[1] + ahead * cos - aside * sin,
  ];
  const round = (share: number, outM = 0) => {
    const angle = share * Math.PI * 2;
    return at(
      long - Math.cos(angle) * (long + outM),
      Math.sin(angle) * (long * 0.62 + outM) * (1 - Math.cos(angle) * 0.2),
    );
  };
  const sites = Array.from({ length: count }, (_, i): Site => {
    const spot = round(0.09 + (0.82 * i) / (count - 1), i % 2 ? -SITE_SETBACK_M : SITE_SETBACK_M);
    return { spot, type: 'campsite', name: String(i + 1) };
  });
  sites.push(
    { spot: gate, type: 'campground', name },
    { spot: at(long * 0.8, 0), type: 'restroom', name: 'Bathhouse' },
    { spot: at(long * 1.25, 0), type: 'water', name: 'Campground Spigot' },
  );
  return { sites, loop: Array.from({ length: 49 }, (_, i) => (i % 48 === 0 ? gate : round(i / 48))) };
}

export function layOut(design: ParkDesign, land: Landform): Layout {
  const survey = startSurvey(land, design);
  const places = new Map(Object.entries(design.places).map(([name, place]) => [name, survey.settle(place)]));
  function spotOf(stop: Course[number]): Spot {
    const spot = typeof stop === 'string' ? places.get(stop) : survey.settle(stop);
    if (!spot) throw new Error(`${design.id} has no place named ${stop}`);
    return spot;
  }

  /** One line from each named place to the next. */
  function build(course: Course, kind: Build): Spot[][] {
    const ends = course.flatMap((stop, i) => (typeof stop === 'string' ? [i] : []));
    return ends.slice(1).map((end, i) => survey.build(course.slice(ends[i], end + 1).map(spotOf), kind));
  }

  const { loop, sites } = layCampground(design.campground, spotOf(design.campground.place));
  survey.claim(loop);
  for (const [east, north] of places.values())
    survey.claim([
      [east, north],
      [east + 1, north],
    ]);
  const roads = design.roads.flatMap(([name, course]) => build(course, 'road').map(line => ({ ...ROAD, line, name })));
  const trails = design.trails.flatMap(([name, blaze, difficulty, uses, course]) =>
    build(course, difficulty).map(line => ({ line, name, blaze, difficulty, uses })),
  );

  design.facilities.forEach(([place, type, name], i) => {
    const [east, north] = spotOf(place);
    const earlier = design.facilities.slice(0, i).filter(([other]) => other === place).length;
    const around = [0, 3, 1, 4, 2, 5].map((sixth): Spot => [
      east + Math.cos(sixth + 0.6) * SPREAD_M,
      north + Math.sin(sixth + 0.6) * SPREAD_M,
    ]);
    const dry = around.filter(spot => !land.isWet(cellOf(spot)));
    sites.push({ spot: earlier === 0 ? [east, north] : dry[earlier - 1], type, name });
  });
  return { roads: [...roads, { ...ROAD, line: loop, name: 'Campground Loop' }], trails, sites, loop };
}
