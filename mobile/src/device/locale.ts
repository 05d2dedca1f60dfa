// The phone's language and region settings.
import { getCountry, getLocales, uses24HourClock, usesMetricSystem } from 'react-native-localize';
import type { Locale } from './locale.types';
import { spokenLanguage } from './localeRules';

export const locale: Locale = {
  current: () => ({
    language: spokenLanguage(getLocales().map(entry => entry.languageCode)),
    region: getCountry(),
    metric: usesMetricSystem(),
    clock24h: uses24HourClock(),
  }),
};
