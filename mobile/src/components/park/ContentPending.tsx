// For content that the phone lacks. It may be on its way, or out of reach, and neither means that there is none.
import type { ReactNode } from 'react';
import { useWords } from '../../hooks/useWords';
import { syncContent } from '../../services/contentSync';
import { toast } from '../../services/prompts';
import { useAppSelector } from '../../store/appStore';
import { selectCatalog, selectHasWholeGuide, selectSyncStatus } from '../../store/catalogSelectors';
import { MissingPage, NothingHere, Notice, Page, Waiting } from '../common';

function useRetry() {
  const { t } = useWords();
  return { label: t('common.retry'), onPress: async () => (await syncContent()) || toast(t('common.needsConnection')) };
}

function NotArrived() {
  const { t } = useWords();
  const retry = useRetry();
  if (useAppSelector(selectSyncStatus) !== 'failed') return <Waiting />;
  return (
    <NothingHere
      icon="cloud-off-outline"
      title={t('common.needsConnection')}
      body={t('parks.pending.body')}
      action={retry}
    />
  );
}

/** Around an empty state, which is true only once the whole guide is on the phone. */
export const OnceArrived = ({ children }: { children: ReactNode }) =>
  useAppSelector(selectHasWholeGuide) ? children : <NotArrived />;

/** In place of the advisories that a page cannot know of. */
export function ClosuresUnknown() {
  const { t } = useWords();
  const retry = useRetry();
  const unknown = useAppSelector(state => !selectHasWholeGuide(state) && selectSyncStatus(state) === 'failed');
  return unknown ? <Notice tone="warning" text={t('parks.pending.closures')} action={retry} /> : null;
}

/** The whole page, for a link to something that is not on the phone. */
export function ContentPending() {
  const isGone = useAppSelector(state => selectCatalog(state).sitesLoaded && selectSyncStatus(state) === 'idle');
  if (isGone) return <MissingPage />;
  return (
    <Page title="">
      <NotArrived />
    </Page>
  );
}
