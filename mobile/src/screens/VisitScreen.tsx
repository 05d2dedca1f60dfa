// The recap of one visit.
import { MissingPage } from '../components/common';
import { VisitRecap } from '../components/journal/VisitRecap';
import { useAppSelector } from '../store/appStore';
import { selectVisit } from '../store/journal';

export function VisitScreen({ route }: ScreenProps<'Visit'>) {
  const visit = useAppSelector(state => selectVisit(state, route.params?.visitId));
  return visit ? <VisitRecap key={visit.id} visit={visit} /> : <MissingPage />;
}
