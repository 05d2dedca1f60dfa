// Trip planning.
import type { AppFeature } from '../feature';
import { onDemand } from '../onDemand';

declare global {
  interface AppRoutes {
    Trip: { tripId: string };
    PlanTrip: { parkId?: string; tripId?: string; startDate?: string; endDate?: string } | undefined;
    /** `parkIds` is separated by commas. `tripId` is the trip whose wizard opened it. */
    Compare: { parkIds?: string; tripId?: string; startDate?: string; endDate?: string } | undefined;
    TripDay: { tripId: string; day: string };
    /** `stopId` is a walk to replace. */
    MakeWalk: { tripId: string; day: string; stopId?: string };
    SuggestWalk: AppRoutes['MakeWalk'];
    TripPacking: { tripId: string };
    TripBooking: { tripId: string };
    LeavePlan: { tripId: string };
  }
}

export const tripsFeature: AppFeature = {
  screens: {
    Trip: onDemand(async () => (await import('../../screens/TripScreen')).TripScreen),
    PlanTrip: onDemand(async () => (await import('../../screens/PlanTripScreen')).PlanTripScreen),
    Compare: onDemand(async () => (await import('../../screens/CompareScreen')).CompareScreen),
    TripDay: onDemand(async () => (await import('../../screens/TripDayScreen')).TripDayScreen),
    MakeWalk: onDemand(async () => (await import('../../screens/WalkScreens')).MakeWalkScreen),
    SuggestWalk: onDemand(async () => (await import('../../screens/WalkScreens')).SuggestWalkScreen),
    TripPacking: onDemand(async () => (await import('../../screens/TripPackingScreen')).TripPackingScreen),
    TripBooking: onDemand(async () => (await import('../../screens/TripBookingScreen')).TripBookingScreen),
    LeavePlan: onDemand(async () => (await import('../../screens/LeavePlanScreen')).LeavePlanScreen),
  },
};
