// The visitor's title, note and choice of photos for each recap, by visit id.
import { NO_VISIT_EDITS, type VisitEdits } from '@guide/core/visit';
import { persisted } from '../persisted';

export const visitEdits = persisted<Record<string, VisitEdits>>('visitEdits', {});

export function editVisit(visitId: string, change: Partial<VisitEdits>): Promise<void> {
  const all = visitEdits.get();
  return visitEdits.set({ ...all, [visitId]: { ...(all[visitId] ?? NO_VISIT_EDITS), ...change } });
}
