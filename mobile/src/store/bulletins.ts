// Weather readings and raised advisories, for screens.
import { raisedAdvisoryIds } from '../services/raisedAdvisories';
import { weatherReadings } from '../services/weatherReadings';
import { mirror } from './appStore';

export const selectWeatherReadings = mirror('weather', weatherReadings);
export const selectRaisedAdvisoryIds = mirror('raisedAdvisories', raisedAdvisoryIds);
