// Trip planning.
import { CompareScreen } from '../../screens/CompareScreen';
import { LeavePlanScreen } from '../../screens/LeavePlanScreen';
import { PlanTripScreen } from '../../screens/PlanTripScreen';
import { TripBookingScreen } from '../../screens/TripBookingScreen';
import { TripDayScreen } from '../../screens/TripDayScreen';
import { TripPackingScreen } from '../../screens/TripPackingScreen';
import { TripScreen } from '../../screens/TripScreen';
import { MakeWalkScreen, SuggestWalkScreen } from '../../screens/WalkScreens';
import type { AppFeature } from '../feature';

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
    Trip: () => TripScreen,
    PlanTrip: () => PlanTripScreen,
    Compare: () => CompareScreen,
    TripDay: () => TripDayScreen,
    MakeWalk: () => MakeWalkScreen,
    SuggestWalk: () => SuggestWalkScreen,
    TripPacking: () => TripPackingScreen,
    TripBooking: () => TripBookingScreen,
    LeavePlan: () => LeavePlanScreen,
  },
};
