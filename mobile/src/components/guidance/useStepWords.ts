// The instruction of the moment, or null with no guidance.
import { selectAllowedFix, useLocationStatus } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { canLocate } from '../../services/whereabouts';
import { useAppSelector } from '../../store/appStore';
import { selectPlannedWay, selectSimulatedFix, selectWayProgress } from '../../store/guidance';
import { stepWords, type StepWords } from './stepWords';

const OLD_MS = 60_000;

export function useStepWords(): (StepWords & { caution?: string }) | null {
  const { t, say } = useWords();
  const nowMs = useNow(15_000);
  const allowed = canLocate(useLocationStatus());
  const way = useAppSelector(selectPlannedWay);
  const progress = useAppSelector(selectWayProgress);
  const oldFixMs = useAppSelector(state => {
    const fixMs = selectAllowedFix(state)?.t;
    return fixMs !== undefined && nowMs - fixMs >= OLD_MS ? fixMs : null;
  });
  const simulated = useAppSelector(state => selectSimulatedFix(state) !== null);

  if (!way) return null;
  if (!allowed && !simulated) return { icon: 'crosshairs-off', title: t('guidance.step.noLocation'), details: '' };
  if (!progress)
    return { icon: 'crosshairs-question', title: t('guidance.step.waiting'), details: t('guidance.step.waitingHint') };
  const caution =
    oldFixMs !== null && !simulated ? t('guidance.step.old', { ago: say.ago(oldFixMs, nowMs) }) : undefined;
  return { ...stepWords(progress.instruction, way, say), caution };
}
