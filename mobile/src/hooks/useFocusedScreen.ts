// The name of the screen in view, for the strips that lie outside every screen.
import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

export function useFocusedScreen(): string | undefined {
  const root = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => root?.addListener('state', onChange) ?? (() => undefined),
    [root],
  );
  return useSyncExternalStore(subscribe, () => (root?.isReady() ? root.getCurrentRoute()?.name : undefined));
}
