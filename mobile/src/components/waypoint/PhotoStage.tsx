// A waypoint's photos: one large, which opens to be zoomed, above the others. While editing they can be changed.
import type { Waypoint } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { files } from '../../device/files';
import { useWords } from '../../hooks/useWords';
import { askYesOrNo } from '../../services/prompts';
import { originalPath } from '../../services/waypoints/drafts';
import { addPhotos, makeMainPhoto, removePhoto } from '../../services/waypoints/photoEdits';
import { useAppSelector } from '../../store/appStore';
import { selectDraft } from '../../store/waypoints';
import { palette, radius, space } from '../../theme';
import { GlyphButton, Tap, Txt } from '../common';
import { PhotoSourceButtons } from './PhotoSourceButtons';
import { WaypointThumb } from './WaypointThumb';
import { WaypointImage } from './WaypointImage';

/** The large photo keeps its own shape, within these. */
const SHAPES = { viewing: { narrowest: 1.2, widest: 1.8 }, editing: { narrowest: 1.6, widest: 1.8 } };

export function PhotoStage({
  waypoint,
  editing,
}: {
  waypoint: Pick<Waypoint, 'id' | 'type' | 'photos'>;
  editing?: boolean;
}) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { id, photos } = waypoint;
  const [shownId, setShownId] = useState<string>();
  const original = useAppSelector(state => selectDraft(state, id)?.originals[0]);
  const photo = photos.find(candidate => candidate.id === shownId) ?? photos[0];
  const { narrowest, widest } = SHAPES[editing ? 'editing' : 'viewing'];

  // The camera's own file stands in until its clean copy is ready.
  if (!photo && original)
    return (
      <Image
        source={{ uri: files.uri(originalPath(id, original)) }}
        accessible
        aria-label={t('waypoints.photos.preparing')}
        style={[styles.frame, { aspectRatio: narrowest }]}
      />
    );
  if (!photo) {
    return editing ? (
      <View style={styles.empty}>
        <Txt tone="secondary" centred>
          {t('waypoints.photos.none')}
        </Txt>
        <PhotoSourceButtons main onChoose={source => addPhotos(id, source)} />
      </View>
    ) : null;
  }

  const remove = async () =>
    (await askYesOrNo({
      title: t('waypoints.photos.remove'),
      body: t('common.cannotUndo'),
      yes: t('common.delete'),
      destructive: true,
    })) && removePhoto(id, photo.id);
  return (
    <View style={styles.stage}>
      <View style={[styles.frame, { aspectRatio: Math.min(widest, Math.max(narrowest, photo.width / photo.height)) }]}>
        <Tap
          aria-label={t('waypoints.photos.enlarge')}
          onPress={() => navigation.navigate('WaypointPhotos', { waypointId: id, photoId: photo.id })}
          style={StyleSheet.absoluteFill}
        >
          {[false, true].map(full => (
            <WaypointImage
              key={String(full)}
              waypointId={id}
              photoId={photo.id}
              full={full}
              aria-hidden
              style={StyleSheet.absoluteFill}
            />
          ))}
        </Tap>
        {editing && (
          <View style={[styles.tools, styles.top]}>
            {photo !== photos[0] && (
              <GlyphButton
                floating
                icon="star-outline"
                label={t('waypoints.photos.makeMain')}
                onPress={() => makeMainPhoto(id, photo.id)}
              />
            )}
            <GlyphButton floating icon="trash-can-outline" label={t('waypoints.photos.remove')} onPress={remove} />
          </View>
        )}
        {editing && (
          <View style={[styles.tools, styles.bottom]}>
            <GlyphButton
              floating
              icon="camera-plus"
              label={t('waypoints.photos.take')}
              onPress={() => addPhotos(id, 'camera')}
            />
            <GlyphButton
              floating
              icon="image-plus"
              label={t('waypoints.photos.library')}
              onPress={() => addPhotos(id, 'library')}
            />
          </View>
        )}
      </View>
      {photos.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
          {photos.map((other, index) => (
            <Tap
              key={other.id}
              aria-label={t('waypoints.photos.numbered', { number: index + 1, total: photos.length })}
              onPress={() => setShownId(other.id)}
              style={[styles.thumb, other === photo && styles.shown]}
            >
              <WaypointThumb waypoint={waypoint} photoId={other.id} size={52} />
            </Tap>
          ))}
        </ScrollView>
      )}
      {original && (
        <Txt variant="detail" role="status">
          {t('waypoints.photos.preparing')}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: space.small },
  empty: {
    minHeight: 200,
    justifyContent: 'center',
    gap: space.gap,
    padding: space.card,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  frame: { width: '100%', overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.raised },
  tools: { position: 'absolute', right: space.small, flexDirection: 'row', gap: space.small },
  top: { top: space.small },
  bottom: { bottom: space.small },
  strip: { gap: space.tight },
  thumb: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.card },
  shown: { borderColor: palette.accent },
});
