// The bearing and distance to the compass's target, and how far to turn.
import { wholeDegrees } from '@guide/core/guidance';
import { useWords } from '../../hooks/useWords';
import { mapInk } from '../../theme';
import { Figures, GlyphButton, ItemRow, Panel, Txt } from '../common';
import { sentenceCase } from './stepWords';

const AHEAD_DEGREES = 3;

interface CompassTargetProps {
  name: string;
  /** Null with no position. The bearing counts from the north on show; `turn` is positive to the right. */
  sight: { distanceM: number; bearing: number; turn: number | null } | null;
  caution?: string;
  onClear(): void;
}

export function CompassTarget({ name, sight, caution, onClear }: CompassTargetProps) {
  const { t, say } = useWords();
  function turnText(turn: number | null) {
    if (turn === null) return '–';
    const degrees = Math.round(Math.abs(turn));
    return degrees < AHEAD_DEGREES
      ? t('guidance.compass.ahead')
      : t(turn > 0 ? 'guidance.compass.right' : 'guidance.compass.left', { degrees });
  }
  return (
    <Panel edge={mapInk.route}>
      <ItemRow
        icon="navigation"
        iconColor={mapInk.route}
        title={sentenceCase(name)}
        details={t(sight ? 'guidance.straightLine' : 'guidance.compass.needsFix')}
        trailing={<GlyphButton icon="close" label={t('guidance.compass.clear')} onPress={onClear} />}
      />
      {sight && (
        <Figures
          items={[
            {
              value: `${wholeDegrees(sight.bearing)}° ${say.direction(sight.bearing)}`,
              label: t('guidance.compass.bearing'),
            },
            { value: say.distance(sight.distanceM), label: t('common.stats.distance') },
            { value: turnText(sight.turn), label: t('guidance.compass.turn') },
          ]}
        />
      )}
      {caution && (
        <Txt variant="detail" tone="warning">
          {caution}
        </Txt>
      )}
    </Panel>
  );
}
