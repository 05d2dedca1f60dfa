// A waypoint's main photo, small, over its type's icon for one that has none.
import type { Waypoint } from '@guide/core/model';
import { StyleSheet, View } from 'react-native';
import { palette, radius, WAYPOINT_ICONS } from '../../theme';
import { Glyph } from '../common';
import { WaypointImage } from './WaypointImage';

interface WaypointThumbProps {
  waypoint: Pick<Waypoint, 'id' | 'type' | 'photos'>;
  /** Without it, a square as wide as its parent. */
  size?: number;
  photoId?: string;
}

export function WaypointThumb({ waypoint, size, photoId = waypoint.photos[0]?.id }: WaypointThumbProps) {
  return (
    <View style={[styles.frame, { width: size ?? '100%' }]}>
      <Glyph name={WAYPOINT_ICONS[waypoint.type]} size={26} color={palette.outline} />
      {photoId && (
        <WaypointImage waypointId={waypoint.id} photoId={photoId} aria-hidden style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: palette.raised,
  },
});
