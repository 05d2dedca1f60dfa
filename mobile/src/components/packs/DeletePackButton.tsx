// Deletes a saved pack, after asking.
import { useWords } from '../../hooks/useWords';
import { deletePack } from '../../services/packs/downloads';
import { askToDelete } from '../../services/prompts';
import { palette } from '../../theme';
import { GlyphButton } from '../common';

export function DeletePackButton({ parkId, name }: { parkId: string; name: string }) {
  const { t } = useWords();
  async function askThenDelete() {
    if (await askToDelete(t('packs.mapsOf', { name }), t('packs.deleteBody'))) await deletePack(parkId);
  }
  return (
    <GlyphButton
      icon="trash-can-outline"
      color={palette.secondary}
      label={t('packs.actionFor', { action: t('common.delete'), name: t('packs.mapsOf', { name }) })}
      onPress={askThenDelete}
    />
  );
}
