// The latest news.
import { useNavigation } from '@react-navigation/native';
import { useNow } from '../../hooks/useNow';
import { useWords } from '../../hooks/useWords';
import { useAppSelector } from '../../store/appStore';
import { selectNews } from '../../store/catalogSelectors';
import { NewsCard } from '../bulletins/NewsCard';
import { Group } from '../common';

const SHOWN = 3;

export function Headlines() {
  const { t } = useWords();
  const navigation = useNavigation();
  useNow();
  const latest = useAppSelector(selectNews)
    .filter(({ publishedAt }) => Date.parse(publishedAt) <= Date.now())
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt))
    .slice(0, SHOWN);
  if (latest.length === 0) return null;
  return (
    <Group
      title={t('parks.home.news')}
      action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('News') }}
    >
      {latest.map(item => (
        <NewsCard key={item.id} item={item} />
      ))}
    </Group>
  );
}
