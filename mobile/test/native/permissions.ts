// react-native-permissions's native side.
import { IOS, defineModule } from './bridge';
import { state } from './state';

/** Each name that the app has asked the system about. */
export const namesUsed = new Set<string>();

const kindOf = (name: string) =>
  ['location', 'camera', 'contacts', 'calendar', 'notifications'].find(kind => name.toLowerCase().includes(kind))!;

function statusOf(name: string, requested: boolean) {
  namesUsed.add(name);
  const kind = kindOf(name);
  const permission = state.permissions[kind];
  if (IOS && kind === 'location' && !state.locationSwitch) return 'blocked';
  if (permission === 'granted') return name.endsWith('FINE_LOCATION') && !state.precise ? 'denied' : 'granted';
  // Android tells a final refusal from an open question only in answer to a request.
  return permission === 'denied' && (IOS || requested) ? 'blocked' : 'denied';
}

function request(name: string) {
  const kind = kindOf(name);
  if (state.permissions[kind] === 'askable') {
    state.prompts.push(kind);
    state.permissions[kind] = state.answers[kind] ?? 'granted';
  }
  return statusOf(name, true);
}

const check = (name: string) => statusOf(name, false);
const each = answer => (names: string[]) => Object.fromEntries(names.map(name => [name, answer(name)]));

defineModule('RNPermissions', {
  check,
  request,
  checkMultiple: each(check),
  requestMultiple: each(request),
  checkNotifications: () => ({ status: check('notifications'), settings: {} }),
  requestNotifications: () => ({ status: request('notifications'), settings: {} }),
  checkLocationAccuracy: () => (state.precise ? 'full' : 'reduced'),
});
