// Asks the server again and again, while the screen is in view and there is a signal.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { appState } from '../device/appState';
import { useOnline } from './useOnline';

/** The last value outlasts a failure. `load` must keep its identity: a new one is asked at once. */
export function usePolled<T>(load: () => Promise<T>, everyMs: number) {
  const online = useOnline();
  const [result, setResult] = useState<{ value?: T; error?: unknown }>({});
  const poll = useCallback(
    () =>
      load().then(
        value => setResult({ value }),
        (error: unknown) => setResult(({ value }) => ({ value, error })),
      ),
    [load],
  );
  useFocusEffect(
    useCallback(() => {
      if (!online) return undefined;
      let busy = false;
      async function pollIfIdle() {
        if (busy || !appState.isForeground()) return;
        busy = true;
        await poll();
        busy = false;
      }
      const timer = setInterval(pollIfIdle, everyMs);
      const stopListening = appState.subscribe(pollIfIdle);
      void pollIfIdle();
      return () => {
        clearInterval(timer);
        stopListening();
      };
    }, [poll, everyMs, online]),
  );
  return { ...result, retry: poll };
}
