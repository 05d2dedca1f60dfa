// One headline in a list.
import type { NewsItem } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { zoneOf } from '../../services/catalog';
import { radius } from '../../theme';
import { ItemCard, Picture } from '../common';

export function NewsCard({ item }: { item: NewsItem }) {
  const { say } = useWords();
  const navigation = useNavigation();
  return (
    <ItemCard
      icon="newspaper-variant-outline"
      leading={
        item.imageUrl ? <Picture picture={{ url: item.imageUrl }} width={320} style={styles.picture} /> : undefined
      }
      title={say.prose(item.title)}
      details={say.monthDay(item.publishedAt, zoneOf(null))}
      onPress={() => navigation.navigate('NewsItem', { newsId: item.id })}
    />
  );
}

const styles = StyleSheet.create({ picture: { width: 56, height: 56, borderRadius: radius.button } });
