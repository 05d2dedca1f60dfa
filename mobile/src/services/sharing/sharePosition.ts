// Tells someone where the visitor is now.
import { coordinateText, mapLinkTo, parkContains } from '@guide/core/geo';
import type { Fix } from '@guide/core/model';
import { t } from '../../i18n';
import { dotted } from '../../i18n/wording';
import { zoneOf } from '../catalog';
import { groundAt } from '../ground';
import { toast, VisitorError } from '../prompts';
import { wording } from '../settings';
import { awaitFix, isFresh, latestFix, needLocation } from '../whereabouts';
import { shareOut, type ShareResult } from './shareOut';

const FIX_WAIT_MS = 8000;

/** The link comes last and bare, where no app cuts it or runs it into other text. */
export async function positionMessage(fix: Fix): Promise<string> {
  const say = wording.get();
  const { park, nearest, onTrail } = await groundAt(fix, fix.acc);
  const reading = {
    coordinates: coordinateText(fix),
    accuracy: say.accuracy(fix.acc),
    time: say.dateTime(fix.t, zoneOf(park)),
  };
  const surroundings = dotted(
    park &&
      t(parkContains(park, fix) ? 'sharing.position.inPark' : 'sharing.position.nearPark', {
        park: say.parkName(park),
      }),
    nearest &&
      t(onTrail ? 'sharing.position.onTrail' : 'sharing.position.offTrail', {
        trail: say.trailName(nearest.segment),
        distance: say.distance(nearest.offM),
      }),
  );
  const opening = isFresh(fix)
    ? t('sharing.position.now', reading)
    : t('sharing.position.old', { ...reading, age: say.ago(fix.t) });
  return [opening, surroundings, mapLinkTo(fix)].filter(Boolean).join('\n');
}

export async function sharePosition(): Promise<ShareResult> {
  if (!(await needLocation(t('sharing.position.needsLocation')))) return 'cancelled';
  if (!isFresh(latestFix.get())) toast(t('sharing.position.finding'));
  const fix = (await awaitFix(isFresh, FIX_WAIT_MS)) ?? latestFix.get();
  if (!fix) throw new VisitorError(t('sharing.position.none'));
  return shareOut({ title: t('sharing.position.title'), text: await positionMessage(fix) });
}
