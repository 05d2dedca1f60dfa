// The one i18next instance. Components use useWords(); services use this `t`.
import { createInstance, type ParseKeys } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { oneLanguage, type OneLanguage } from './pairs';
import { allStrings } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: OneLanguage<typeof allStrings> };
  }
}

export type StringKey = ParseKeys;

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  resources: { en: { translation: oneLanguage(allStrings, 0) }, es: { translation: oneLanguage(allStrings, 1) } },
  interpolation: { escapeValue: false },
});

export const { t } = i18n;
