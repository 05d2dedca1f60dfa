// A visit's title over its first photo, or over its park's.
import type { Waypoint } from '@guide/core/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCramped } from '../../hooks/useTextRoom';
import { palette, space } from '../../theme';
import { ParkCover, Shade } from '../common';
import { WaypointImage } from '../waypoint/WaypointImage';

const STRIP_PHOTOS = 3;

interface VisitCoverProps {
  waypoints: readonly Waypoint[];
  parkId: string | undefined;
  /** One full-size photo at the head of a page, in place of a strip of thumbnails. */
  large?: boolean;
  children: ReactNode;
}

export function VisitCover({ waypoints, parkId, large, children }: VisitCoverProps) {
  // Large words climb to where the shade is thin.
  const cramped = useIsCramped();
  const pictured = waypoints.filter(waypoint => waypoint.photos.length > 0).slice(0, large ? 1 : STRIP_PHOTOS);
  return (
    <View style={[styles.cover, large && styles.large]}>
      <View style={styles.photos} aria-hidden>
        {pictured.map(({ id, photos }) => (
          <WaypointImage key={id} waypointId={id} photoId={photos[0].id} full={large} style={styles.photo} />
        ))}
        {pictured.length === 0 && <ParkCover parkId={parkId} width={800} style={styles.photo} />}
      </View>
      {cramped && !large && <View style={styles.dimmed} />}
      <Shade from={0.1} strength={large ? 1 : 0.95} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: 168,
    justifyContent: 'flex-end',
    gap: 2,
    padding: space.card,
    paddingTop: 84,
    backgroundColor: palette.primary,
  },
  large: { minHeight: 270, paddingHorizontal: space.gutter, paddingBottom: space.small, paddingTop: 150 },
  photos: { position: 'absolute', inset: 0, flexDirection: 'row', gap: 2 },
  dimmed: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
  photo: { flex: 1 },
});
