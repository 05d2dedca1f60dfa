// Language and units: the visitor's choice, or else the phone's.
import type { Language } from '@guide/core/model';
import { locale } from '../device/locale';
import { i18n } from '../i18n';
import type { Units } from '../i18n/measures';
import { wordingFor, type Wording } from '../i18n/wording';
import { observable } from './observable';
import { persisted } from './persisted';

/** Null follows the phone. */
export const chosenLanguage = persisted<Language | null>('language', null);
export const chosenUnits = persisted<Units | null>('units', null);

function currentWording(): Wording {
  const phone = locale.current();
  const language = chosenLanguage.get() ?? phone.language;
  if (i18n.language !== language) void i18n.changeLanguage(language);
  return wordingFor(language, chosenUnits.get() ?? (phone.metric ? 'metric' : 'imperial'), phone.clock24h);
}

export const wording = observable(currentWording());

for (const choice of [chosenLanguage, chosenUnits]) choice.subscribe(() => wording.set(currentWording()));
