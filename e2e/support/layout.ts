// Faults of layout that a page can find in itself.
import type { Page } from '@playwright/test';

function findFaults() {
  const faults: string[] = [];
  const shown = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"], [inert]');
  const name = (element: Element) => (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 50);
  const scrollsSideways = (element: Element | null): boolean =>
    !!element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));

  const controls = 'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect();
    // Seven days across a 320 px screen cannot each be 48 wide.
    const leastWidth = control.role === 'checkbox' && /^\d+$/.test(control.textContent!) ? 36 : 47.5;
    if (width < leastWidth || height < 47.5)
      faults.push(`Small target, ${Math.round(width)}×${Math.round(height)}: ${name(control)}`);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const [text, parent] = [walker.currentNode.textContent!.trim(), walker.currentNode.parentElement!];
    if (!text || !shown(parent)) continue;
    if (/^[a-z]+(\.[a-zA-Z_]+){2,}$|\{\{|undefined|NaN|\[object/.test(text)) faults.push(`Not words: ${text}`);
    const { left, right } = parent.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(parent)) faults.push(`Off the screen: ${text}`);
  }
  return faults;
}

export const layoutFaults = (page: Page) => page.evaluate(findFaults);
