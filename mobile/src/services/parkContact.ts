// Hands a drive, a call or an email to the phone's own apps.
import type { LatLng } from '@guide/core/model';
import { composer } from '../device/composer';
import { links } from '../device/links';
import { t } from '../i18n';
import { VisitorError } from './prompts';

async function orExplain(opened: Promise<boolean>) {
  if (!(await opened)) throw new VisitorError(t('parks.park.noApp'));
}

export const driveTo = (place: LatLng, name: string) => orExplain(links.openDirections(place, name));
export const callPark = (phone: string) => orExplain(composer.call(phone));
export const emailPark = (address: string) => orExplain(composer.email([address]));
