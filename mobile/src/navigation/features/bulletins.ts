// Advisories, news, events and reservations.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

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
    Advisories: onDemand(async () => (await import('../../screens/AdvisoriesScreen')).AdvisoriesScreen),
    Advisory: onDemand(async () => (await import('../../screens/AdvisoryScreen')).AdvisoryScreen),
    News: onDemand(async () => (await import('../../screens/NewsScreen')).NewsScreen),
    NewsItem: onDemand(async () => (await import('../../screens/NewsItemScreen')).NewsItemScreen),
    Events: onDemand(async () => (await import('../../screens/EventsScreen')).EventsScreen),
    Event: onDemand(async () => (await import('../../screens/EventScreen')).EventScreen),
    Reserve: onDemand(async () => (await import('../../screens/ReserveScreen')).ReserveScreen),
  },
  start: async () => (await import('../../services/raisedAdvisories')).startRaisingAdvisories(),
  Banner: onDemand(async () => (await import('../../components/bulletins/RaisedAdvisoryStrip')).RaisedAdvisoryStrip),
};
