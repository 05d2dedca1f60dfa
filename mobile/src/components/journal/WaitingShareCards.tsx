// The shares that were put off, each ready to send or discard.
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { sendWaitingShare } from '../../services/sharing/shareOut';
import { discardWaitingShare } from '../../services/sharing/waitingShares';
import { useAppSelector } from '../../store/appStore';
import { selectWaitingShares } from '../../store/sharing';
import { palette } from '../../theme';
import { GlyphButton, Group, ItemCard } from '../common';

export function WaitingShareCards() {
  const { t, say } = useWords();
  const online = useOnline();
  const shares = useAppSelector(selectWaitingShares);
  if (shares.length === 0) return null;
  return (
    <Group title={t('sharing.later.heading')}>
      {shares.map(share => (
        <ItemCard
          key={share.id}
          edge={palette.warning}
          icon="share-variant"
          title={share.content.title}
          details={dotted(say.dateTime(share.madeAt), !online && t('common.needsConnection'))}
          onPress={() => sendWaitingShare(share)}
          trailing={
            <GlyphButton
              icon="close"
              label={t('sharing.later.discard', { title: share.content.title })}
              onPress={() => discardWaitingShare(share.id)}
            />
          }
        />
      ))}
    </Group>
  );
}
