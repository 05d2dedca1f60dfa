// Whether the app is on screen. React Native for the web reads the page's visibility, so browsers share this file.
import { AppState as SystemState } from 'react-native';
import type { AppState } from './appState.types';

export const appState: AppState = {
  isForeground: () => SystemState.currentState !== 'background',
  subscribe(listener) {
    let foreground = appState.isForeground();
    const subscription = SystemState.addEventListener('change', state => {
      if (foreground !== (state !== 'background')) listener((foreground = !foreground));
    });
    return () => subscription.remove();
  },
};
