// The thing being shared, and its draft and picture for the present choices.
import { useEffect, useMemo, useState } from 'react';
import { files } from '../device/files';
import { draftShare, drawPicture, type DraftChoices } from '../services/sharing/draft';
import { trackSubject, visitSubject, waypointSubject, type Subject } from '../services/sharing/subjects';
import type { PictureShape } from '../services/studio/studioProtocol';
import { useAppSelector } from '../store/appStore';
import { selectVisit, selectVisitEdits } from '../store/journal';
import { selectTracks, selectWaypoints } from '../store/recordSelectors';
import { useLoaded } from './useLoaded';

export function useSubject({ kind, id }: AppRoutes['Share']): Subject | undefined {
  const waypoints = useAppSelector(selectWaypoints);
  const track = useAppSelector(state =>
    kind === 'track' ? selectTracks(state).find(each => each.id === id) : undefined,
  );
  const visit = useAppSelector(state => (kind === 'visit' ? selectVisit(state, id) : undefined));
  const edits = useAppSelector(state => selectVisitEdits(state, id));
  const waypoint = kind === 'waypoint' ? waypoints.find(each => each.id === id) : undefined;
  const subject = waypoint
    ? waypointSubject(waypoint)
    : track
      ? trackSubject(track, waypoints)
      : visit && visitSubject(visit, edits);
  // A backup marks records as it goes, which must not redraw the picture.
  const key = JSON.stringify(subject, (name, value) =>
    ['synced', 'photoUrl', 'uploadedPhotoIds'].includes(name) ? undefined : value,
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the subject
  return useMemo(() => subject, [key]);
}

/** `draft` and `picture` are undefined until they match the choices, so that nothing older can be shared. */
export function useShareDraft(subject: Subject, choices: DraftChoices, shape: PictureShape) {
  const [share, setShare] = useState(0);
  const draft = useLoaded(() => {
    setShare(0);
    return draftShare(subject, choices, setShare);
  }, [subject, choices]);
  const picture = useLoaded(() => draft.value && drawPicture(draft.value, shape), [draft.value, shape]);

  useEffect(() => {
    const path = picture.value;
    // The launch empties tmp/ too, so a failure here loses nothing.
    return () => void (path && files.remove(path).catch(() => undefined));
  }, [picture.value]);

  return {
    draft: draft.value,
    picture: picture.value,
    progress: draft.value ? 0.8 : 0.1 + 0.7 * share,
    error: draft.error ?? picture.error,
    retry: draft.retry,
  };
}
