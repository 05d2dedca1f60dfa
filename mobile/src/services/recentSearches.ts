// The queries that last led somewhere. They never leave the phone.
import { persisted } from './persisted';

const KEPT = 8;

export const recentSearches = persisted<string[]>('recentSearches', []);

export function rememberSearch(text: string): void {
  const query = text.trim();
  if (query.length < 2) return;
  const others = recentSearches.get().filter(other => other.toLowerCase() !== query.toLowerCase());
  // A full disk must not stand between the visitor and the result that they tapped.
  recentSearches.set([query, ...others].slice(0, KEPT)).catch(() => undefined);
}

export const forgetSearches = (): Promise<void> => recentSearches.set([]);
