// Reads single values from the text of a cell or a form's input.
import { lineLengthM } from '@guide/core/geo';
import type { Position } from '@guide/core/model';
import { typedPhoneToE164 } from '@guide/core/phone';
import * as v from 'valibot';
import { InputFault, quoted } from '../faults';
import { nameKey, oneLine, valueKey } from '../files/text';

const YES = ['yes', 'y', 'true', 't', '1', 'x', 'on', 'si', 'sí'];
const NO = ['no', 'n', 'false', 'f', '0', 'off', ''];

export function readFlag(text: string): boolean {
  if (YES.includes(valueKey(text))) return true;
  if (NO.includes(valueKey(text))) return false;
  throw new InputFault(`${quoted(text)} is neither yes nor no.`);
}

/** No quantity here reaches a thousand, so a comma is always a decimal comma. */
const decimalOf = (text: string) => {
  const plain = text.replace(/^'/, '').replace(/^[−–]/, '-').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
};

export function readNumber(text: string, min: number, max: number): number {
  const value = decimalOf(text);
  if (Number.isNaN(value)) throw new InputFault(`${quoted(text)} is not a number.`);
  if (value < min || value > max) throw new InputFault(`must be from ${min} to ${max}.`);
  return value;
}

/** Up to 180 either way, so that a swapped pair can be recognised as one. */
export function readDegrees(text: string): number {
  const [, digits = '', side = ''] = /^(.*?) ?°? ?([nsew]?)$/i.exec(oneLine(text)) ?? [];
  const value = decimalOf(digits);
  if (!(Math.abs(value) <= 180)) {
    throw new InputFault(`${quoted(text)} is not a coordinate. Use decimal degrees, such as 39.2904 or -76.6122.`);
  }
  return /[sw]/i.test(side) ? -Math.abs(value) : value;
}

/** A line as “latitude, longitude”, one point a row. */
export function readPath(text: string): Position[] {
  const path = readList(text).map((row): Position => {
    const pair = row.split(/ ?, ?| /);
    if (pair.length !== 2) throw new InputFault(`${quoted(row)} is not a point. Write it as 39.2904, -76.6122.`);
    return [readDegrees(pair[1]), readDegrees(pair[0])];
  });
  if (lineLengthM(path) === 0) throw new InputFault('needs at least two different points.');
  return path;
}

const codeFor = (text: string, codes: readonly string[]) => codes.find(code => nameKey(code) === nameKey(text));

export function readChoice<Code extends string>(text: string, choices: readonly Code[]): Code {
  const choice = codeFor(text, choices);
  if (!choice) throw new InputFault(`${quoted(text)} is not one of ${choices.join(', ')}.`);
  return choice as Code;
}

/** A known code is spelled our way, so that the app can translate it; any other stays as typed. */
export const readCode = (text: string, codes: readonly string[]): string => codeFor(text, codes) ?? oneLine(text);

export const readList = (text: string, separator = /[;\n]/): string[] =>
  text.split(separator).map(oneLine).filter(Boolean);

export const readCodes = (text: string, codes: readonly string[]): string[] => [
  ...new Set(readList(text, /[;,|\n]/).map(item => readCode(item, codes))),
];

export function readPhone(text: string): string {
  const phone = typedPhoneToE164(text);
  if (!phone)
    throw new InputFault(`${quoted(text)} is not a phone number. Write it as 410-555-0123, with no extension.`);
  return phone;
}

export function readEmail(text: string): string {
  if (!v.is(v.pipe(v.string(), v.rfcEmail()), text)) throw new InputFault(`${quoted(text)} is not an email address.`);
  return text;
}

export function readWebAddress(text: string): string {
  if (!/^https?:\/\/\S+$/i.test(text) || !URL.canParse(text)) {
    throw new InputFault(`${quoted(text)} is not a web address. It must start with https://.`);
  }
  return text;
}

export function readTimeZone(text: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: text }).resolvedOptions().timeZone;
  } catch {
    throw new InputFault(`${quoted(text)} is not a time zone. Use a name such as America/New_York.`);
  }
}
