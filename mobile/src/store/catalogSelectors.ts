// The published content, as screens read it.
import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from 'es-toolkit/array/groupBy';
import { catalog, guideInfo } from '../services/catalog';
import { syncCursor, syncStatus } from '../services/contentSync';
import { favouriteParkIds } from '../services/favourites';
import { coversOf } from '../services/pictureCache';
import { mirror, type StoreState } from './appStore';

export const selectCatalog = mirror('catalog', catalog);
export const selectGuideInfo = mirror('guideInfo', guideInfo);
export const selectSyncStatus = mirror('syncStatus', syncStatus);
export const selectFavouriteParkIds = mirror('favourites', favouriteParkIds);
const selectSyncCursor = mirror('syncCursor', syncCursor);

export const selectSyncedAt = (state: StoreState) => selectSyncCursor(state).syncedAt;
/** False while the phone has only a list of parks, when having no advisory does not mean that there is none. */
export const selectHasWholeGuide = (state: StoreState) =>
  selectSyncCursor(state).epoch !== null && !selectSyncCursor(state).replacing;
export const selectParks = (state: StoreState) => selectCatalog(state).parks;
export const selectPhotos = (state: StoreState) => selectCatalog(state).photos;
export const selectTrails = (state: StoreState) => selectCatalog(state).trails;
export const selectFacilities = (state: StoreState) => selectCatalog(state).facilities;
export const selectMapPacks = (state: StoreState) => selectCatalog(state).mapPacks;
export const selectAdvisories = (state: StoreState) => selectCatalog(state).advisories;
export const selectNews = (state: StoreState) => selectCatalog(state).news;
export const selectEvents = (state: StoreState) => selectCatalog(state).events;

export const selectParksById = createSelector(selectParks, parks => new Map(parks.map(park => [park.id, park])));
export const selectCovers = createSelector(selectPhotos, coversOf);

function byPark<T extends { parkId: string }>(select: (state: StoreState) => T[]) {
  const selectGroups = createSelector(select, items => new Map(Object.entries(groupBy(items, item => item.parkId))));
  const none: T[] = [];
  return (state: StoreState, parkId: string | null | undefined): T[] => selectGroups(state).get(parkId ?? '') ?? none;
}

export const selectParkTrails = byPark(selectTrails);
export const selectParkFacilities = byPark(selectFacilities);
export const selectParkPhotos = byPark(
  createSelector(selectPhotos, photos => [...photos].sort((a, b) => a.order - b.order)),
);
