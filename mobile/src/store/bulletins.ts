// Weather readings, for screens.
import { weatherReadings } from '../services/weatherReadings';
import { mirror } from './appStore';

export const selectWeatherReadings = mirror('weather', weatherReadings);
