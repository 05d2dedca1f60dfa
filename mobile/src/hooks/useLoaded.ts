// The result of asynchronous work, for a screen to show.
import { useCallback, useEffect, useState, type DependencyList } from 'react';

export interface Loaded<T> {
  /** Undefined until the work for the present dependencies is done. */
  value: T | undefined;
  error: unknown;
  loading: boolean;
  retry(): void;
}

export function useLoaded<T>(load: () => Promise<T> | T, dependencies: DependencyList): Loaded<T> {
  const [tries, setTries] = useState(0);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller's list is checked instead
  const run = useCallback(async () => load(), [...dependencies, tries]);
  const [result, setResult] = useState<{ run: unknown; value?: T; error?: unknown }>();
  useEffect(() => {
    let wanted = true;
    run().then(
      value => wanted && setResult({ run, value }),
      (error: unknown) => wanted && setResult({ run, error }),
    );
    return () => void (wanted = false);
  }, [run]);
  const current = result?.run === run ? result : undefined;
  const retry = useCallback(() => setTries(count => count + 1), []);
  return { value: current?.value, error: current?.error, loading: !current, retry };
}
