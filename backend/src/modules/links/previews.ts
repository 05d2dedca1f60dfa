// The title, description and picture that a messaging app shows for a shared link.
import { markupText } from '@guide/core/formats';
import { inLanguage, isScenery, type Language, type Park } from '@guide/core/model';
import type { Db } from '../../db';
import { findContent, readGuide } from '../content';

export const LINK_KINDS = ['park', 'trail', 'event'] as const;
export type LinkKind = (typeof LINK_KINDS)[number];

export interface Preview {
  siteName: string;
  title: string;
  description: string;
  picturePath: string | null;
}

const SAMPLE_PARK = { en: 'Sample park', es: 'Parque de muestra' };
const DESCRIPTION_MAX = 300;

/** What the link names within its park. */
async function subjectOf(db: Db, kind: LinkKind, id: string, language: Language) {
  if (kind === 'park') return { parkId: id, name: '', description: '' };
  if (kind === 'trail') {
    const trail = await findContent(db, 'trails', id);
    return trail && { parkId: trail.parkId, name: trail.name, description: '' };
  }
  const event = await findContent(db, 'events', id);
  if (!event) return null;
  return {
    parkId: event.parkId,
    name: inLanguage(event.title, language),
    description: inLanguage(event.description, language),
  };
}

async function coverOf(db: Db, park: Park) {
  for (const id of park.photoIds) {
    const photo = await findContent(db, 'photos', id);
    if (photo && isScenery(photo)) return `${photo.url}?w=800`;
  }
  return null;
}

/** Null if there is no such published record. */
export async function previewOf(db: Db, kind: LinkKind, id: string, language: Language): Promise<Preview | null> {
  const subject = await subjectOf(db, kind, id, language);
  const park = subject && (await findContent(db, 'parks', subject.parkId));
  if (!subject || !park) return null;
  const description = [...(subject.description || inLanguage(park.summary, language))];
  return {
    siteName: (await readGuide(db)).name,
    title: [subject.name, inLanguage(park.name, language), park.sample && SAMPLE_PARK[language]]
      .filter(Boolean)
      .join(' · '),
    description: description.slice(0, DESCRIPTION_MAX).join('') + (description.length > DESCRIPTION_MAX ? '…' : ''),
    picturePath: await coverOf(db, park),
  };
}

/** The app's page, with the preview in place of its own title and description. */
export function withPreview(page: string, preview: Preview, origin: string, path: string): string {
  const properties = {
    'og:type': 'website',
    'og:site_name': preview.siteName,
    'og:title': preview.title,
    'og:description': preview.description,
    'og:url': origin + path,
    'og:image': preview.picturePath && origin + preview.picturePath,
  };
  const tags = [
    `<title>${markupText(preview.title)}</title>`,
    `<meta name="description" content="${markupText(preview.description)}">`,
    '<meta name="twitter:card" content="summary_large_image">',
    ...Object.entries(properties).map(([name, text]) =>
      text ? `<meta property="${name}" content="${markupText(text)}">` : '',
    ),
  ];
  // A function, because `$&` in an editor's text would be a pattern in a replacement string.
  return page
    .replace(/<title>[^<]*<\/title>|<meta\s+(name="description"|property="og:)[^>]*>/g, '')
    .replace('</head>', () => `${tags.join('\n')}\n</head>`);
}
