// Keeps a small value's identity for as long as its content is the same.
import { useMemo } from 'react';

/** A map moves whenever it is given a new camera, so an equal one must not look new. */
export function useSteady<Value extends object | null>(value: Value): Value {
  const json = JSON.stringify(value);
  return useMemo(() => JSON.parse(json), [json]);
}
