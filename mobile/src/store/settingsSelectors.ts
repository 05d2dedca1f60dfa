// The visitor's own choice of language and units. Null follows the phone.
import { chosenLanguage, chosenUnits } from '../services/settings';
import { mirror } from './appStore';

export const selectChosenLanguage = mirror('chosenLanguage', chosenLanguage);
export const selectChosenUnits = mirror('chosenUnits', chosenUnits);
