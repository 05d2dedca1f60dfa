// Holds the navigators, opens links, and returns to the last screen after the system has killed the app.
import { HOUR_MS } from '@guide/core/time';
import {
  CommonActions,
  createNavigationContainerRef,
  DarkTheme,
  NavigationContainer,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { Portal } from 'react-native-paper';
import { AfterFirstFrame } from '../components/common/AfterFirstFrame';
import { PromptHost } from '../components/common/PromptHost';
import { links } from '../device/links';
import type { Incoming } from '../device/links.types';
import { guideInfo } from '../services/catalog';
import { keepCurrent } from '../services/launch';
import { persisted } from '../services/persisted';
import { attempt } from '../services/prompts';
import { palette } from '../theme';
import { pathOf, screenAt, stateFor } from './addresses';
import { FEATURES } from './features';
import { loadTheRest } from './onDemand';
import { SCREENS, TabStacks } from './TabStacks';

/** After longer away than this, the app opens on Home. */
const RESUME_WITHIN_MS = HOUR_MS;

const SETTLED_MS = 500;

const navigator = createNavigationContainerRef();
const lastScreen = persisted<{ path: string; tab: string; at: number } | null>('lastScreen', null);

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.accent, background: palette.page, card: palette.card },
};

function knownScreenAt(path: string) {
  const screen = screenAt(path);
  return screen && Object.keys(SCREENS).includes(screen.name) ? screen : null;
}

const addressBar: LinkingOptions<ReactNavigation.RootParamList> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: pathOf,
  getStateFromPath: path => stateFor(knownScreenAt(path) ?? { name: 'Home' }),
};

function resumedState() {
  const last = lastScreen.get();
  const screen = !addressBar.enabled && last && Date.now() - last.at < RESUME_WITHIN_MS && knownScreenAt(last.path);
  return screen ? stateFor(screen, last.tab) : undefined;
}

function rememberScreen(state: NavigationState | undefined) {
  if (!state || addressBar.enabled) return;
  const tab = state.routes[state.index].name.replace(/Tab$/, '');
  lastScreen.set({ path: pathOf(state), tab, at: Date.now() }).catch(() => undefined);
}

function openLink(incoming: Incoming | null) {
  const screen = incoming?.kind === 'link' && knownScreenAt(incoming.path);
  if (screen) navigator.dispatch(CommonActions.navigate(screen.name, screen.params));
}

let started = false;

function startOnce() {
  if (started) return;
  started = true;
  links.subscribe(openLink);
  for (const start of [keepCurrent, ...FEATURES.map(feature => feature.start), () => links.initial().then(openLink)]) {
    if (start) void attempt(start);
  }
  // A browser drops an older build's files when a new one arrives, even under an open page.
  if (Platform.OS === 'web') setTimeout(loadTheRest, SETTLED_MS);
}

/** The features' long-lived work, which the first screen does not wait for. */
function Hosts() {
  useEffect(startOnce, []);
  return FEATURES.map(({ Host }, key) => Host && <Host key={key} />);
}

export function NavigationRoot() {
  const [initialState] = useState(resumedState);
  return (
    <NavigationContainer
      ref={navigator}
      theme={theme}
      linking={addressBar}
      initialState={initialState}
      documentTitle={{ formatter: () => guideInfo.get().name || 'Park Guide' }}
      onStateChange={rememberScreen}
    >
      <Portal.Host>
        <TabStacks />
        <AfterFirstFrame>
          <Hosts />
        </AfterFirstFrame>
        <PromptHost />
      </Portal.Host>
    </NavigationContainer>
  );
}
