// Components whose code is loaded when they are first shown, so that a launch loads only Home's.
import { createElement, startTransition, useEffect, useState, type ComponentType } from 'react';

const loaders: (() => Promise<unknown>)[] = [];

/** Not React's `lazy`, which would keep a failure for good and can hold a loaded screen back for 300 ms. */
export function onDemand<Props extends object>(load: () => Promise<ComponentType<Props>>): ComponentType<Props> {
  let loaded: ComponentType<Props> | undefined;
  const loadAndKeep = async () => (loaded ??= await load());
  loaders.push(loadAndKeep);
  return function OnDemand(props: Props) {
    const [{ component, error }, setResult] = useState<{ component?: typeof loaded; error?: unknown }>({
      component: loaded,
    });
    useEffect(() => {
      if (component) return;
      loadAndKeep().then(
        arrived => startTransition(() => setResult({ component: arrived })),
        (failure: unknown) => setResult({ error: failure }),
      );
    }, [component]);
    if (error) throw error;
    return component ? createElement(component, props) : null;
  };
}

/** One at a time, so that taps get in between. What fails here is tried again when it is shown. */
export async function loadTheRest(): Promise<void> {
  for (const load of loaders) await load().catch(() => undefined);
}
