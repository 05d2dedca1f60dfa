// Where the car is parked.
import { metresBetween } from '@guide/core/geo';
import type { Fix, LatLng } from '@guide/core/model';
import { DAY_MS } from '@guide/core/time';
import { USABLE_ACCURACY_M } from '@guide/core/track';
import { haptics } from '../../device/haptics';
import { t } from '../../i18n';
import { persisted } from '../persisted';
import { toast, VisitorError } from '../prompts';
import { wording } from '../settings';
import { awaitFix, isFresh, latestFix, needLocation, refreshWhereabouts } from '../whereabouts';

const FIX_WAIT_MS = 20_000;
const FURTHEST_CAR_M = 25_000;

export type ParkedCar = Pick<Fix, 'lat' | 'lng' | 'acc' | 't'>;
export const parkedCar = persisted<ParkedCar | null>('car', null);

/** Null if the mark is left over from another day or another park. */
export function carOfOuting(place: LatLng): ParkedCar | null {
  const car = parkedCar.get();
  return car && Date.now() - car.t < DAY_MS && metresBetween(car, place) < FURTHEST_CAR_M ? car : null;
}

/** A car marked from an old or rough fix would lead the visitor to the wrong place. */
const isGood = (fix: Fix) => isFresh(fix) && fix.acc <= USABLE_ACCURACY_M;

async function replaceCar(car: ParkedCar | null, message: string) {
  const before = parkedCar.get();
  await parkedCar.set(car);
  toast(message, before ? { label: t('common.undo'), onPress: () => parkedCar.set(before) } : undefined);
}

export async function markCar() {
  if (!(await needLocation(t('guidance.car.needsLocation')))) return;
  await refreshWhereabouts();
  const known = latestFix.get();
  if (!known || !isGood(known)) toast(t('guidance.car.waiting'));
  const fix = await awaitFix(isGood, FIX_WAIT_MS);
  if (!fix) throw new VisitorError(t('guidance.car.noFix'));
  const { lat, lng, acc } = fix;
  await replaceCar(
    { lat, lng, acc, t: Date.now() },
    t('guidance.car.marked', { accuracy: wording.get().accuracy(acc) }),
  );
  haptics.tap();
}

export const forgetCar = () => replaceCar(null, t('guidance.car.forgotten'));
