// What every screen sits in. It lets the move to the screen begin at once, and rests the screen while it is out of view.
import { NavigationContainerRefContext } from '@react-navigation/native';
import { startTransition, useContext, useEffect, useState, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { CrashGuard } from '../components/common/CrashGuard';
import { storeWhileInView, type InView } from '../store/storeWhileInView';

export function ScreenFrame({ navigation, children }: { navigation: InView; children: ReactNode }) {
  const root = useContext(NavigationContainerRefContext);
  const [store] = useState(() => storeWhileInView(navigation));
  // A tap's own frame holds only the new tab or the start of the slide. The launch screen has no tap to answer.
  const [filled, setFilled] = useState(() => !root?.isReady());
  useEffect(() => startTransition(() => setFilled(true)), []);
  return (
    <Provider store={store}>
      <CrashGuard>{filled && children}</CrashGuard>
    </Provider>
  );
}
