// The share icon of a park, trail or event page.
import { useWords } from '../../hooks/useWords';
import { shareLink, type LinkTarget } from '../../services/sharing/shareLink';
import { GlyphButton } from '../common';

export function ShareLinkButton({ floating, ...target }: LinkTarget & { floating?: boolean }) {
  const { t } = useWords();
  return (
    <GlyphButton icon="share-variant" label={t('common.share')} floating={floating} onPress={() => shareLink(target)} />
  );
}
