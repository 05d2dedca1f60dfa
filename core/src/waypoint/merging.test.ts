import fc from 'fast-check';
import { PLACE_PRIVACIES, privacyOf } from '../model';
import { aWaypoint, uuid } from '../visit/test/outing';
import { mergeWaypoints, withPrivacyDated } from './merging';

const photo = n => ({ id: uuid(n), width: 4, height: 3 });
const idsOf = ({ photos }) => photos.map(({ id }) => id).sort();
const SHARED = [1, 2, 3, 4];

/** What one phone did to the four photos that both had. */
const aVersion = (first: number) =>
  fc.tuple(fc.subarray(SHARED), fc.nat(8)).map(([removed, count]) => {
    const added = Array.from({ length: count }, (_, i) => first + i);
    const photos = [...SHARED.filter(n => !removed.includes(n)), ...added].map(photo);
    return aWaypoint(1, { title: `Phone ${first}`, photos, removedPhotoIds: removed.map(uuid) });
  });

test('a photo goes only if someone removed it, whichever edit is the later, and merging again changes nothing', () => {
  fc.assert(
    fc.property(aVersion(100), aVersion(200), (later, earlier) => {
      const merged = mergeWaypoints(later, earlier);
      const removed = [...later.removedPhotoIds, ...earlier.removedPhotoIds];
      expect(idsOf(merged)).toEqual(
        [...new Set([...idsOf(later), ...idsOf(earlier)])].filter(id => !removed.includes(id)).sort(),
      );
      expect(idsOf(mergeWaypoints(earlier, later))).toEqual(idsOf(merged));
      expect(merged.title).toBe(later.title);
      for (const seen of [later, earlier, merged]) expect(mergeWaypoints(merged, seen)).toBe(merged);
    }),
    { seed: 7 },
  );
});

test.each([
  [{ privacy: 'hidden' }, 'hidden'],
  [{ type: 'plant' }, 'park'],
])('a later retitling elsewhere does not undo %j, but a later choice does', (change, privacy) => {
  const view = aWaypoint(1);
  const guarded = withPrivacyDated({ ...view, ...change, revision: 5 }, view);
  const merged = mergeWaypoints(withPrivacyDated({ ...view, title: 'New', revision: 9 }, view), guarded);
  expect([merged.title, privacyOf(merged)]).toEqual(['New', privacy]);
  const opened = withPrivacyDated({ ...merged, privacy: 'exact', revision: 12 }, merged);
  expect(privacyOf(mergeWaypoints(opened, guarded))).toBe('exact');
});

test('whatever two phones do at once, a merge shows no more than the later edit did, or than either chose', () => {
  const strictness = waypoint => PLACE_PRIVACIES.indexOf(privacyOf(waypoint));
  const aChange = fc.record(
    {
      type: fc.constantFrom('plant', 'view'),
      parkId: fc.constantFrom('heron', null),
      privacy: fc.constantFrom(...PLACE_PRIVACIES),
    },
    { requiredKeys: [] },
  );
  fc.assert(
    fc.property(aChange, aChange, aChange, (start, first, second) => {
      const shared = aWaypoint(1, start);
      const earlier = withPrivacyDated({ ...shared, ...first, revision: 5 }, shared);
      const later = withPrivacyDated({ ...shared, ...second, revision: 9 }, shared);
      const merged = mergeWaypoints(later, earlier);
      expect(strictness(merged)).toBeGreaterThanOrEqual(strictness(later));
      if (later.privacy !== shared.privacy) expect(merged.privacy).toBe(later.privacy);
      else if (earlier.privacy !== shared.privacy)
        expect(strictness(merged)).toBeGreaterThanOrEqual(strictness(earlier));
      for (const seen of [later, earlier]) expect(mergeWaypoints(merged, seen)).toBe(merged);
      // On one phone, an edit stands as it was made.
      expect(mergeWaypoints(earlier, shared)).toBe(earlier);
    }),
    { seed: 7, numRuns: 1000 },
  );
});
