// What to do next, at the top of the map. A straight line opens the compass when tapped.
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectPlannedWay, selectWayProgress } from '../../store/guidance';
import { mapInk, palette, space } from '../../theme';
import { Flanked, Glyph, Panel, Txt } from '../common';
import { useOpenCompass } from './useOpenCompass';
import { useStepWords } from './useStepWords';

export function TurnCard() {
  const { t } = useWords();
  const step = useStepWords();
  const openCompass = useOpenCompass();
  const targetName = useAppSelector(selectPlannedWay)?.target.name ?? '';
  const instruction = useAppSelector(selectWayProgress)?.instruction;
  if (!step) return null;

  const { icon, title, details, urgent, caution } = step;
  const pointAt = instruction &&
    'beeline' in instruction && {
      ...instruction.beeline.to,
      name: instruction.kind === 'direct' ? targetName : t('guidance.theRoute'),
    };
  return (
    <Panel
      floating
      onPress={pointAt ? () => openCompass(pointAt) : undefined}
      style={[styles.card, urgent && styles.urgent]}
    >
      <Flanked mark={<Glyph name={icon} size={30} color={urgent ? palette.onFill : mapInk.route} />}>
        {/* Only the title is announced, since the distance changes with every step. */}
        <Txt
          variant="strong"
          aria-live={instruction?.kind === 'direct' ? 'off' : urgent ? 'assertive' : 'polite'}
          tone={urgent ? 'onFill' : 'text'}
        >
          {title}
        </Txt>
        {details !== '' && (
          <Txt variant="detail" tone={urgent ? 'onFill' : 'secondary'}>
            {details}
          </Txt>
        )}
        {caution && (
          <Txt variant="small" tone={urgent ? 'onFill' : 'warning'}>
            {caution}
          </Txt>
        )}
      </Flanked>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.gap, paddingVertical: 10 },
  urgent: { backgroundColor: palette.destructive, borderColor: palette.destructive },
});
