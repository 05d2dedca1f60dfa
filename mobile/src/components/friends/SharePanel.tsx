// The switch that shares the visitor's position with one group, and for how long.
import { SHARE_HOURS, SHARE_HOURS_DEFAULT, type FriendGroup, type LocationShare } from '@guide/core/model';
import { useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { startSharing, stopSharing } from '../../services/friends/ownShares';
import { useAppSelector } from '../../store/appStore';
import { selectOwnShare, selectUploadError } from '../../store/friends';
import { palette } from '../../theme';
import { CheckRow, Choice, Notice, Panel, Txt } from '../common';

interface SharePanelProps {
  group: FriendGroup;
  /** A position that another of the visitor's phones shares. */
  elsewhere?: LocationShare;
  hasFix: boolean;
  nowMs: number;
}

export function SharePanel({ group, elsewhere, hasFix, nowMs }: SharePanelProps) {
  const { t, say } = useWords();
  const online = useOnline();
  const share = useAppSelector(state => selectOwnShare(state, group.id));
  const failing = useAppSelector(selectUploadError) !== undefined;
  const [hours, setHours] = useState(SHARE_HOURS_DEFAULT);
  const [starting, setStarting] = useState(false);

  async function start() {
    setStarting(true);
    await startSharing(group, hours).finally(() => setStarting(false));
  }

  const trouble = !online || failing ? t('friends.share.noSignal') : !hasFix && t('friends.share.noFix');
  return (
    <>
      <Panel edge={share ? palette.accent : undefined}>
        <CheckRow
          asSwitch
          label={t('friends.share.toggle')}
          details={share ? t('friends.share.until', { time: say.time(share.endsAtMs) }) : t('friends.share.off')}
          checked={!!share}
          disabled={!share && (starting || !online)}
          onChange={on => (on ? start() : stopSharing(group.id))}
        />
        {share ? (
          <Txt variant="detail" tone={trouble ? 'warning' : 'secondary'}>
            {trouble || t('friends.share.how')}
          </Txt>
        ) : (
          <Choice
            label={t('friends.share.length')}
            options={SHARE_HOURS.map(value => ({ value, label: t('friends.share.hours', { count: value }) }))}
            value={hours}
            onChange={setHours}
          />
        )}
      </Panel>
      {!share && elsewhere && (
        <Notice
          tone="warning"
          text={t('friends.share.elsewhere', {
            ago: say.ago(elsewhere.updatedAt, nowMs),
            time: say.time(elsewhere.expiresAt),
          })}
          action={{ label: t('friends.share.stop'), onPress: () => stopSharing(group.id) }}
        />
      )}
    </>
  );
}
