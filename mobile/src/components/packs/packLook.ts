// The icon, colour and words of each state of a pack.
import { dotted } from '../../i18n/wording';
import type { useWords } from '../../hooks/useWords';
import type { PackState, PackStatus } from '../../services/packs/packStatus';
import { palette, type IconName } from '../../theme';

export const PACK_LOOKS: Record<PackState, { icon: IconName; colour: string }> = {
  none: { icon: 'map-outline', colour: palette.secondary },
  downloading: { icon: 'progress-download', colour: palette.accent },
  ready: { icon: 'check-circle', colour: palette.accent },
  outdated: { icon: 'update', colour: palette.warning },
  failed: { icon: 'pause-circle', colour: palette.warning },
};

export function packDetails(
  { state, published, saved, transfer }: PackStatus,
  { t, say }: ReturnType<typeof useWords>,
) {
  const fallback = saved ? t('packs.oldStillWorks') : '';
  if (transfer) {
    const size = say.bytes(transfer.pack.sizeBytes);
    return dotted(t('packs.progress', { percent: Math.floor(transfer.progress * 100), size }), fallback);
  }
  const size = say.bytes((saved ?? published)?.sizeBytes ?? 0);
  return dotted(size, state === 'ready' ? '' : fallback);
}
