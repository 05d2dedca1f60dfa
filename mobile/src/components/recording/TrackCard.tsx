// One track in a list.
import type { Track } from '@guide/core/model';
import { useNavigation } from '@react-navigation/native';
import { usePark } from '../../hooks/usePark';
import { useWords } from '../../hooks/useWords';
import { dotted } from '../../i18n/wording';
import { zoneOf } from '../../services/catalog';
import { palette, TRACK_ICONS } from '../../theme';
import { BackupMark } from '../account/BackupMark';
import { ItemCard } from '../common';

export function TrackCard({ track }: { track: Track }) {
  const { t, say } = useWords();
  const { navigate } = useNavigation();
  const park = usePark(track.parkId);
  const timed = track.elapsedS > 0;
  return (
    <ItemCard
      edge={palette.accent}
      icon={TRACK_ICONS[track.activity]}
      title={track.name}
      details={dotted(
        timed && say.day(track.startedAt, park && zoneOf(park)),
        park && say.parkName(park),
        track.imported && t('recording.track.imported'),
      )}
      highlight={dotted(
        say.distance(track.distanceM),
        timed && say.duration(track.elapsedS),
        track.climbM > 0 && `↑ ${say.height(track.climbM)}`,
      )}
      footnote={<BackupMark inList record={track} />}
      onPress={() => navigate('Track', { trackId: track.id })}
    />
  );
}
