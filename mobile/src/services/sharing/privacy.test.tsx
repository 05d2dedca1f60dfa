// Everything that reaches the share sheet, made by the real services and the real drawing page.
import { createHash } from 'node:crypto';
import { readGpx } from '@guide/core/formats';
import { NO_VISIT_EDITS } from '@guide/core/visit';
import { render } from '@testing-library/react-native';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { Provider } from 'react-redux';
import { phone } from '../../../test/phone';
import { StudioHost } from '../../components/sharing/StudioHost';
import { appStore } from '../../store/appStore';
import { selectVisits } from '../../store/journal';
import { waypointRecords } from '../records';
import { draftShare, drawPicture } from './draft';
import { shareOut } from './shareOut';
import { shareWaypoint, storyCaption } from './shareWaypoint';
import { gpxFile, kmzFile, pageFile, pictureFile } from './storyFiles';
import { trackSubject, visitSubject, waypointSubject } from './subjects';
import { aTrack, aWaypoint, openPhone, saveOuting, START_MS, steps, uuid } from './test/outing';

jest.setTimeout(120_000);
beforeAll(openPhone);
beforeEach(
  () =>
    void render(
      <Provider store={appStore}>
        <StudioHost />
      </Provider>,
    ),
);

/** Every photo is ticked, which is the most that a visitor can send. */
async function everyOutput(subject, shape = 'square', limit = 'exact') {
  const draft = await draftShare(subject, { limit, trimEnds: true, leftOutIds: [] });
  const picture = pictureFile(draft, await drawPicture(draft, shape));
  await shareOut({
    title: draft.story.title,
    text: storyCaption(draft.story),
    files: [picture, gpxFile(draft), kmzFile(draft), pageFile(draft)],
  });
  const { subject: title, text, files } = phone.state.shares.pop()!;
  const [jpeg, gpx, kmz, page] = files.map(file => Buffer.from(file.bytes));
  const { 'doc.kml': kml, ...photos } = unzipSync(kmz);
  const digest = bytes => createHash('sha1').update(bytes).digest('hex');
  return {
    ...{
      title,
      text,
      names: files.map(file => file.name),
      picture: digest(jpeg),
      gpx: String(gpx),
      kml: strFromU8(kml),
    },
    photos: Object.entries(photos).map(([name, bytes]) => [name, digest(bytes)]),
    page: String(page).replace(/base64,[^"]+/g, digest),
  };
}

const theVisit = (edits = {}) => visitSubject(selectVisits(appStore.getState())[0], { ...NO_VISIT_EDITS, ...edits });

/** A walk on which the second and third photos were each taken at some step, during a stop there. */
function saveWalk(stepOf: number[], privacy: (string | null)[], hiddenPark = 'heron') {
  const stopsBefore = step => stepOf.filter(stop => stop < step).length;
  const points = steps(1, 100).map((point, i) => ({ ...point, t: point.t + stopsBefore(i) * 120_000 }));
  const taken = step => {
    const { lat, alt, t } = points[step];
    return {
      lat,
      elevationM: alt,
      trailName: `Trail ${step}`,
      accM: step,
      createdAt: new Date(t).toISOString(),
      trackId: uuid(1),
    };
  };
  const waypoints = [
    aWaypoint(1, { ...taken(50), createdAt: new Date(START_MS + 600_000).toISOString() }),
    aWaypoint(2, { ...taken(stepOf[0]), type: 'plant', privacy: privacy[0] }),
    aWaypoint(3, { ...taken(stepOf[1]), privacy: privacy[1], parkId: hiddenPark }),
  ];
  return saveOuting({ track: aTrack(points, { climbM: 50 }), waypoints });
}

test('no output changes with where or when a park-only or hidden photo was taken', async () => {
  const stepOf = fc.tuple(fc.nat(98), fc.nat(98));
  const choices = fc.record({
    kind: fc.constantFrom('visit', 'track'),
    shape: fc.constantFrom('square', 'story', 'wide'),
  });
  async function outputs(where, hiddenPark, { kind, shape }) {
    const { track, waypoints } = await saveWalk(where, [null, 'hidden'], hiddenPark);
    const all = [await everyOutput(kind === 'visit' ? theVisit() : trackSubject(track, waypointRecords.get()), shape)];
    for (const waypoint of waypoints.slice(1)) {
      await shareWaypoint(waypoint);
      all.push(phone.state.shares.pop(), await everyOutput(waypointSubject(waypoint), shape));
    }
    return all;
  }
  await fc.assert(
    fc.asyncProperty(stepOf, stepOf, choices, async (here, there, chosen) => {
      expect(await outputs(here, 'heron', chosen)).toEqual(await outputs(there, 'otter', chosen));
    }),
    { seed: 7, numRuns: 4, endOnFailure: true },
  );
});

test('an exact photo does move in the picture and in every file', async () => {
  await saveWalk([10, 80], ['exact', 'exact']);
  const here = await everyOutput(theVisit());
  await saveWalk([80, 10], ['exact', 'exact']);
  const there = await everyOutput(theVisit());
  for (const output of ['picture', 'gpx', 'kml', 'page']) expect(here[output]).not.toEqual(there[output]);
  expect(readGpx(here.gpx).waypoints.map(place => place.name)).toEqual(['Sight 2', 'Sight 1', 'Sight 3']);
});

test('a hidden share names no park and holds no coordinate', async () => {
  await saveWalk([10, 80], ['exact', 'exact']);
  const { picture, photos, ...words } = await everyOutput(theVisit(), 'square', 'hidden');
  expect(words.title).toBe('A day outside');
  expect(photos).toHaveLength(3);
  expect(JSON.stringify(words)).not.toMatch(/heron|Trail \d|-77\.|40\.0/i);
});

test('hidden photos start out of a visit, and all unpinned ones out of a track', async () => {
  const { track, waypoints } = await saveWalk([10, 80], [null, 'hidden']);
  const [, plant, hidden] = waypoints.map(waypoint => waypoint.photos[0].id);
  expect(theVisit().leftOutIds).toEqual([hidden]);
  expect(trackSubject(track, waypointRecords.get()).leftOutIds).toEqual([plant, hidden]);
});

test('no output shows a detour or a long stop at a plant whose photo is left out', async () => {
  async function outputsWithDetourAt(step: number) {
    const aside = (n, north) => ({ ...steps(step + north, step + north)[0], lng: -77 + n / 1e4 });
    const detour = [...Array(20).keys()].map(i => aside(10 - Math.abs(10 - i), Math.floor(i / 4)));
    const points = [...steps(1, step - 1), ...detour, ...steps(step + 5, 100)].map((point, i) => ({
      ...{ ...point, alt: null },
      t: START_MS + i * 10_000 + (i > step + 9 ? 1_200_000 : 0),
    }));
    const plant = aWaypoint(2, { type: 'plant', lat: detour[10].lat, lng: detour[10].lng });
    const { track, waypoints } = await saveOuting({ track: aTrack(points), waypoints: [plant] });
    return everyOutput(trackSubject(track, waypoints.slice(1)));
  }
  await waypointRecords.reconcileAll(waypoint => ({ ...waypoint, privacy: 'exact', trackId: null }));
  const here = await outputsWithDetourAt(30);
  expect(here).toEqual(await outputsWithDetourAt(65));
  expect(new Set(readGpx(here.gpx).tracks[0].points.map(({ lng, t }) => `${lng} ${t}`))).toEqual(new Set(['-77 null']));
});

test.each(['<script>alert(1)</script>', '=1+1', '"><img src=x> {{park}} $t(common.save)'])(
  '%s stays text',
  async words => {
    const waypoints = [1, 2, 3].map(n => aWaypoint(n, { title: words, note: words, trailName: words }));
    await saveOuting({ track: aTrack(steps(1, 100), { name: words }), waypoints });
    const { text, names, gpx, kml, page } = await everyOutput(theVisit({ title: words, note: words }));
    expect(text.split('\n')[0]).toBe(words);
    expect(names.join(' ')).not.toMatch(/[<>="/]/);
    expect(readGpx(gpx)).toMatchObject({
      name: words,
      tracks: [{ name: words }],
      waypoints: waypoints.map(() => ({ name: words, note: words })),
    });
    for (const markup of [kml, page]) expect(markup).not.toMatch(/<script|<img src=x/);
    for (const balloon of kml.match(/<description>.*?<\/description>/g)!)
      expect(balloon).not.toMatch(/&lt;script|&lt;img src=x/);
    expect(page).toContain(`<h1>${words.replace(/"/g, '&quot;').replace(/</g, '&lt;').replace(/>/g, '&gt;')}</h1>`);
    expect(page).not.toMatch(/src="(?!data:)/);
  },
);
