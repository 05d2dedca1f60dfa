// The store as one screen sees it. Hidden tabs and covered screens stay mounted, and would redraw on every GPS fix.
import { appStore } from './appStore';

export interface InView {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

/** Its state stands still while the screen is out of view, and catches up just after the tap that returns to it. */
export function storeWhileInView(screen: InView): typeof appStore {
  let seen = appStore.getState();
  return {
    ...appStore,
    getState() {
      if (seen !== appStore.getState() && screen.isFocused()) seen = appStore.getState();
      return seen;
    },
    subscribe(listener) {
      const tell = () => screen.isFocused() && listener();
      let catchingUp: ReturnType<typeof setTimeout> | undefined;
      const stops = [
        appStore.subscribe(tell),
        screen.addListener('focus', () => (catchingUp = setTimeout(tell))),
        () => clearTimeout(catchingUp),
      ];
      return () => stops.forEach(stop => stop());
    },
  };
}
