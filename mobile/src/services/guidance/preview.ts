// Moves a simulated dot along a walk, for someone at a desk.
import { LineRuler, WayGuide, type Walk } from '@guide/core/guidance';
import { simulatedFix, wayProgress } from './state';

const TICK_MS = 250;
const LONGEST_TICKS = 240;
const STEP_M = 8;
const WALKING_MPS = 1.2;

let timer: ReturnType<typeof setInterval> | undefined;

/** The dot stays at the end until the preview is stopped. */
export function playPreview(walk: Walk) {
  stopPreview();
  const ruler = new LineRuler(walk.line);
  const guide = new WayGuide(walk, ruler.placeAt(Infinity));
  const stepM = Math.max(STEP_M, ruler.lengthM / LONGEST_TICKS);
  let atM = 0;
  const tick = () => {
    const fix = {
      ...ruler.placeAt(atM),
      acc: 5,
      alt: null,
      altAcc: null,
      speed: WALKING_MPS,
      t: (atM / WALKING_MPS) * 1000,
      heading: ruler.bearingOver(atM - 1, atM + STEP_M),
    };
    simulatedFix.set(fix);
    wayProgress.set(guide.update(fix));
    if (atM >= ruler.lengthM) clearInterval(timer);
    atM += stepM;
  };
  timer = setInterval(tick, TICK_MS);
  tick();
}

export function stopPreview() {
  clearInterval(timer);
  simulatedFix.set(null);
}
