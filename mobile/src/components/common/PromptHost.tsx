// Shows the questions and brief messages that services/prompts raises.
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useWords } from '../../hooks/useWords';
import { openToast, toastClearance } from '../../services/prompts';
import { useAppSelector } from '../../store/appStore';
import { selectQuestion, selectToast } from '../../store/phoneSelectors';
import { palette, TOUCH_SIZE } from '../../theme';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';
import { TapShield } from './TapShield';
import { Txt } from './Txt';

/** Long enough to read it twice. */
const readingTimeMs = (text: string) => 2500 + text.length * 60;

export function PromptHost() {
  const { t } = useWords();
  const question = useAppSelector(selectQuestion);
  const message = useAppSelector(selectToast);
  const bottom = useSyncExternalStore(toastClearance.subscribe, toastClearance.get);
  return (
    <>
      <TapShield />
      {question && (
        <Sheet key={question.title} visible title={question.title} onClose={() => question.answer(null)}>
          {question.body ? <Txt>{question.body}</Txt> : null}
          {question.options.map(({ key, label, destructive }, index) => (
            <ActionButton
              key={key}
              label={label}
              kind={destructive ? 'destructive' : index === 0 ? 'primary' : 'outline'}
              onPress={() => question.answer(key)}
            />
          ))}
          <ActionButton
            kind="quiet"
            label={question.cancelLabel ?? t('common.cancel')}
            onPress={() => question.answer(null)}
          />
        </Sheet>
      )}
      {message && (
        <Portal key={message.text}>
          <Snackbar
            visible
            duration={readingTimeMs(message.text)}
            onDismiss={() => openToast.set(null)}
            action={message.action && { ...message.action, textColor: palette.primary, contentStyle: styles.action }}
            wrapperStyle={[styles.wrapper, { bottom }]}
            style={!message.action && styles.passive}
          >
            <Txt variant="detail" tone="page">
              {message.text}
            </Txt>
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  wrapper: { paddingBottom: 0 },
  action: { minHeight: TOUCH_SIZE },
  passive: { pointerEvents: 'none' },
});
