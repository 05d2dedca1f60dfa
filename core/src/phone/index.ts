// Phone numbers, as people type them and as they read them.
import { parsePhoneNumberFromString } from 'libphonenumber-js';

/** The number in E.164, or null if it cannot be dialled as one. With no country code it is taken to be American. */
export function typedPhoneToE164(text: string): string | null {
  // Address books wrap a number in direction marks, and space it with characters that only look ordinary.
  const plain = text.replace(/^\s*tel:|[\s\u200e\u200f\u202a-\u202e\u2066-\u2069]+/gi, ' ').trim();
  const number = parsePhoneNumberFromString(plain, { defaultCountry: 'US', extract: false });
  return number?.isPossible() && !number.ext ? number.number : null;
}

/** +14105550123 as (410) 555-0123. */
export function readablePhone(e164: string): string {
  const number = parsePhoneNumberFromString(e164);
  if (!number) return e164;
  return number.countryCallingCode === '1' ? number.formatNational() : number.formatInternational();
}
