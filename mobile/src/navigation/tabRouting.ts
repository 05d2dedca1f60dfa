// Lets any screen call navigate('Map') or navigate('Park') without knowing which tab it is in.
import { CommonActions, type ParamListBase, type Router, type TabNavigationState } from '@react-navigation/native';
import { startsATab, tabName } from './tabs';

type TabsState = TabNavigationState<ParamListBase>;
type Action = { type: string; payload?: object };

/** What the focused stack cannot open arrives here: a tab's first screen, or a call from outside any stack. */
export function withScreenRouting<A extends Action>(original: Router<TabsState, A>): Partial<Router<TabsState, A>> {
  return {
    getStateForAction(state, action, options) {
      const { name, params } = (action.payload ?? {}) as { name?: string; params?: object };
      if (!['NAVIGATE', 'POP_TO', 'REPLACE'].includes(action.type) || !name || state.routeNames.includes(name)) {
        return original.getStateForAction(state, action, options);
      }
      const first = startsATab(name);
      const tab = first ? tabName(name) : state.routes[state.index].name;
      const nested = CommonActions.navigate(tab, { screen: name, params, pop: first, initial: first });
      return original.getStateForAction(state, nested as unknown as A, options);
    },
  };
}
