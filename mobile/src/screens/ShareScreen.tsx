// Shares a track, a waypoint or a visit.
import { MissingPage } from '../components/common';
import { ShareComposer } from '../components/sharing/ShareComposer';
import { useSubject } from '../hooks/useShareDraft';

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>) {
  const subject = useSubject(params ?? {});
  return subject ? <ShareComposer key={params.id} subject={subject} /> : <MissingPage />;
}
