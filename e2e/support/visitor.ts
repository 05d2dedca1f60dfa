// One visitor's phone: a browser page with GPS, a signal that can be cut, a camera and a share sheet.
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { WORK_DIR } from './settings';

interface Place {
  lat: number;
  lng: number;
}

/** Stands in for the system's share sheet, and keeps what it was given. */
function recordShares() {
  const shares: unknown[] = [];
  const base64 = (file: File) =>
    new Promise(resolve => {
      const reader = new FileReader();
      reader.onload = () => resolve(String(reader.result).split('base64,')[1] ?? '');
      reader.readAsDataURL(file);
    });
  Object.assign(window, { shares });
  navigator.canShare = () => true;
  navigator.share = async ({ title, text, files = [] }: ShareData = {}) => {
    const read = await Promise.all(
      files.map(async file => ({ name: file.name, type: file.type, base64: await base64(file) })),
    );
    shares.push({ title, text, files: read });
  };
}

export const drawnPhoto = (background = '#6f8f4e') =>
  sharp({ create: { width: 800, height: 600, channels: 3, background } })
    .jpeg()
    .toBuffer();

export async function createVisitor(page: Page, url: string) {
  const context = page.context();
  const devtools = await context.newCDPSession(page);
  const faults: string[] = [];
  let offline = false;
  await context.addInitScript(recordShares);
  page.on('pageerror', error => faults.push(error.stack ?? error.message));
  function noteContact(address: string) {
    if (/^(http|ws)s?:/.test(address) && new URL(address).host !== new URL(url).host)
      faults.push(`Contacted another host: ${address}`);
  }
  context.on('request', request => noteContact(request.url()));
  // What the page's security policy stops never becomes a request, but the code did try.
  await context.exposeFunction('noteContact', noteContact);
  await context.addInitScript(`addEventListener('securitypolicyviolation', event => noteContact(event.blockedURI))`);

  async function started() {
    await expect(page.getByRole('tablist', { includeHidden: true }).last()).toBeAttached();
    // A page loaded with no signal believes that it is online until the signal changes.
    if (offline) for (const state of [false, true]) await context.setOffline(state);
  }

  const visible = { visible: true };
  const visitor = {
    page,
    url,
    /** Uncaught errors, and requests to any host but our own. */
    faults,
    async open(path = '/') {
      await page.goto(url + path);
      await started();
    },
    async reload() {
      await page.reload();
      await started();
    },
    /** Screens that are left stay mounted but hidden, so these match only what shows. */
    text: (text: string | RegExp) => page.getByText(text).filter(visible).first(),
    button: (name: string | RegExp) => page.getByRole('button', { name }).filter(visible).first(),
    tap: (name: string | RegExp) => visitor.button(name).click(),
    tab: (name: string) => page.getByRole('tablist').last().getByRole('tab', { name }).click(),
    /** The terrain page of the map that shows. */
    map: () => page.locator('iframe[src*="terrain"]').filter(visible).last().contentFrame(),
    async setOffline(state: boolean) {
      if (state) await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));
      offline = state;
      await context.setOffline(state);
    },
    /** Allows location, and gives a fix. */
    async moveTo(
      { lat, lng }: Place,
      fix: { accuracy?: number; altitude?: number; speed?: number; heading?: number } = {},
    ) {
      await context.grantPermissions(['geolocation']);
      await devtools.send('Emulation.setGeolocationOverride', { latitude: lat, longitude: lng, accuracy: 8, ...fix });
    },
    /** Taps a button that opens the camera or a picker, and answers it with files or with a drawn photo. */
    async tapAndChoose(name: string | RegExp, paths?: string[]) {
      const chooser = page.waitForEvent('filechooser');
      await visitor.tap(name);
      await (
        await chooser
      ).setFiles(paths ?? { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await drawnPhoto() });
    },
    /** Waits for the next thing that reaches the share sheet. */
    async nextShare() {
      const share = await page.waitForFunction(() => (window as unknown as { shares: unknown[] }).shares.shift());
      const { files, ...words } = (await share.jsonValue()) as {
        title?: string;
        text?: string;
        files: { name: string; type: string; base64: string }[];
      };
      return {
        ...words,
        files: files.map(({ base64, ...file }) => ({ ...file, bytes: Buffer.from(base64, 'base64') })),
      };
    },
    async seriousAccessibilityFaults() {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
    },
    /** Saves a screenshot to look at. */
    async shot(name: string) {
      await page.waitForTimeout(400);
      await page.screenshot({ path: join(WORK_DIR, 'shots', `${name}.png`) });
    },
  };
  return visitor;
}

export type Visitor = Awaited<ReturnType<typeof createVisitor>>;
