// Holds back the lower part of a long page, so that its top shows and answers taps sooner.
import { useDeferredValue, type ReactNode } from 'react';

export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
