// For a link to a park or trail that the phone lacks: it may still be on its way.
import { useAppSelector } from '../../store/appStore';
import { selectCatalog, selectSyncStatus } from '../../store/catalogSelectors';
import { MissingPage, Page, Waiting } from '../common';

export function ContentPending() {
  const isComing = useAppSelector(state => !selectCatalog(state).sitesLoaded || selectSyncStatus(state) === 'syncing');
  if (!isComing) return <MissingPage />;
  return (
    <Page title="">
      <Waiting />
    </Page>
  );
}
