// Starts guidance to a place.
import { useWords } from '../../hooks/useWords';
import type { WayTarget } from '../../services/guidance/state';
import { ActionButton, type ActionButtonProps } from '../common';
import { useGuideTo } from './useGuideTo';

export function GuideButton({
  target: { name, lat, lng },
  kind,
}: {
  target: WayTarget;
  kind?: ActionButtonProps['kind'];
}) {
  const { t } = useWords();
  const guideTo = useGuideTo();
  return (
    <ActionButton
      kind={kind}
      icon="sign-direction"
      label={t('guidance.guideMe')}
      spoken={t('guidance.guideMeTo', { name })}
      onPress={() => guideTo({ kind: 'place', targets: [{ name, lat, lng }] })}
    />
  );
}
