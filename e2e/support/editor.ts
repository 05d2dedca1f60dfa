// An editor at the console, set up from a one-time link as a new one would be.
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type { GuideServer } from './servers';
import type { Visitor } from './visitor';

export const DESK = { viewport: { width: 1280, height: 900 }, hasTouch: false };
export const EDITOR_PASSWORD = 'a long walk in the woods';

export async function newEditor({ page, shot }: Visitor, server: GuideServer, name = 'Ranger') {
  const email = `${name.toLowerCase()}@parks.example`;
  const { stdout } = await server.guide('editor', 'add', email);
  const { pathname, search } = new URL(stdout.trim());
  // Leaving an edited form asks first.
  page.on('dialog', dialog => dialog.accept());
  await page.goto(server.url + pathname + search);
  await page.getByLabel('Your name').fill(name);
  await page.getByLabel('Password').fill(EDITOR_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();

  const field = (label: string) => page.getByLabel(label, { exact: true });
  const settled = () => expect(page.locator('form[aria-busy]')).toHaveCount(0);
  const editor = {
    page,
    email,
    field,
    open: (path: string) => page.goto(`${server.url}/console${path}`),
    press: (name: string) => page.getByRole('button', { name, exact: true }).click(),
    follow: (name: string | RegExp) => page.getByRole('main').getByRole('link', { name }).first().click(),
    async fill(values: Record<string, string>) {
      for (const [label, value] of Object.entries(values)) await field(label).fill(value);
    },
    async choose(label: string, option: string) {
      await field(label).selectOption(option);
      await settled();
    },
    async tick(...names: (string | RegExp)[]) {
      for (const name of names) await page.getByRole('checkbox', { name, exact: true }).check();
      await settled();
    },
    map: () => page.locator('.map[data-drawn]'),
    sees: (text: string | RegExp) => expect(page.getByRole('main')).toContainText(text),
    /** No accessibility fault of any weight, and nothing wider than the screen. */
    async checkPage(shotName?: string) {
      await expect(page.locator('.map:not([data-drawn])')).toHaveCount(0);
      if (shotName) await shot(shotName);
      expect(await accessibilityFaults(page)).toEqual([]);
      expect(await page.evaluate(() => document.documentElement.scrollWidth - innerWidth)).toBeLessThanOrEqual(0);
    },
  };
  return editor;
}

export async function accessibilityFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(node => `${page.url()} ${id}: ${node.html.slice(0, 200)}`));
}

export type Editor = Awaited<ReturnType<typeof newEditor>>;
