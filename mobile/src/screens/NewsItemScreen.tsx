// One piece of news.
import { StyleSheet } from 'react-native';
import { Page, Picture, Txt } from '../components/common';
import { ContentPending } from '../components/park/ContentPending';
import { useWords } from '../hooks/useWords';
import { zoneOf } from '../services/catalog';
import { useAppSelector } from '../store/appStore';
import { selectNews } from '../store/catalogSelectors';
import { radius } from '../theme';

export function NewsItemScreen({ route }: ScreenProps<'NewsItem'>) {
  const { t, say } = useWords();
  const item = useAppSelector(state => selectNews(state).find(({ id }) => id === route.params.newsId));
  if (!item) return <ContentPending />;
  return (
    <Page title={t('bulletins.news.title')}>
      {item.imageUrl ? <Picture picture={{ url: item.imageUrl }} width={800} style={styles.picture} /> : null}
      <Txt variant="display">{say.prose(item.title)}</Txt>
      <Txt variant="detail">{say.date(item.publishedAt, zoneOf(null))}</Txt>
      <Txt selectable>{say.prose(item.body)}</Txt>
    </Page>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 1.7, borderRadius: radius.card } });
