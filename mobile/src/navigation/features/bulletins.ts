// Advisories, news, events and reservations.
import { AdvisoriesScreen } from '../../screens/AdvisoriesScreen';
import { AdvisoryScreen } from '../../screens/AdvisoryScreen';
import { EventScreen } from '../../screens/EventScreen';
import { EventsScreen } from '../../screens/EventsScreen';
import { NewsScreen } from '../../screens/NewsScreen';
import { NewsItemScreen } from '../../screens/NewsItemScreen';
import { ReserveScreen } from '../../screens/ReserveScreen';
import { RaisedAdvisoryStrip } from '../../components/bulletins/RaisedAdvisoryStrip';
import { startRaisingAdvisories } from '../../services/raisedAdvisories';
import type { AppFeature } from '../feature';

declare global {
  interface AppRoutes {
    Advisories: undefined;
    Advisory: { advisoryId: string };
    News: undefined;
    NewsItem: { newsId: string };
    Events: { parkId?: string } | undefined;
    Event: { eventId: string };
    Reserve: { parkId: string };
  }
}

export const bulletinsFeature: AppFeature = {
  screens: {
    Advisories: () => AdvisoriesScreen,
    Advisory: () => AdvisoryScreen,
    News: () => NewsScreen,
    NewsItem: () => NewsItemScreen,
    Events: () => EventsScreen,
    Event: () => EventScreen,
    Reserve: () => ReserveScreen,
  },
  start: () => startRaisingAdvisories(),
  Banner: () => RaisedAdvisoryStrip,
};
