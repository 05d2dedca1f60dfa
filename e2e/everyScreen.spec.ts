// Opens every screen, empty and full, and checks its layout and accessibility. Each leaves a screenshot to look at.
import { expect, test } from './support/app';
import { layoutFaults } from './support/layout';
import type { GuideServer } from './support/servers';
import { TEST_DATA } from './support/settings';
import type { Visitor } from './support/visitor';
import { importArchive, longestWalk, visitArchive } from './support/visits';

const PROFILES = [
  { name: 'en-390', locale: 'en-US', width: 390, height: 844, textScale: 1, offline: false },
  { name: 'es-320-offline', locale: 'es-US', width: 320, height: 568, textScale: 1, offline: true },
  { name: 'es-390-large', locale: 'es-US', width: 390, height: 844, textScale: 2, offline: false },
];

const PLAIN = [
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
const JOURNAL = ['journal', 'tracks', 'waypoints', 'maps'].map(section => `MyTrips?section=${section}`);

async function publishedScreens(server: GuideServer) {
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
async function ownScreens(visitor: Visitor, server: GuideServer) {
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

test.describe.configure({ mode: 'parallel' });

for (const { name, locale, width, height, textScale, offline } of PROFILES) {
  test(`every screen is whole and accessible: ${name}`, async ({ anotherVisitor, server }) => {
    test.setTimeout(900_000);
    const visitor = await anotherVisitor({ locale, viewport: { width, height } });
    const { page } = visitor;
    const faults: string[] = [];
    let count = 0;

    async function inspect(screens: string[]) {
      await visitor.setOffline(offline);
      for (const screen of screens) {
        await visitor.open(`/app/${screen}`);
        await page.evaluate(scale => (document.documentElement.style.fontSize = `${16 * scale}px`), textScale);
        await expect(visitor.text(/^(Loading|Cargando)…$/)).toBeHidden();
        await page.waitForTimeout(500);
        await visitor.shot(`${name}/${String(++count).padStart(2, '0')}-${screen.split('?')[0]}`);
        const broken = (await visitor
          .text(/Something went wrong|Algo salió mal|Not here any more|Ya no está aquí/)
          .count())
          ? ['Did not open']
          : [];
        // An unknown screen opens Home in its place.
        if (screen !== 'Home' && new URL(page.url()).pathname === '/') broken.push('Is not registered');
        const found = [...broken, ...(await layoutFaults(page)), ...(await visitor.seriousAccessibilityFaults())];
        faults.push(...new Set(found.map(fault => `${screen.split('?')[0]}: ${fault}`)));
      }
      await visitor.setOffline(false);
    }

    await visitor.open('/app/Advisories');
    await expect(visitor.text(/In force now|Vigentes ahora/)).toBeVisible();
    await inspect([...JOURNAL, ...PLAIN, ...(await publishedScreens(server))]);
    await inspect(await ownScreens(visitor, server));
    expect(faults).toEqual([]);
  });
}
