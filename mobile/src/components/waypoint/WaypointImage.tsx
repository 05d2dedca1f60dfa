// One of a waypoint's photos, from the phone's own files.
import { Image, type ImageProps } from 'react-native';
import { files } from '../../device/files';
import { waypointPhotoPath, waypointThumbPath } from '../../services/waypointFiles';
import { useAppSelector } from '../../store/appStore';
import { selectLatePhotos } from '../../store/waypoints';

interface WaypointImageProps extends Omit<ImageProps, 'source'> {
  waypointId: string;
  photoId: string;
  /** The photo itself, in place of its thumbnail. */
  full?: boolean;
}

export function WaypointImage({ waypointId, photoId, full, ...image }: WaypointImageProps) {
  const cameLate = useAppSelector(state => selectLatePhotos(state)[photoId]);
  const uri = files.uri((full ? waypointPhotoPath : waypointThumbPath)(waypointId, photoId));
  // An image that failed never tries again, so a restored photo that follows its waypoint gets a new one.
  return <Image key={String(cameLate)} source={{ uri }} {...image} />;
}
