// The maps on this phone, and a short list of parks worth saving.
import { Group, Page, Panel, Txt } from '../components/common';
import { PackRow } from '../components/packs/PackRow';
import { StorageCard } from '../components/packs/StorageCard';
import { useOnline } from '../hooks/useOnline';
import { useWords } from '../hooks/useWords';
import { useAppSelector } from '../store/appStore';
import { selectFavouriteParkIds, selectParks } from '../store/catalogSelectors';
import { selectHeldPacks } from '../store/packs';

export function PacksScreen() {
  const { t } = useWords();
  const online = useOnline();
  const held = useAppSelector(selectHeldPacks);
  const favouriteIds = useAppSelector(selectFavouriteParkIds);
  const unsaved = useAppSelector(selectParks).filter(
    park => park.mapPackId && !held.some(({ parkId }) => parkId === park.id),
  );
  const suggested = [
    ...unsaved.filter(park => favouriteIds.includes(park.id)),
    ...unsaved.filter(park => park.featured && !favouriteIds.includes(park.id)),
  ];
  return (
    <Page title={t('packs.title')}>
      <StorageCard />
      {suggested.length > 0 && (
        <Group title={t('packs.suggested')}>
          {!online && <Txt variant="detail">{t('common.needsConnection')}</Txt>}
          <Panel>
            {suggested.map(({ id }) => (
              <PackRow key={id} parkId={id} />
            ))}
          </Panel>
        </Group>
      )}
    </Page>
  );
}
