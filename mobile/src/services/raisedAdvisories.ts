// The advisories that have been raised, and that the visitor has not yet opened or dismissed.
import { catalog } from './catalog';
import { persisted } from './persisted';
import { attempt } from './prompts';
import { pushService } from './pushService';

export const raisedAdvisoryIds = persisted<string[]>('raisedAdvisories', []);

const isPublished = (id: string) => catalog.get().advisories.some(advisory => advisory.id === id);
const others = (id: string) => raisedAdvisoryIds.get().filter(other => other !== id && isPublished(other));

export async function dismissAdvisory(id: string): Promise<void> {
  if (raisedAdvisoryIds.get().includes(id)) await raisedAdvisoryIds.set(others(id));
}

export function startRaisingAdvisories(): void {
  pushService.onMessage(({ id }) => void attempt(() => raisedAdvisoryIds.set([...others(id), id])));
  pushService.register();
}
