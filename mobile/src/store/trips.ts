// Trips as screens read them.
import { mirror } from './appStore';
import { startedVisit } from '../services/trips/currentTrip';

export const selectStartedVisit = mirror('startedVisit', startedVisit);
