// The navigators: five tabs, each with a stack of every screen.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { MissingPage } from '../components/common/Page';
import { FEATURES } from './features';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import { withScreenRouting } from './tabRouting';
import { startsATab, tabName, TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const Screens = createNativeStackNavigator();

export const SCREENS: Record<string, ComponentType | undefined> = Object.assign(
  {},
  ...FEATURES.map(feature => feature.screens),
);

function stackFrom(first: string) {
  const names = [first, ...Object.keys(SCREENS).filter(name => !startsATab(name))];
  return function TabStack() {
    return (
      <Screens.Navigator
        initialRouteName={first}
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => <ScreenFrame navigation={navigation}>{children}</ScreenFrame>}
      >
        {names.map(name => (
          <Screens.Screen key={name} name={name} component={SCREENS[name] ?? MissingPage} />
        ))}
      </Screens.Navigator>
    );
  };
}

/** In a browser the other tabs lie behind the open one, where the keyboard could still reach them. */
const OUT_OF_VIEW = Platform.select({ web: { visibility: 'hidden' } as ViewStyle });

const STACKS = TABS.map(({ first }) => ({ name: tabName(first), component: stackFrom(first) }));

export function TabStacks() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={({ navigation }) => ({
        headerShown: false,
        sceneStyle: navigation.isFocused() ? undefined : OUT_OF_VIEW,
      })}
      tabBar={props => <TabBar {...props} />}
      UNSTABLE_router={withScreenRouting}
    >
      {STACKS.map(stack => (
        <Tabs.Screen key={stack.name} {...stack} />
      ))}
    </Tabs.Navigator>
  );
}
