// Guidance, the car, and what the visitor is being warned of.
import { parkedCar } from '../services/guidance/car';
import { saverOffer, turnBackWarning } from '../services/guidance/outingWatch';
import { plannedWay, reachedStopIds, simulatedFix, wayFrame, wayProgress } from '../services/guidance/state';
import { observable } from '../services/observable';
import { persisted } from '../services/persisted';
import { locationSaver } from '../services/whereabouts';
import { mirror } from './appStore';

export const selectPlannedWay = mirror('plannedWay', plannedWay);
export const selectWayFrame = mirror('wayFrame', wayFrame);
export const selectWayProgress = mirror('wayProgress', wayProgress);
export const selectSimulatedFix = mirror('simulatedFix', simulatedFix);
export const selectReachedStopIds = mirror('reachedStopIds', reachedStopIds);
export const selectParkedCar = mirror('parkedCar', parkedCar);
export const selectTurnBack = mirror('turnBack', turnBackWarning);
export const selectSaverOffer = mirror('saverOffer', saverOffer);
export const selectSaverOn = mirror('saverOn', locationSaver);

/** The map's own panel is in view, so no other screen needs to speak for it. */
export const wayPanelInView = observable(false);
export const selectWayPanelInView = mirror('wayPanelInView', wayPanelInView);

export const compassNorth = persisted<'true' | 'magnetic'>('compassNorth', 'true');
export const selectCompassNorth = mirror('compassNorth', compassNorth);
