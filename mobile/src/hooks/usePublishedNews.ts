// News whose time has come, newest first.
import { useAppSelector } from '../store/appStore';
import { selectNews } from '../store/catalogSelectors';
import { useNow } from './useNow';

export function usePublishedNews() {
  // Renders each minute, so that news dated ahead appears on time.
  useNow();
  return useAppSelector(selectNews)
    .filter(item => Date.parse(item.publishedAt) <= Date.now())
    .sort((a, b) => Date.parse(b.publishedAt) - Date.parse(a.publishedAt));
}
