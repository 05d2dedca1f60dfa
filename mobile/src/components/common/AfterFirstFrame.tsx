// Holds back the heavy part of a page or sheet, so that the rest shows and answers the tap sooner.
import { useDeferredValue, type ReactNode } from 'react';

export function AfterFirstFrame({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
