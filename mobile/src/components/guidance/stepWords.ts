// Puts cues and instructions into the visitor's words.
import { wholeDegrees, type Beeline, type Instruction } from '@guide/core/guidance';
import type { Cue, Turn } from '@guide/core/trails';
import { t } from '../../i18n';
import { dotted, type Wording } from '../../i18n/wording';
import { AWAY_M } from '../../services/guidance/planning';
import type { PlannedWay } from '../../services/guidance/state';
import type { IconName } from '../../theme';

export interface StepWords {
  icon: IconName;
  title: string;
  details: string;
  /** The visitor has gone astray. */
  urgent?: boolean;
}

export const TURN_ICONS: Record<Turn, IconName> = {
  start: 'arrow-up',
  straight: 'arrow-up',
  slightLeft: 'arrow-top-left',
  left: 'arrow-left-top',
  sharpLeft: 'arrow-bottom-left',
  slightRight: 'arrow-top-right',
  right: 'arrow-right-top',
  sharpRight: 'arrow-bottom-right',
  back: 'arrow-u-down-left',
  arrive: 'flag-checkered',
};
const AT_TURN_M = 8;

/** A walk's name is not the name of its end, unless it leads home. */
export const endsAtTarget = ({ goal }: PlannedWay) => goal.kind === 'place' || goal.homeward === true;

export const sentenceCase = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function cueTitle({ turn, name, kind, bearing }: Cue, way: PlannedWay, say: Wording): string {
  const along = name || (kind === 'road' ? t('guidance.cue.road') : '');
  if (turn === 'arrive')
    return endsAtTarget(way) ? t('guidance.cue.arriveAt', { name: way.target.name }) : t('guidance.cue.arrive');
  if (turn === 'start')
    return t(along ? 'guidance.cue.headOn' : 'guidance.cue.head', { direction: say.direction(bearing), name: along });
  const words = t(`guidance.turn.${turn}`);
  return along && turn !== 'back' ? t('guidance.cue.onto', { turn: words, name: along }) : words;
}

export const blazeOf = ({ blaze, turn }: Cue, say: Wording) =>
  turn !== 'arrive' && blaze !== '' && t('guidance.blaze', { colour: say.code('blaze', blaze).toLowerCase() });

const pointing = ({ distanceM, bearing }: Beeline, say: Wording) =>
  t('guidance.heading', {
    distance: say.distance(distanceM),
    direction: say.direction(bearing),
    degrees: wholeDegrees(bearing),
  });

export function stepWords(instruction: Instruction, way: PlannedWay, say: Wording): StepWords {
  switch (instruction.kind) {
    case 'cue': {
      const { cue, inM } = instruction;
      const distance = say.distance(inM);
      const when =
        cue.turn === 'start'
          ? t('guidance.forDistance', { distance })
          : inM < AT_TURN_M
            ? t('guidance.now')
            : t('guidance.inDistance', { distance });
      return { icon: TURN_ICONS[cue.turn], title: cueTitle(cue, way, say), details: dotted(when, blazeOf(cue, say)) };
    }
    case 'join': {
      const { beeline } = instruction;
      return beeline.distanceM > AWAY_M
        ? {
            icon: 'map-marker-distance',
            title: t('guidance.step.away', { distance: say.distance(beeline.distanceM) }),
            details: '',
          }
        : {
            icon: 'compass-outline',
            title: t('guidance.step.join'),
            details: dotted(pointing(beeline, say), t('guidance.straightLine')),
          };
    }
    case 'offRoute':
      return {
        icon: 'alert',
        urgent: true,
        title: t('guidance.step.offRoute'),
        details: t('guidance.step.routeLies', { where: pointing(instruction.beeline, say) }),
      };
    case 'direct':
      return {
        icon: 'compass-outline',
        title: pointing(instruction.beeline, say),
        details: t('guidance.straightLine'),
      };
    case 'wrongWay':
      return {
        icon: 'arrow-u-down-left',
        urgent: true,
        title: t('guidance.step.wrongWay'),
        details: t('guidance.step.wrongWayHint'),
      };
    case 'arrived':
      return { icon: 'flag-checkered', title: t('guidance.step.arrived'), details: sentenceCase(way.target.name) };
  }
}
