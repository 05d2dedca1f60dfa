// The language, region and units that the phone is set to.

export interface LocaleSettings {
  /** The first of the visitor's languages that the guide speaks, else English. */
  language: 'en' | 'es';
  /** Such as "US". */
  region: string;
  metric: boolean;
  clock24h: boolean;
}

export interface Locale {
  current(): LocaleSettings;
}
