// The camera and the library, side by side.
import { useWords } from '../../hooks/useWords';
import type { PhotoSource } from '../../services/waypoints/photoEdits';
import { ActionButton, ButtonRow } from '../common';

export function PhotoSourceButtons({ onChoose, main }: { onChoose(source: PhotoSource): unknown; main?: boolean }) {
  const { t } = useWords();
  return (
    <ButtonRow>
      <ActionButton
        kind={main ? 'primary' : 'outline'}
        icon="camera"
        label={t('waypoints.photos.take')}
        onPress={() => onChoose('camera')}
      />
      <ActionButton
        kind="outline"
        icon="image-multiple"
        label={t('waypoints.photos.library')}
        onPress={() => onChoose('library')}
      />
    </ButtonRow>
  );
}
