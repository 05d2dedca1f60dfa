// The emergency message. It never waits for GPS, and the app never claims that it was sent.
import { coordinateText, mapLinkTo } from '@guide/core/geo';
import type { Fix } from '@guide/core/model';
import { composer } from '../device/composer';
import { t } from '../i18n';
import type { Wording } from '../i18n/wording';
import type { EmergencyContact } from './emergencyContacts';
import { wording } from './settings';
import { isFresh, latestFix } from './whereabouts';

/** The link comes last and bare, and there is no "&", because phones cut messages and links at such marks. */
export function sosMessage(fix: Fix | null, nowMs: number, say: Wording): string {
  const time = say.time(fix?.t ?? nowMs).replace(/\s/g, ' ');
  if (!fix) return t('safety.sos.text.unknown', { time });
  const parts = {
    place: coordinateText(fix),
    accuracy: say.accuracy(fix.acc),
    time,
    ago: say.ago(fix.t, nowMs),
    link: mapLinkTo(fix),
  };
  return t(isFresh(fix, nowMs) ? 'safety.sos.text.fresh' : 'safety.sos.text.old', parts);
}

const messageNow = () => sosMessage(latestFix.get(), Date.now(), wording.get());

/** Each resolves with whether a composer opened. */
export const composeSosEmail = (to: readonly EmergencyContact[]) =>
  composer.email(
    to.flatMap(contact => contact.email ?? []),
    t('safety.sos.subject'),
    messageNow(),
  );

export const composeSosText = async (to: readonly EmergencyContact[]) =>
  (await composer.sms(
    to.map(contact => contact.phone),
    messageNow(),
  )) || composeSosEmail(to);
