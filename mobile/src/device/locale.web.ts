// The browser's language. It has no setting for units, so they follow its region.
import type { Locale } from './locale.types';
import { spokenLanguage } from './localeRules';

const MILE_REGIONS = ['US', 'LR', 'MM'];

export const locale: Locale = {
  current() {
    // Some Linux browsers report a tag such as "en-US@posix".
    const tag = navigator.language.split('@')[0];
    const region = new Intl.Locale(tag).maximize().region ?? 'US';
    return {
      language: spokenLanguage(navigator.languages),
      region,
      metric: !MILE_REGIONS.includes(region),
      clock24h: !new Intl.DateTimeFormat(tag, { hour: 'numeric' }).resolvedOptions().hour12,
    };
  },
};
