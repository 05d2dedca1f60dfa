// The Map tab's choices and pins.
import { isPlaced } from '@guide/core/model';
import { createSelector } from '@reduxjs/toolkit';
import { mapChoices } from '../services/mapOptions';
import { mirror } from './appStore';
import { selectWaypoints } from './recordSelectors';

export const selectMapChoices = mirror('mapChoices', mapChoices);
export const selectPlacedWaypoints = createSelector(selectWaypoints, waypoints => waypoints.filter(isPlaced));
