// Faults of layout that a page can find in itself.
import type { Page } from '@playwright/test';

function findFaults() {
  const faults: string[] = [];
  const shown = (element: Element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden="true"], [inert]');
  const name = (element: Element) => (element.getAttribute('aria-label') ?? element.textContent ?? '').slice(0, 50);
  const scrolls = (element: Element | null, axis: 'overflowX' | 'overflowY'): boolean =>
    !!element && (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
  const tabsTop = [...document.querySelectorAll('[role=tablist]')].findLast(shown)?.getBoundingClientRect().top;

  const controls = 'button, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]';
  for (const control of [...document.querySelectorAll(controls)].filter(shown)) {
    const { width, height } = control.getBoundingClientRect();
    // Seven days across a 320 px screen cannot each be 48 wide.
    const leastWidth = control.role === 'checkbox' && /^\d+$/.test(control.textContent!) ? 36 : 47.5;
    if (width < leastWidth || height < 47.5)
      faults.push(`Small target, ${Math.round(width)}×${Math.round(height)}: ${name(control)}`);
  }

  // Whether a word fits depends on the font, so that is checked only where the computer has Android's.
  const pen = document.createElement('canvas').getContext('2d')!;
  const widthIn = (font: string) => Object.assign(pen, { font: `20px ${font}` }).measureText('guide').width;
  const hasPhoneFont = widthIn('Roboto, monospace') !== widthIn('monospace');
  function brokenWords(node: Node) {
    const words = [...node.textContent!.matchAll(/(?<!\S*[/@]\S*)(\p{L}{2,}|\d+\.\d+)(?!\S*[/@])/gu)];
    return words.flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return new Set([...range.getClientRects()].map(box => box.top)).size > 1 ? `Broken word: ${word}` : [];
    });
  }

  for (const field of [...document.querySelectorAll<HTMLInputElement>('input[placeholder]')].filter(shown)) {
    const { font, paddingLeft, paddingRight } = getComputedStyle(field);
    const room = field.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const { width } = Object.assign(pen, { font }).measureText(field.placeholder);
    if (hasPhoneFont && !field.value && width > room) faults.push(`Clipped hint: ${field.placeholder}`);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const [text, parent] = [walker.currentNode.textContent!.trim(), walker.currentNode.parentElement!];
    if (!text || !shown(parent)) continue;
    if (/^[a-z]+(\.[a-zA-Z_]+){2,}$|\{\{|undefined|NaN|\[object/.test(text)) faults.push(`Not words: ${text}`);
    const { left, right, bottom } = parent.getBoundingClientRect();
    if ((left < -1 || right > innerWidth + 1) && !scrolls(parent, 'overflowX')) faults.push(`Off the screen: ${text}`);
    const floor = (!parent.closest('[role=tablist], [role=dialog]') && tabsTop) || innerHeight;
    if (bottom > floor + 1 && !scrolls(parent, 'overflowY')) faults.push(`Out of reach: ${text}`);
    if (hasPhoneFont) faults.push(...brokenWords(walker.currentNode));
  }
  return faults;
}

export const layoutFaults = (page: Page) => page.evaluate(findFaults);
