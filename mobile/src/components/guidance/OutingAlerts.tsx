// The turn-back warning and the offer of a battery saver.
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { answerSaverOffer, dismissTurnBack } from '../../services/guidance/outingWatch';
import { useAppSelector } from '../../store/appStore';
import { selectSaverOffer, selectTurnBack } from '../../store/guidance';
import { palette, space, type IconName } from '../../theme';
import { ActionButton, ButtonRow, Glyph, Txt } from '../common';
import { useGuideTo } from './useGuideTo';

/** The more pressing of the two, in words, with its two answers. */
export function useOutingAlert() {
  const { t, say } = useWords();
  const guideTo = useGuideTo();
  const turnBack = useAppSelector(selectTurnBack);
  const batteryLevel = useAppSelector(selectSaverOffer);
  if (turnBack) {
    return {
      icon: 'weather-sunset-down' as IconName,
      text: t(turnBack.toCar ? 'guidance.light.turnBackCar' : 'guidance.light.turnBackStart', {
        time: say.duration(turnBack.minutes * 60),
      }),
      accept: { label: t('guidance.light.takeMeBack'), onPress: async () => guideTo(turnBack.goal()) },
      decline: { label: t('guidance.light.dismiss'), onPress: dismissTurnBack },
    };
  }
  if (batteryLevel === null) return null;
  return {
    icon: 'battery-alert' as IconName,
    text: t('guidance.saver.offer', { percent: Math.round(batteryLevel * 100) }),
    accept: { label: t('guidance.saver.accept'), onPress: () => answerSaverOffer(true) },
    decline: { label: t('guidance.saver.decline'), onPress: () => answerSaverOffer(false) },
  };
}

export function OutingAlerts() {
  const alert = useOutingAlert();
  if (!alert) return null;
  return (
    <View style={styles.alert}>
      <View style={styles.message}>
        <Glyph name={alert.icon} color={palette.warning} />
        <Txt variant="strong" tone="warning" role="alert" style={styles.text}>
          {alert.text}
        </Txt>
      </View>
      <ButtonRow>
        <ActionButton kind="quiet" {...alert.decline} />
        <ActionButton {...alert.accept} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  alert: {
    gap: space.small,
    paddingTop: space.small,
    paddingBottom: space.gap,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
  },
  message: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
});
