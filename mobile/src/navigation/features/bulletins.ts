// Advisories, news, events and reservations.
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

export const bulletinsFeature: AppFeature = { screens: {} };
