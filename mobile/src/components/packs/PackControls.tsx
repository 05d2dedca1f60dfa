// What can be done with a pack that is on its way or out of date: its progress, and Pause, Resume, Cancel or Update.
import { useOnline } from '../../hooks/useOnline';
import { useWords } from '../../hooks/useWords';
import { abandonDownload, downloadPack, pauseDownload } from '../../services/packs/downloads';
import type { PackStatus } from '../../services/packs/packStatus';
import { ActionButton, ButtonRow, Meter, Txt } from '../common';
import { PACK_LOOKS } from './packLook';

export function PackControls({ status, name }: { status: PackStatus; name: string }) {
  const { t } = useWords();
  const online = useOnline();
  const { parkId, state, transfer } = status;
  if (!transfer && state !== 'outdated') return null;

  const labelled = (label: string) => ({ label, spoken: t('packs.actionFor', { action: label, name }) });
  const note = transfer?.stopped && t(`packs.stopped.${transfer.stopped}`);
  return (
    <>
      {transfer && (
        <Meter
          share={transfer.progress}
          color={PACK_LOOKS[state].colour}
          label={labelled(t('packs.states.downloading')).spoken}
        />
      )}
      {(note || !online) && (
        <Txt variant="detail" tone="warning" role="status">
          {online || transfer?.stopped === 'diskFull' ? note : t('common.needsConnection')}
        </Txt>
      )}
      <ButtonRow>
        {transfer && (
          <ActionButton {...labelled(t('common.cancel'))} kind="outline" onPress={() => abandonDownload(parkId)} />
        )}
        {state === 'downloading' ? (
          <ActionButton
            key="pause"
            {...labelled(t('packs.pause'))}
            kind="outline"
            icon="pause"
            onPress={() => pauseDownload(parkId)}
          />
        ) : (
          <ActionButton
            key="fetch"
            {...labelled(t(transfer ? 'packs.resume' : 'packs.update'))}
            icon="download"
            disabled={!online}
            onPress={() => downloadPack(parkId)}
          />
        )}
      </ButtonRow>
    </>
  );
}
