// The visitor's own words and choice of photos for each visit.
import { NOTE_MAX, type Recap, type VisitEdits } from '../model';

export const NO_VISIT_EDITS: VisitEdits = { title: null, note: '', leftOutIds: [] };

/** The first title, both notes, and every photo that either leaves out. */
export const joinEdits = (first: VisitEdits, second: VisitEdits): VisitEdits => ({
  title: first.title ?? second.title,
  note: [...new Set([first.note, second.note])].filter(Boolean).join('\n\n').slice(0, NOTE_MAX),
  leftOutIds: [...new Set([...first.leftOutIds, ...second.leftOutIds])],
});

/** Two phones may each have made a recap for one visit. The later edit wins, and those with no date to tell are joined. */
export function editsByVisit(latestFirst: readonly Recap[]): Record<string, VisitEdits> {
  const found = new Map<string, { revision: number; edits: VisitEdits }>();
  for (const { visitId, revision, title, note, leftOutIds } of latestFirst) {
    const [later, edits] = [found.get(visitId), { title, note, leftOutIds }];
    if (!later) found.set(visitId, { revision, edits });
    else if (later.revision === revision) later.edits = joinEdits(later.edits, edits);
  }
  return Object.fromEntries([...found].map(([visitId, { edits }]) => [visitId, edits]));
}
