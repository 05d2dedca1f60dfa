// The saved track that a finished recording becomes.
import { parkAlong } from '@guide/core/geo';
import type { TracePoint, Track } from '@guide/core/model';
import type { TrackFigures } from '@guide/core/track';
import { t } from '../../i18n';
import { catalog } from '../catalog';
import type { Unsaved } from '../ownedRecords';
import { wording } from '../settings';
import { currentTripId } from '../trips/currentTrip';
import type { RecordingDraft } from './state';

export function trackOf(draft: RecordingDraft, figures: TrackFigures, points: readonly TracePoint[]): Unsaved<Track> {
  const say = wording.get();
  const { id, activity, startedAtMs } = draft;
  const { elapsedS, movingS, distanceM, climbM } = figures;
  const park = parkAlong(catalog.get().parks, points);
  return {
    id,
    activity,
    elapsedS,
    movingS,
    distanceM,
    climbM,
    state: 'saved',
    imported: false,
    // No park or time of day, since a name goes into shares that hide the place.
    name: t('recording.defaultName', { activity: say.code('track', activity), day: say.monthDay(startedAtMs) }),
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(draft.ranUntilMs).toISOString(),
    parkId: park?.id ?? null,
    tripId: park ? currentTripId(park.id, startedAtMs) : null,
  };
}
