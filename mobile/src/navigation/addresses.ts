// Screens as paths, for shared links and the browser's address bar.
import { findFocusedRoute, type NavigationState, type PartialState } from '@react-navigation/native';
import { startsATab, tabName } from './tabs';

/** The links that people share. Every other screen is at /app/<name>. */
const SHORT_LINKS = [
  { screen: 'Park', word: 'park', param: 'parkId' },
  { screen: 'Trail', word: 'trail', param: 'trailId' },
  { screen: 'Event', word: 'event', param: 'eventId' },
];

export interface ScreenAddress {
  name: string;
  params?: Record<string, string>;
}

/** Null for a path that cannot be read. */
export function screenAt(path: string): ScreenAddress | null {
  const [pathname, query = ''] = path.split('#')[0].split('?');
  const [word, id] = pathname.split('/').filter(Boolean);
  try {
    const short = SHORT_LINKS.find(link => link.word === word);
    if (short && id) return { name: short.screen, params: { [short.param]: decodeURIComponent(id) } };
    if (word !== 'app' || !id) return word ? null : { name: 'Home' };
    const pairs = query
      .split('&')
      .filter(Boolean)
      .map(pair => pair.split('=').map(decodeURIComponent));
    return { name: id, params: Object.fromEntries(pairs) };
  } catch {
    return null;
  }
}

export function pathOf(state: NavigationState | PartialState<NavigationState>): string {
  const route = findFocusedRoute(state);
  const name = route?.name.replace(/Tab$/, '') ?? 'Home';
  const params = (route?.name === name ? { ...route.params } : {}) as Record<string, string | undefined>;
  const short = SHORT_LINKS.find(link => link.screen === name);
  if (short) return `/${short.word}/${encodeURIComponent(params[short.param] ?? '')}`;
  const query = Object.entries(params).flatMap(([key, value]) =>
    value === undefined ? [] : `${key}=${encodeURIComponent(value)}`,
  );
  return name === 'Home' ? '/' : `/app/${name}${query.length > 0 ? `?${query.join('&')}` : ''}`;
}

/** Opens a screen with a tab's first screen beneath it, so that Back stays in the app. */
export function stateFor({ name, params }: ScreenAddress, under = 'Home') {
  const first = startsATab(name) ? name : under;
  const routes = first === name ? [{ name, params }] : [{ name: first }, { name, params }];
  return { routes: [{ name: tabName(first), state: { index: routes.length - 1, routes } }] };
}
