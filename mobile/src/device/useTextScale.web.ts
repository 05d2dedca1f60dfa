// How much the visitor has enlarged text in the browser, which tells a page only through the size of a rem.
import { useSyncExternalStore } from 'react';

const USUAL_REM_PX = 16;
const measure = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM_PX;
const listeners = new Set<() => void>();
let scale = measure();

const ruler = document.body.appendChild(document.createElement('div'));
ruler.style.cssText = 'position: fixed; width: 1rem';
new ResizeObserver(() => {
  scale = measure();
  listeners.forEach(listener => listener());
}).observe(ruler);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);
