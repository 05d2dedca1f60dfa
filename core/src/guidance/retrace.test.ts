import { lineLengthM, metresBetween, toLatLng } from '../geo';
import { asPoints } from '../track/test/steps';
import { knownRuns, walkBackAlong } from '.';
import { fixesThrough, spot } from './test/paths';

const trackThrough = (text, seg = 0) =>
  asPoints(fixesThrough(text.split(' ').map(pair => pair.split(',').map(Number))), seg);

test('leads from the end of a track to its start, with its bends', () => {
  const walk = walkBackAlong(trackThrough('0,0 0,300 200,300'))!;
  expect(metresBetween(toLatLng(walk.line.at(-1)!), spot(0, 0))).toBeLessThan(1);
  expect(walk.cues.map(cue => cue.turn)).toEqual(['start', 'left', 'arrive']);
});

test('skips a side trip, but never cuts between the legs of a switchback', () => {
  expect(lineLengthM(walkBackAlong(trackThrough('0,0 0,200 300,200 0,200 0,400'))!.line)).toBeCloseTo(400, -1.5);
  expect(lineLengthM(walkBackAlong(trackThrough('0,0 100,15 0,30 100,45'))!.line)).toBeCloseTo(303, -1.5);
});

test('marks the ground crossed during a pause as unknown', () => {
  const walk = walkBackAlong([...trackThrough('0,0 0,100'), ...trackThrough('0,400 0,600', 1)])!;
  expect(knownRuns(walk).map(run => Math.round(lineLengthM(run)))).toEqual([200, 100]);
});

test('has nothing to retrace at the start', () => {
  expect(walkBackAlong([])).toBeNull();
  expect(walkBackAlong(trackThrough('0,0 0,10'))).toBeNull();
});
