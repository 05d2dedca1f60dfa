// Pull down to sync, as Page's `refresh`.
import { useState } from 'react';
import { t } from '../i18n';
import { syncContent } from '../services/contentSync';
import { toast } from '../services/prompts';

export function useSyncRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    if (!(await syncContent())) toast(t('common.needsConnection'));
    setRefreshing(false);
  }
  return { refreshing, onRefresh: () => void refresh() };
}
