// Asks before a screen with unsaved typing is left.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { t } from '../i18n';
import { askYesOrNo } from '../services/prompts';

/** Returns a function that lets the screen go without the question, to call after saving. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => void): () => void {
  const navigation = useNavigation();
  const released = useRef(false);
  usePreventRemove(unsaved, async ({ data }) => {
    if (!released.current) {
      const question = {
        title: t('common.discard.title'),
        yes: t('common.discard.confirm'),
        cancelLabel: t('common.discard.keep'),
      };
      if (!(await askYesOrNo({ ...question, destructive: true }))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => void (released.current = true);
}
