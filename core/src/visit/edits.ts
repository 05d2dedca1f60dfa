// The visitor's own words and choice of photos for each visit.
import type { Recap, VisitEdits } from '../model';

export const NO_VISIT_EDITS: VisitEdits = { title: null, note: '', leftOutIds: [] };

/** Loses nothing: a second title goes into the note, with both notes. */
export function joinEdits(first: VisitEdits, second: VisitEdits): VisitEdits {
  const title = first.title ?? second.title;
  const paragraphs = new Set([first.note, second.title !== title && second.title, second.note]);
  return {
    title,
    note: [...paragraphs].filter(Boolean).join('\n\n'),
    leftOutIds: [...new Set([...first.leftOutIds, ...second.leftOutIds])],
  };
}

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
