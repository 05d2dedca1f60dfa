// The phone's own state: language and units, connection, position, and what it is asking.
import { connection } from '../services/connection';
import { openQuestion, openToast } from '../services/prompts';
import { wording } from '../services/settings';
import { latestFix, locationStatus } from '../services/whereabouts';
import { mirror } from './appStore';

export const selectWording = mirror('wording', wording);
export const selectConnection = mirror('connection', connection);
export const selectLatestFix = mirror('latestFix', latestFix);
export const selectLocationStatus = mirror('locationStatus', locationStatus);
export const selectQuestion = mirror('question', openQuestion);
export const selectToast = mirror('toast', openToast);
