// Waypoint drafts, and how the visitor is browsing the saved ones.
import type { Waypoint } from '@guide/core/model';
import type { WaypointSieve } from '@guide/core/waypoint';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Unsaved } from '../services/ownedRecords';
import { persisted } from '../services/persisted';
import { latePhotos } from '../services/waypointFiles';
import { draftInReview, waypointDrafts } from '../services/waypoints/drafts';
import { libraryProgress } from '../services/waypoints/library';
import { settlingIds } from '../services/waypoints/placing';
import { addSlice, mirror, type StoreState } from './appStore';
import { selectWaypoints } from './recordSelectors';

export const waypointLayout = persisted<'list' | 'grid'>('waypointLayout', 'list');

const selectDrafts = mirror('waypointDrafts', waypointDrafts);
export const selectLatePhotos = mirror('latePhotos', latePhotos);
export const selectSettlingIds = mirror('settlingIds', settlingIds);
export const selectLibraryProgress = mirror('libraryProgress', libraryProgress);
export const selectWaypointLayout = mirror('waypointLayout', waypointLayout);

export const selectDraftInReview = (state: StoreState) => draftInReview(selectDrafts(state));
export const selectDraft = (state: StoreState, id: string) =>
  selectDrafts(state).find(draft => draft.waypoint.id === id);
export const selectWaypoint = (state: StoreState, id: string) =>
  selectWaypoints(state).find(waypoint => waypoint.id === id);
export const selectDraftOrSaved = (state: StoreState, id: string): Unsaved<Waypoint> | undefined =>
  selectWaypoint(state, id) ?? selectDraft(state, id)?.waypoint;

/** `period` names the span of `between`. */
export type Sieve = WaypointSieve & { period?: string };

const initialState: Sieve = { text: '' };

const sieveSlice = createSlice({
  name: 'waypointSieve',
  initialState,
  reducers: {
    sieveChanged: (sieve, { payload }: PayloadAction<Partial<Sieve>>) => ({ ...sieve, ...payload }),
    sieveCleared: () => initialState,
  },
});

export const { sieveChanged, sieveCleared } = sieveSlice.actions;
export const selectSieve = addSlice(sieveSlice);
