// Says why what the friend finder shows may be out of date.
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { describeRefusal } from '../../services/account/refusals';
import { Notice } from '../common';

export function ReachNotice({ error, retry }: { error?: unknown; retry(): unknown }) {
  const { t } = useWords();
  if (!useOnline()) return <Notice tone="warning" icon="wifi-off" text={t('common.needsConnection')} />;
  if (error === undefined) return null;
  return <Notice tone="warning" text={describeRefusal(error)} action={{ label: t('common.retry'), onPress: retry }} />;
}
