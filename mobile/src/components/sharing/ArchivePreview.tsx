// What a personal archive holds, before it is imported.
import { useNavigation } from '@react-navigation/native';
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { EMERGENCY_CONTACTS_MAX } from '../../services/emergencyContacts';
import { toast } from '../../services/prompts';
import { contactsLeftOut } from '../../services/sharing/archivedValues';
import type { OpenArchive } from '../../services/sharing/importArchive';
import { restoreArchive } from '../../services/sharing/receiveFile';
import { ActionButton, Figures, ItemRow, Notice, Page, Panel } from '../common';
import { WorkMeter } from './WorkMeter';

export function ArchivePreview({ archive }: { archive: OpenArchive }) {
  const { t, say } = useWords();
  const navigation = useNavigation();
  const { progress, run } = useProgress();
  const { exportedAt, trips, tracks, waypoints, values } = archive.index;
  const names = contactsLeftOut(values)
    .map(contact => contact.name)
    .join(', ');
  const photos = waypoints.reduce((count, waypoint) => count + waypoint.photos.length, 0);

  async function restore() {
    await run(onProgress => restoreArchive(archive, onProgress));
    toast(t('sharing.archive.restored'));
    if (!navigation.isFocused()) return;
    navigation.goBack();
    navigation.navigate('MyTrips', { section: 'journal' });
  }

  const footer = (
    <>
      <WorkMeter progress={progress} label={t('sharing.archive.restoring')} />
      <ActionButton icon="tray-arrow-down" label={t('sharing.archive.restore')} onPress={restore} />
    </>
  );
  return (
    <Page title={t('sharing.receive.title')} footer={footer}>
      <Panel>
        <ItemRow icon="archive-outline" title={t('sharing.archive.madeOn', { date: say.date(exportedAt) })} />
        <Figures
          items={[
            { value: String(trips.length), label: t('journal.trips') },
            { value: String(tracks.length), label: t('journal.sections.tracks') },
            { value: String(waypoints.length), label: t('journal.sections.waypoints') },
            { value: String(photos), label: t('sharing.story.photos', { count: photos }) },
          ]}
        />
      </Panel>
      <Notice text={t('sharing.archive.merges')} />
      {names !== '' && (
        <Notice
          tone="warning"
          text={t('sharing.archive.noRoomForContacts', { limit: EMERGENCY_CONTACTS_MAX, names })}
        />
      )}
    </Page>
  );
}
