// Both languages are complete, and the app carries no string that it never shows.
import fs from 'node:fs';
import path from 'node:path';
import { allStrings } from './strings';

const flatten = (entry, key = ''): [string, string[]][] =>
  Array.isArray(entry)
    ? [[key, entry]]
    : Object.entries(entry).flatMap(([name, inner]) => flatten(inner, key ? `${key}.${name}` : name));

const pairs = flatten(allStrings);
const placeholders = (text: string) => [...new Set(text.match(/\{\{.*?\}\}/g))].sort().join();

const sourceOf = (folder: string) =>
  fs
    .readdirSync(path.join(__dirname, folder), { recursive: true, encoding: 'utf8' })
    .filter(name => /\.tsx?$/.test(name) && !/\btest\b|^generated|strings\//.test(name))
    .map(name => fs.readFileSync(path.join(__dirname, folder, name), 'utf8'))
    .join('\n');

test('every string has English and Spanish, with the same placeholders', () => {
  const faulty = pairs.filter(
    ([, [english, spanish, extra]]) =>
      extra || !english.trim() || !spanish.trim() || placeholders(english) !== placeholders(spanish),
  );
  expect(faulty).toEqual([]);
});

test('no sentence is left in English on the Spanish side', () => {
  const isSentence = (text: string) => (text.replace(/\{\{.*?\}\}/g, '').match(/[a-z]{3,}/gi)?.length ?? 0) >= 3;
  expect(pairs.filter(([, [english, spanish]]) => english === spanish && isSentence(english))).toEqual([]);
});

test('every plural has both of its forms', () => {
  const stems = (form: string) =>
    pairs.flatMap(([key]) => (key.endsWith(form) ? key.slice(0, -form.length) : [])).sort();
  expect(stems('_one')).toEqual(stems('_other'));
});

test('every string is used, by its whole key or by a template whose values are in the code', () => {
  const app = sourceOf('..');
  const words = new Set((app + sourceOf('../../../core/src') + sourceOf('../../../backend/src')).match(/\w+/g));
  const templates = [...app.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) =>
      new RegExp(
        `^${template
          .replace(/\$\{.*?\}/g, '@')
          .replace(/\./g, '\\.')
          .replace(/@/g, '(\\w+)')}$`,
      ),
  );
  const isUsed = (key: string) =>
    app.includes(`'${key}'`) ||
    app.includes(`"${key}"`) ||
    templates.some(template =>
      template
        .exec(key)
        ?.slice(1)
        .every(word => words.has(word)),
    );
  // Codes are looked up by the values in the agency's content.
  const keys = pairs.map(([key]) => key.replace(/_(one|other)$/, '')).filter(key => !key.startsWith('codes.'));
  expect(keys.filter(key => !isUsed(key))).toEqual([]);
});
