// The store as one screen sees it. Hidden tabs and covered screens stay mounted, and would redraw on every GPS fix.
import { appStore } from './appStore';

export interface InView {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** Its state stands still while the screen is out of view, and catches up when the screen returns. */
export function storeWhileInView(screen: InView): typeof appStore {
  let seen = appStore.getState();
  return {
    ...appStore,
    getState() {
      if (seen !== appStore.getState() && screen.isFocused()) seen = appStore.getState();
      return seen;
    },
    subscribe(listener) {
      const stops = [appStore.subscribe(() => screen.isFocused() && listener()), screen.addListener('focus', listener)];
      return () => stops.forEach(stop => stop());
    },
  };
}
