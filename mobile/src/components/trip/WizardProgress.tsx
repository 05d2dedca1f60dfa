// The wizard's steps as bars. Each can be tapped once there is a trip to plan.
import { WIZARD_STEPS, type WizardStep } from '@guide/core/model';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { palette, radius, space, TOUCH_SIZE } from '../../theme';
import { Tap, Txt } from '../common';

export function WizardProgress({
  step,
  disabled,
  onChange,
}: {
  step: WizardStep;
  disabled: boolean;
  onChange(step: WizardStep): unknown;
}) {
  const { t } = useWords();
  const reached = WIZARD_STEPS.indexOf(step);
  return (
    <View style={styles.steps}>
      {WIZARD_STEPS.map((each, index) => (
        <Tap
          key={each}
          disabled={disabled}
          aria-label={t('trips.wizard.step', {
            number: index + 1,
            total: WIZARD_STEPS.length,
            name: t(`trips.wizard.steps.${each}`),
          })}
          onPress={() => onChange(each)}
          style={styles.step}
        >
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Txt
            variant="small"
            maxFontSizeMultiplier={1.3}
            tone={each === step ? 'text' : 'secondary'}
            style={each === step && styles.current}
          >
            {t(`trips.wizard.steps.${each}`)}
          </Txt>
        </Tap>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginBottom: -space.small },
  step: { flexGrow: 1, minWidth: 62, minHeight: TOUCH_SIZE, gap: 6, paddingTop: space.small },
  bar: { height: 4, borderRadius: radius.pill, backgroundColor: palette.raised },
  reached: { backgroundColor: palette.accent },
  current: { fontWeight: '700' },
});
