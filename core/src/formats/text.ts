// Keeps people's words as words inside markup and file names.
import { escape } from 'es-toolkit/string/escape';

// eslint-disable-next-line no-control-regex
const UNWRITABLE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\u0000-\u0008\u000B\u000C\u000E-\u001F\uD800-\uDFFF\uFFFE\uFFFF]/g;

/** Drops control characters and halves of emoji, which no XML or calendar file may hold. */
export const writableText = (text: string): string =>
  text.replace(UNWRITABLE, found => (found.length > 1 ? found : ''));

/** Safe in XML and HTML, as text or as an attribute's value. */
export const markupText = (text: string): string => escape(writableText(text));

/** One element, or nothing where there is nothing to say. */
export const element = (tag: string, text: string | null | undefined): string =>
  text ? `<${tag}>${markupText(text)}</${tag}>` : '';

/** Whether a cut at `end` would split an emoji. */
export const endsInHalfAPair = (text: string, end: number) => (text.charCodeAt(end - 1) & 0xfc00) === 0xd800;

/** The first `limit` characters, never ending inside an emoji's two halves. */
export const firstCharacters = (text: string, limit: number): string =>
  text.length <= limit ? text : [...text.slice(0, limit * 2)].slice(0, limit).join('');

/** At four bytes a character this stays under the 255 bytes that file systems allow. */
const NAME_CHARACTERS_MAX = 60;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A name that every file system, mail program and file URL accepts. */
export function safeFileName(title: string, extension: string): string {
  const words = writableText(title)
    .replace(/[/\\:*?"<>|%#&;=+@$`.\s\u007F-\u009F\u200E\u200F\u202A-\u202E\u2066-\u2069]+/g, ' ')
    .replace(/^[ -]+/, '');
  const stem = firstCharacters(words, NAME_CHARACTERS_MAX).trim().replace(/ /g, '-');
  return `${stem && !WINDOWS_DEVICE.test(stem) ? stem : 'park-guide'}.${extension}`;
}
