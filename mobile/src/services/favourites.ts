// Favourite parks, which need no account.
import { persisted } from './persisted';

export const favouriteParkIds = persisted<string[]>('favourites', []);

export function toggleFavourite(parkId: string): Promise<void> {
  const ids = favouriteParkIds.get();
  return favouriteParkIds.set(ids.includes(parkId) ? ids.filter(id => id !== parkId) : [...ids, parkId]);
}
