// How a feature joins the app. Each file in features/ adds its routes to AppRoutes and exports one of these.
import type { RouteProp } from '@react-navigation/native';
import type { ComponentType } from 'react';

declare global {
  /** Every screen's parameters. They are flat strings, since they also live in links. */
  interface AppRoutes {
    Map: { parkId?: string; trailId?: string; facilityId?: string; waypointId?: string; trackId?: string } | undefined;
  }

  interface ScreenProps<Name extends keyof AppRoutes> {
    route: RouteProp<Pick<AppRoutes, keyof AppRoutes>, Name>;
  }

  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own way to type useNavigation()
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppRoutes {}
  }
}

/** A launch waits for whatever a feature imports outright, so its parts come through `onDemand` and `import()`. */
export interface AppFeature {
  screens: { [Name in keyof AppRoutes]?: ComponentType<ScreenProps<Name>> };
  /** Runs once, after stored data has loaded and the first screen is up. */
  start?(): void | Promise<void>;
  /** Shown above the tab bar on every screen, such as a Strip. */
  Banner?: ComponentType;
  /** Mounted once for as long as the app is open. It can call useNavigation(). */
  Host?: ComponentType;
}
