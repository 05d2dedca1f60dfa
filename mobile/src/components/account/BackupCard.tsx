// How much of the account's records is backed up, and what stands in the way of the rest.
import { useNow } from '../../hooks/useNow';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { offerAdoption } from '../../services/account/adoption';
import { describeRefusal } from '../../services/account/refusals';
import { backUpEverything } from '../../services/backup/backUp';
import { selectAdoptableCount, selectBackedUpAt, selectBackupState, selectBackupTally } from '../../store/account';
import { useAppSelector } from '../../store/appStore';
import { palette } from '../../theme';
import { ActionButton, Group, ItemRow, Notice, Panel, Txt } from '../common';
import { BackupMark } from './BackupMark';

const REFUSALS_LISTED = 5;

export function BackupCard() {
  const { t, say } = useWords();
  const online = useOnline();
  const now = useNow();
  const { running, error } = useAppSelector(selectBackupState);
  const { total, waiting, refused } = useAppSelector(selectBackupTally);
  const backedUpAt = useAppSelector(selectBackedUpAt);
  const adoptable = useAppSelector(selectAdoptableCount);
  const safe = waiting === 0 && error === undefined;
  const lastTime = backedUpAt ? t('account.backup.last', { ago: say.ago(backedUpAt, now) }) : undefined;
  return (
    <Group title={t('account.backup.title')}>
      <Panel>
        <ItemRow
          icon={safe ? 'cloud-check-outline' : 'cloud-upload-outline'}
          iconColor={safe ? palette.accent : palette.warning}
          title={
            total === 0 ? t('account.backup.none') : t('account.backup.tally', { done: total - waiting, count: total })
          }
          details={running ? t('account.backup.running') : lastTime}
        />
        <Txt variant="detail">{t('account.backup.what')}</Txt>
        {(!online || error !== undefined) && (
          <Txt variant="detail" tone="warning" role="status">
            {t('account.backup.later', {
              cause: (online ? describeRefusal(error) : t('common.needsConnection')).replace(/\.$/, ''),
            })}
          </Txt>
        )}
        <ActionButton kind="outline" label={t('account.backup.now')} disabled={!online} onPress={backUpEverything} />
      </Panel>
      {refused.slice(0, REFUSALS_LISTED).map(record => (
        <Panel key={record.id} edge={palette.destructiveText}>
          <Txt variant="strong">{'name' in record ? record.name : (record.title ?? record.note)}</Txt>
          <BackupMark record={record} />
        </Panel>
      ))}
      {adoptable > 0 && (
        <Notice
          icon="cloud-off-outline"
          text={t('account.adopt.left', { count: adoptable })}
          action={{ label: t('account.adopt.review'), onPress: offerAdoption }}
        />
      )}
    </Group>
  );
}
