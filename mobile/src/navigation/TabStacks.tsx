// The navigators: five tabs, each with a stack of every screen.
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { FEATURES } from './features';
import { ScreenFrame } from './ScreenFrame';
import { TabBar } from './TabBar';
import { withScreenRouting } from './tabRouting';
import { startsATab, tabName, TABS } from './tabs';

const Tabs = createBottomTabNavigator();
const Screens = createNativeStackNavigator();

export const SCREENS: Record<string, ComponentType> = Object.assign({}, ...FEATURES.map(({ screens }) => screens));

const IN_BROWSER = Platform.OS === 'web';

/** In a browser, a screen out of view is neither drawn nor reached by the keyboard, but keeps its layout for a quick return. */
const RESTING = { contentVisibility: 'hidden' } as ViewStyle;

function stackFrom(first: string) {
  const screens = [first, ...Object.keys(SCREENS).filter(name => !startsATab(name))].map(name => (
    <Screens.Screen key={name} name={name} component={SCREENS[name]} />
  ));
  return function TabStack() {
    return (
      <Screens.Navigator
        initialRouteName={first}
        screenOptions={({ navigation, route }) => ({
          headerShown: false,
          // The library throws away the layout of a screen under any other presentation.
          ...(IN_BROWSER && {
            presentation: 'transparentModal',
            contentStyle: navigation.getState().routes.at(-1)?.key !== route.key && RESTING,
          }),
        })}
        screenLayout={({ navigation, children }) => <ScreenFrame navigation={navigation}>{children}</ScreenFrame>}
      >
        {screens}
      </Screens.Navigator>
    );
  };
}

const STACKS = TABS.map(({ first }) => ({ name: tabName(first), component: stackFrom(first) }));

export function TabStacks() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={({ navigation }) => ({
        headerShown: false,
        sceneStyle: IN_BROWSER && !navigation.isFocused() && RESTING,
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
