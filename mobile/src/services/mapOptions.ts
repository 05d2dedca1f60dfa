// What the visitor has chosen to see on the Map tab.
import { persisted } from './persisted';

export interface MapChoices {
  trails: boolean;
  facilities: boolean;
  campgrounds: boolean;
  waypoints: boolean;
  /** `auto` is terrain inside a saved park or offline, and the base map elsewhere. */
  ground: 'auto' | 'terrain' | 'base';
}

export const mapChoices = persisted<MapChoices>('mapChoices', {
  trails: true,
  facilities: true,
  campgrounds: true,
  waypoints: true,
  ground: 'auto',
});

export const chooseOnMap = (change: Partial<MapChoices>) => mapChoices.set({ ...mapChoices.get(), ...change });
