// The five tabs. Each has a stack that starts on its own screen and can open any other.
import type { StringKey } from '../i18n';
import type { IconName } from '../theme';

export const TABS = [
  { first: 'Home', label: 'common.tabs.home', icon: 'home' },
  { first: 'Search', label: 'common.tabs.search', icon: 'magnify' },
  { first: 'Map', label: 'common.tabs.map', icon: 'map' },
  { first: 'MyTrips', label: 'common.tabs.trips', icon: 'bag-personal' },
  { first: 'More', label: 'common.tabs.more', icon: 'dots-horizontal' },
] as const satisfies { first: keyof AppRoutes; label: StringKey; icon: IconName }[];

export const tabName = (first: string) => `${first}Tab`;

export const startsATab = (screen: string) => TABS.some(tab => tab.first === screen);
