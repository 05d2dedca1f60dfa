// Once there is a connection again, offers the shares that were put off.
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { sendWaitingShare } from '../../services/sharing/shareOut';
import { useAppSelector } from '../../store/appStore';
import { selectWaitingShares } from '../../store/sharing';
import { Strip } from '../common';

export function WaitingSharesStrip() {
  const { t } = useWords();
  const online = useOnline();
  const [first] = useAppSelector(selectWaitingShares);
  if (!online || !first) return null;
  return (
    <Strip
      icon="share-variant"
      tone="active"
      text={t('sharing.later.ready', { title: first.content.title })}
      onPress={() => sendWaitingShare(first)}
    />
  );
}
