import fc from 'fast-check';
import { offsetByMetres, toLatLng } from '../geo';
import { seededRandom } from '../track/test/outings';
import { reversedWalk, walkSeenFrom, WayGuide } from '.';
import { fixesThrough, spot, walkThrough } from './test/paths';

const corners = text => text.split(' ').map(pair => pair.split(',').map(Number));
const ELL = corners('0,0 0,300 200,300');

function follow(walkCorners, fixes, target?) {
  const walk = walkCorners && walkThrough(...walkCorners);
  const guide = new WayGuide(walk, target ?? toLatLng(walk.line.at(-1)));
  return fixes.map(fix => guide.update(fix));
}
const said = ({ instruction }) => (instruction.kind === 'cue' ? instruction.cue.turn : instruction.kind);
const story = steps => steps.map(said).filter((word, index, all) => word !== all[index - 1]);
const buzzes = steps => steps.filter(step => step.alert).map(said);

test('counts down to each turn and arrives once', () => {
  const steps = follow(ELL, fixesThrough(ELL));
  expect(story(steps)).toEqual(['start', 'right', 'arrive', 'arrived']);
  expect(steps[40]).toMatchObject({ leftM: expect.closeTo(300, 0), instruction: { inM: expect.closeTo(100, 0) } });
  expect(buzzes(steps)).toEqual(['arrived']);
});

test('buzzes after a missed turn, points back to the route, and carries on once it is regained', () => {
  const steps = follow(ELL, fixesThrough(corners('0,0 0,380 0,300 200,300')));
  expect(story(steps)).toEqual(['start', 'right', 'offRoute', 'right', 'arrive', 'arrived']);
  expect(buzzes(steps)).toEqual(['offRoute', 'arrived']);
  const { beeline } = steps.find(step => step.alert).instruction;
  expect(beeline.bearing).toBeCloseTo(180, 0);
  expect(beeline.distanceM).toBeLessThan(50);
});

test('buzzes three times at most for someone who keeps walking away', () => {
  expect(buzzes(follow(ELL, fixesThrough(corners('0,0 0,1200'))))).toHaveLength(3);
});

test.each([
  ['far off the line', spot(-250, 100), 5],
  ['on its end', spot(200, 300), 5],
  ['back along it', spot(0, 40), 5],
  ['rough for a minute', spot(-250, 100), 80],
])('is not misled by a fix that is %s', (_, place, acc) => {
  const fixes = fixesThrough(ELL);
  for (const fix of fixes.slice(25, acc > 50 ? 40 : 26)) Object.assign(fix, place, { acc });
  expect(story(follow(ELL, fixes))).toEqual(['start', 'right', 'arrive', 'arrived']);
});

test('says so when the visitor walks the wrong way', () => {
  const steps = follow(ELL, fixesThrough(corners('0,0 0,200 0,100 0,280')));
  expect(story(steps)).toEqual(['start', 'right', 'wrongWay', 'right']);
  expect(buzzes(steps)).toEqual(['wrongWay']);
});

test('leads to the line first, without a buzz, and from its end to a place beside it', () => {
  const steps = follow(ELL, fixesThrough(corners('-150,0 0,0 0,300 200,300 200,380')), spot(200, 380));
  expect(story(steps)).toEqual(['join', 'start', 'right', 'arrive', 'direct', 'arrived']);
  expect(steps[0].leftM).toBeCloseTo(730, 0);
  expect(buzzes(steps)).toEqual(['arrived']);
});

test('gives a bearing where there is no walk', () => {
  const steps = follow(null, fixesThrough(corners('0,0 100,0')), spot(100, 0));
  expect(steps[0].instruction.beeline).toMatchObject({
    bearing: expect.closeTo(90, 0),
    distanceM: expect.closeTo(100, 0),
  });
  expect(story(steps)).toEqual(['direct', 'arrived']);
});

test('takes an early turn on an out-and-back walk as the way home', () => {
  const steps = follow(corners('0,0 0,500 0,0'), fixesThrough(corners('0,0 0,250 0,0')));
  expect(buzzes(steps)).toEqual(['arrived']);
});

test('under forest noise it raises no false alarm, and arrives only at the end, on loops, hairpins and out-and-backs', () => {
  const shapes = ['0,0 0,300 300,300 300,0 0,0', '0,0 0,400 0,0', '0,0 90,12 0,24 90,36 0,48 90,60 90,200'].map(
    corners,
  );
  fc.assert(
    fc.property(fc.constantFrom(...shapes), fc.nat(), (shape, seed) => {
      const { normal } = seededRandom(seed);
      let [east, north] = [0, 0];
      const fixes = fixesThrough(shape, 1.25).map(fix => {
        [east, north] = [east, north].map(error => 0.967 * error + 2 * normal());
        return { ...fix, ...offsetByMetres(fix, east, north), acc: 13 };
      });
      const steps = follow(shape, fixes);
      expect(buzzes(steps).filter(word => word !== 'arrived')).toEqual([]);
      expect(said(steps.at(-45))).not.toBe('arrived');
      expect(steps.at(-1).leftM).toBeLessThan(35);
    }),
    { seed: 11, numRuns: 90 },
  );
});

test('a reversed walk mirrors its turns and takes the names that lie ahead', () => {
  const walk = walkThrough(...ELL);
  const named = { ...walk, cues: walk.cues.map((cue, index) => ({ ...cue, name: index ? 'Ridge' : 'Creek' })) };
  expect(reversedWalk(named).cues.map(({ turn, name, atM }) => [turn, name, Math.round(atM)])).toEqual([
    ['start', 'Ridge', 0],
    ['left', 'Creek', 200],
    ['arrive', 'Creek', 500],
  ]);
  expect(walkSeenFrom(walk, spot(220, 300)).line[0]).toEqual(walk.line[2]);
  expect(walkSeenFrom(walk, spot(0, 200))).toBe(walk);
});
