// Shows the questions and brief messages that services/prompts raises.
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectQuestion, selectToast } from '../../store/phoneSelectors';
import { ActionButton } from './ActionButton';
import { Sheet } from './Sheet';
import { TapShield } from './TapShield';
import { ToastBar } from './ToastBar';
import { Txt } from './Txt';

export function PromptHost() {
  const { t } = useWords();
  const question = useAppSelector(selectQuestion);
  const message = useAppSelector(selectToast);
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
      {message && <ToastBar key={message.text} {...message} />}
    </>
  );
}
