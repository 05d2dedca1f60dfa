// Everything that turns a value into the visitor's words and units.
import { wrapDegrees } from '@guide/core/geo';
import { inLanguage, type Facility, type Language, type Park, type Prose, type Trail } from '@guide/core/model';
import { datesIn } from './dates';
import { t } from './index';
import { measuresIn, type Units } from './measures';
import { codes } from './strings/codes';

export type CodeGroup = keyof typeof codes;

export function wordingFor(language: Language, units: Units, clock24: boolean) {
  /** A code's label. One that the app does not know shows as the agency typed it. */
  function code(group: CodeGroup, value: string): string {
    const labels: Record<string, string[]> = codes[group];
    const key = value.toLowerCase();
    return Object.keys(labels).includes(key) ? labels[key][language === 'en' ? 0 : 1] : value;
  }
  return {
    language,
    ...measuresIn(units),
    ...datesIn(language, clock24),
    code,
    /** The nearest of the eight compass points. */
    direction: (degrees: number) => t('common.compassPoints').split(' ')[Math.round(wrapDegrees(degrees) / 45) % 8],
    prose: (prose: Prose) => inLanguage(prose, language),
    /** With the mark that an invented park must carry. */
    parkName: ({ name, sample }: Pick<Park, 'name' | 'sample'>) =>
      sample ? `${inLanguage(name, language)} (${t('common.samplePark')})` : inLanguage(name, language),
    /** Whose data a park's map shows. */
    mapSource: ({ attribution, sample }: Pick<Park, 'attribution' | 'sample'>) =>
      sample && attribution ? t('map.invented') : attribution,
    facilityName({ name, type }: Pick<Facility, 'name' | 'type'>): string {
      if (type === 'campsite' && /^\w?\W?\d/.test(name)) return t('common.site', { number: name });
      return name || code('facility', type);
    },
    trailName: ({ name, kind }: Pick<Trail, 'name'> & Partial<Pick<Trail, 'kind'>>): string =>
      name || t(kind === 'road' ? 'common.unnamedRoad' : 'common.unnamedTrail'),
  };
}

export type Wording = ReturnType<typeof wordingFor>;

/** Details in a row, leaving out the blank ones. */
export const dotted = (...parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');
