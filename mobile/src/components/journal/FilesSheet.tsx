// Opening a file, and exporting everything.
import { useProgress } from '../../hooks/useProgress';
import { useWords } from '../../hooks/useWords';
import { exportEverything } from '../../services/sharing/exportArchive';
import { chooseFile } from '../../services/sharing/receiveFile';
import { ItemCard, Sheet } from '../common';
import { WorkMeter } from '../sharing/WorkMeter';

export function FilesSheet(sheet: { visible: boolean; onClose(): void }) {
  const { t } = useWords();
  const { progress, run } = useProgress();

  function open() {
    sheet.onClose();
    return chooseFile();
  }
  async function exportAll() {
    const result = await run(exportEverything);
    if (result && result !== 'cancelled') sheet.onClose();
  }

  return (
    <Sheet {...sheet} title={t('journal.files')}>
      <ItemCard
        icon="file-import-outline"
        title={t('sharing.archive.import')}
        details={t('sharing.archive.importWhy')}
        onPress={open}
      />
      <ItemCard
        icon="archive-arrow-up-outline"
        title={t('sharing.archive.export')}
        details={t('sharing.archive.exportWhy')}
        onPress={exportAll}
      />
      <WorkMeter progress={progress} label={t('sharing.preparing')} />
    </Sheet>
  );
}
