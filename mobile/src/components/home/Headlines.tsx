// The latest news.
import { useNavigation } from '@react-navigation/native';
import { usePublishedNews } from '../../hooks/usePublishedNews';
import { useWords } from '../../hooks/useWords';
import { NewsCard } from '../bulletins/NewsCard';
import { Group } from '../common';

const SHOWN = 3;

export function Headlines() {
  const { t } = useWords();
  const navigation = useNavigation();
  const latest = usePublishedNews().slice(0, SHOWN);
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
