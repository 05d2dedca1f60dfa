// The very picture that will be shared, or its progress.
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { files } from '../../device/files';
import { useWords } from '../../hooks/useWords';
import { PICTURE_SIZES, type PictureShape } from '../../services/studio/studioProtocol';
import { palette, radius, space } from '../../theme';
import { Glyph, Meter, Txt } from '../common';

/** A story is shrunk to leave its controls in view. */
const WINDOW_SHARE_MAX = 0.56;

interface PicturePreviewProps {
  path: string | undefined;
  shape: PictureShape;
  title: string;
  progress: number;
}

export function PicturePreview({ path, shape, title, progress }: PicturePreviewProps) {
  const { t } = useWords();
  const aspectRatio = PICTURE_SIZES[shape].width / PICTURE_SIZES[shape].height;
  const maxWidth = useWindowDimensions().height * WINDOW_SHARE_MAX * aspectRatio;
  return (
    <View style={[styles.frame, { aspectRatio, maxWidth }]}>
      {path ? (
        <Image
          source={{ uri: files.uri(path) }}
          accessible
          aria-label={t('sharing.preview', { title })}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View style={styles.waiting}>
          <Glyph name="image-filter-hdr" size={40} color={palette.outline} />
          <Txt variant="detail" centred>
            {t('sharing.drawing')}
          </Txt>
          <View style={styles.meter}>
            <Meter share={progress} label={t('sharing.drawing')} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.small, padding: space.gap },
  meter: { width: '70%' },
});
