// The guide's choices for a visitor's languages and region.
import type { LocaleSettings } from './locale.types';

export const spokenLanguage = (preferred: readonly string[]): LocaleSettings['language'] =>
  preferred.map(tag => tag.slice(0, 2).toLowerCase()).find(code => code === 'en' || code === 'es') ?? 'en';
