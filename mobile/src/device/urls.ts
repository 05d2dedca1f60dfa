// The addresses that hand work to other apps. Their forms differ by platform.
import type { LatLng } from '@guide/core/model';

export type UrlDialect = 'ios' | 'android' | 'web';

/** Content comes from the server, so a link in it must not reach an arbitrary app or run script. */
export const isOpenable = (url: string): boolean => /^(https?|tel|sms|mailto):/i.test(url);

/** Keeps an extension, as a pause and its digits. */
const dialled = (phone: string) => phone.replace(/\s*(ext\.?|x)\s*(?=\d)/i, ',').replace(/[^\d+,*]/g, '');

export const callUrl = (phone: string): string => `tel:${dialled(phone)}`;

export function smsUrl(dialect: UrlDialect, phones: readonly string[], body: string): string {
  const recipients = phones.map(dialled).join(',');
  const text = `body=${encodeURIComponent(body)}`;
  if (dialect !== 'ios') return `sms:${recipients}?${text}`;
  return phones.length > 1 ? `sms:/open?addresses=${recipients}&${text}` : `sms:${recipients}&${text}`;
}

export function emailUrl(addresses: readonly string[], subject?: string, body?: string): string {
  const recipients = addresses.map(address => encodeURIComponent(address).replace('%40', '@')).join(',');
  const fields = [
    subject && `subject=${encodeURIComponent(subject)}`,
    body && `body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`,
  ].filter(Boolean);
  return `mailto:${recipients}${fields.length ? `?${fields.join('&')}` : ''}`;
}

export function directionsUrl(dialect: UrlDialect, to: LatLng, name: string): string {
  const place = `${to.lat.toFixed(6)},${to.lng.toFixed(6)}`;
  if (dialect === 'ios') return `https://maps.apple.com/?daddr=${place}`;
  if (dialect === 'android') return `geo:${place}?q=${place}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
  return `https://maps.google.com/?daddr=${place}`;
}

/** "parkguide://park/7" and "https://host/park/7" both give "/park/7". */
export const linkPath = (url: string): string => `/${url.replace(/^(https?:\/\/[^/?#]*|[a-z]+:)\/*/i, '')}`;

/** Blank unless it is a web address. Hermes has no URL parser, and browsers end the host at a backslash too. */
export const hostOf = (url: string): string => /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#]*)/i.exec(url)?.[1] ?? '';
