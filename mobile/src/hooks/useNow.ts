// The time, for text and lists that age.
import { useEffect, useState } from 'react';
import { appState } from '../device/appState';

export function useNow(everyMs = 60_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, everyMs);
    const stopListening = appState.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
