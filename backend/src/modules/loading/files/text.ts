// Bytes as text, and text as it is compared.
import { messageOf } from '../../../errors';
import { InputFault } from '../faults';

export const NOT_UTF8 = 'is not UTF-8 text. Save it again as UTF-8 (in Excel, as “CSV UTF-8”).';

export function utf8Text(bytes: Uint8Array): string {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputFault(NOT_UTF8);
  }
  // UTF-16 with no mark passes as UTF-8 full of zeros.
  if (text.includes('\0')) throw new InputFault(NOT_UTF8);
  return text;
}

export function jsonOf(bytes: Uint8Array): unknown {
  const text = utf8Text(bytes);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputFault(`is not valid JSON (${oneLine(messageOf(error))}).`);
  }
}

/** A cell or attribute without the stray spaces, invisible marks and line endings that editors leave. */
export const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/(?![\n\t])[\p{Cc}\u200B\uFEFF]/gu, '')
    .trim();

export const oneLine = (text: string): string => tidy(text).replace(/\s+/g, ' ');

/** For comparing values: the same whatever the case and spacing. */
export const valueKey = (text: string): string => oneLine(text).toLowerCase();

/** For comparing headers and codes: "Park ID", "park_id" and "parkId" are one. */
export const nameKey = (text: string): string => valueKey(text).replace(/[^\p{L}\p{N}]/gu, '');
