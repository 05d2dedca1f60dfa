// Where the car is parked.
import type { Fix } from '@guide/core/model';
import { USABLE_ACCURACY_M } from '@guide/core/track';
import { haptics } from '../../device/haptics';
import { t } from '../../i18n';
import { persisted } from '../persisted';
import { toast, VisitorError } from '../prompts';
import { wording } from '../settings';
import { holdLocation, isFresh, latestFix, needLocation, refreshWhereabouts } from '../whereabouts';

const FIX_WAIT_MS = 20_000;

export type ParkedCar = Pick<Fix, 'lat' | 'lng' | 'acc' | 't'>;
export const parkedCar = persisted<ParkedCar | null>('car', null);

const isGood = (fix: Fix | null): fix is Fix => fix !== null && isFresh(fix) && fix.acc <= USABLE_ACCURACY_M;

/** A car marked from an old or rough fix would lead the visitor to the wrong place. */
function goodFix(): Promise<Fix> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => settle(() => reject(new VisitorError(t('guidance.car.noFix')))), FIX_WAIT_MS);
    const check = (fix: Fix | null) => isGood(fix) && settle(() => resolve(fix));
    const stops = [() => clearTimeout(timer), latestFix.subscribe(check), holdLocation()];
    function settle(answer: () => void) {
      for (const stop of stops) stop();
      answer();
    }
    check(latestFix.get());
  });
}

async function replaceCar(car: ParkedCar | null, message: string) {
  const before = parkedCar.get();
  await parkedCar.set(car);
  toast(message, before ? { label: t('common.undo'), onPress: () => parkedCar.set(before) } : undefined);
}

export async function markCar() {
  if (!(await needLocation(t('guidance.car.needsLocation')))) return;
  await refreshWhereabouts();
  const { lat, lng, acc } = await goodFix();
  await replaceCar(
    { lat, lng, acc, t: Date.now() },
    t('guidance.car.marked', { accuracy: wording.get().accuracy(acc) }),
  );
  haptics.tap();
}

export const forgetCar = () => replaceCar(null, t('guidance.car.forgotten'));
