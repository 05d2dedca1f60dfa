// The agency's news, newest first.
import { NewsCard } from '../components/bulletins/NewsCard';
import { CARD_LIST, NothingHere, Page } from '../components/common';
import { RowList } from '../components/common/RowList';
import { OnceArrived } from '../components/park/ContentPending';
import { usePublishedNews } from '../hooks/usePublishedNews';
import { useSyncRefresh } from '../hooks/useSyncRefresh';
import { useWords } from '../hooks/useWords';

export function NewsScreen() {
  const { t } = useWords();
  return (
    <Page fixed title={t('bulletins.news.title')}>
      <RowList
        {...CARD_LIST}
        {...useSyncRefresh()}
        data={usePublishedNews()}
        renderItem={({ item }) => <NewsCard item={item} />}
        ListEmptyComponent={
          <OnceArrived>
            <NothingHere
              icon="newspaper-variant-outline"
              title={t('bulletins.news.emptyTitle')}
              body={t('bulletins.news.emptyBody')}
            />
          </OnceArrived>
        }
      />
    </Page>
  );
}
