// The address of every screen, and a quick way from one to the next.
import type { GuideServer } from './servers';
import { TEST_DATA } from './settings';
import type { Visitor } from './visitor';
import { importArchive, longestWalk, visitArchive } from './visits';

export const PLAIN = [
  'Search',
  'Map',
  'More',
  'About',
  'Sos',
  'Contacts',
  'Advisories',
  'News',
  'Events',
  'Packs',
  'Account',
  'Friends',
  'Compass',
  'NewWaypoint',
  'MapSearch',
];
export const JOURNAL = ['journal', 'tracks', 'waypoints', 'maps'].map(section => `MyTrips?section=${section}`);

export async function publishedScreens(server: GuideServer) {
  const { parks, trails, advisories, news, events } = await server.published();
  const trail = trails.find(({ parkId, kind }) => parkId === 'heron-lake' && kind === 'trail')!;
  return [
    'Home',
    ...['Park', 'ParkTrails', 'Gallery', 'Reserve', 'PlanTrip'].map(screen => `${screen}?parkId=heron-lake`),
    `Park?parkId=${parks.find(park => !park.sample)!.id}`,
    'Search?query=cascada',
    'Compare?parkIds=heron-lake,hemlock-gorge',
    `Trail?trailId=${trail.id}`,
    `Advisory?advisoryId=${advisories.find(advisory => advisory.closedTrailIds.length > 0)!.id}`,
    `NewsItem?newsId=${news[0].id}`,
    `Event?eventId=${events[0].id}`,
  ];
}

/** Puts a trip, its track and three photos on the phone. */
export async function ownScreens(visitor: Visitor, server: GuideServer) {
  const walk = longestWalk(await server.published());
  const sights = [{ type: 'view', title: 'Mirador de las garzas al atardecer' }, { type: 'plant' }, { type: 'animal' }];
  const visit = await visitArchive({
    ...walk,
    sights,
    realPhotos: !!TEST_DATA,
    tripName: 'Fin de semana con los abuelos',
  });
  await importArchive(visitor, visit.bytes);
  await visitor.moveTo(walk.points[20]);
  const [waypointId, tripId] = [visit.waypoints[0].id, visit.track.tripId];
  return [
    ...JOURNAL,
    `Track?trackId=${visit.track.id}`,
    ...['Waypoint', 'EditWaypoint', 'PlaceWaypoint', 'WaypointPhotos'].map(
      screen => `${screen}?waypointId=${waypointId}`,
    ),
    ...['Trip', 'TripPacking', 'TripBooking', 'LeavePlan'].map(screen => `${screen}?tripId=${tripId}`),
    ...['TripDay', 'MakeWalk', 'SuggestWalk'].map(screen => `${screen}?tripId=${tripId}&day=0`),
    `Visit?visitId=${tripId}`,
    `Share?kind=visit&id=${tripId}`,
  ];
}

/** Goes there as the browser's Forward button would, with no new launch. */
export async function showScreen({ page }: Visitor, screen: string) {
  await page.evaluate(path => {
    history.pushState(null, '', path);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${screen}`);
}

export const scaleText = ({ page }: Visitor, scale: number) =>
  page.evaluate(px => (document.documentElement.style.fontSize = `${px}px`), 16 * scale);
