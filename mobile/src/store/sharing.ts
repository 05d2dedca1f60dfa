// Shares that wait, and the drawing page's state.
import { waitingShares } from '../services/sharing/waitingShares';
import { studioGeneration } from '../services/studio/studio';
import { mirror } from './appStore';

export const selectWaitingShares = mirror('waitingShares', waitingShares);
export const selectStudioGeneration = mirror('studioGeneration', studioGeneration);
