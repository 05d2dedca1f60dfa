// Builds pages from templates. Whatever is put into one is escaped, unless it is itself a template.
import { escape } from 'es-toolkit/string/escape';

export class Html {
  constructor(readonly text: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

function textOf(content: Content): string {
  if (content instanceof Html) return content.text;
  if (Array.isArray(content)) return content.map(textOf).join('');
  if (content === false || content === null || content === undefined) return '';
  return escape(String(content));
}

export const html = (parts: TemplateStringsArray, ...contents: Content[]): Html =>
  new Html(parts.reduce((page, part, at) => page + textOf(contents[at - 1]) + part));

export type Attributes = Record<string, string | number | boolean | undefined>;

/** `true` gives a bare attribute; `false` and `undefined` give none. */
export const attributes = (values: Attributes): Html[] =>
  Object.entries(values)
    .filter(([, value]) => value !== false && value !== undefined)
    .map(([name, value]) => new Html(value === true ? ` ${name}` : ` ${name}="${textOf(String(value))}"`));

/** An address in the console. Blank parameters are left out. */
export function consoleUrl(path: string, query: Record<string, string | number | null | undefined> = {}): string {
  const given = Object.entries(query).flatMap(([name, value]) => (value ? [[name, String(value)]] : []));
  return `/console${path}${given.length > 0 ? `?${new URLSearchParams(given)}` : ''}`;
}
