import fc from 'fast-check';
import { privacyOf } from '../model';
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
