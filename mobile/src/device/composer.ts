// Opens the device's message, mail or dialler app with everything filled in.
import type { Composer } from './composer.types';
import { links } from './links';
import { urlDialect } from './urlDialect';
import { callUrl, emailUrl, smsUrl } from './urls';

export const composer: Composer = {
  sms: (phones, body) => links.open(smsUrl(urlDialect, phones, body)),
  email: (addresses, subject, body) => links.open(emailUrl(addresses, subject, body)),
  call: phone => links.open(callUrl(phone)),
};
