// Shares that wait, the file being received, and the drawing page's state.
import { arrival } from '../services/sharing/receiveFile';
import { waitingShares } from '../services/sharing/waitingShares';
import { studioGeneration } from '../services/studio/studio';
import { mirror } from './appStore';

export const selectWaitingShares = mirror('waitingShares', waitingShares);
export const selectArrival = mirror('arrival', arrival);
export const selectStudioGeneration = mirror('studioGeneration', studioGeneration);
