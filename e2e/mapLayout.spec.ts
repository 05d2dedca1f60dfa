// The Map tab on a small phone at dusk: the cards leave room for the map, and every tool stays in reach.
import { offsetByMetres } from '@guide/core/geo';
import type { Locator } from '@playwright/test';
import { expect, test } from './support/app';
import { layoutFaults } from './support/layout';
import type { Visitor } from './support/visitor';

test.use({ locale: 'es-US', viewport: { width: 320, height: 568 } });

/** Whether a tap at its middle would reach the map's page, and no card or button. */
async function isInTheOpen({ page }: Visitor, mark: Locator) {
  const box = await mark.boundingBox();
  const middle = box ? [box.x + box.width / 2, box.y + box.height / 2] : [-1, -1];
  return page.evaluate(([x, y]) => document.elementFromPoint(x, y)?.tagName === 'IFRAME', middle);
}

const bottomOf = (element: Locator) => element.boundingBox().then(box => box!.y + box!.height);

const inDialog = ({ page }: Visitor, name: string) => page.getByRole('dialog').getByRole('button', { name }).click();

async function openAtTrailhead(visitor: Visitor, server) {
  const { facilities } = await server.published();
  const start = facilities.find(({ parkId, type }) => parkId === 'heron-lake' && type === 'trailhead');
  await visitor.page.clock.install();
  await visitor.page.addInitScript(() =>
    Object.assign(navigator, { getBattery: async () => ({ level: 0.09, charging: false }) }),
  );
  await visitor.moveTo(start);
  await visitor.open('/app/Map');
  await expect(visitor.button('Guardar este mapa')).toBeVisible();
  return start;
}

test('on the way back to the car the visitor stays in view, at any text size and after a restart', async ({
  visitor,
  server,
  page,
}) => {
  const start = await openAtTrailhead(visitor, server);
  const dotShows = () => expect.poll(() => isInTheOpen(visitor, visitor.map().locator('.dot'))).toBe(true);
  await visitor.setOffline(true);
  await visitor.tap('Guía');
  await inDialog(visitor, 'Marcar mi auto');
  const sosTop = (await visitor.button('SOS').boundingBox())!.y;
  await expect.poll(() => bottomOf(visitor.text(/Auto marcado/))).toBeLessThan(sosTop);

  await visitor.tap('Grabar');
  await inDialog(visitor, 'Empezar a grabar');
  await expect(visitor.text('Grabar consume más batería')).toBeVisible();
  await inDialog(visitor, 'Empezar a grabar');
  await visitor.tap('Activar ahorro');
  await page.clock.fastForward(600_000);
  await visitor.moveTo(offsetByMetres(start, 400, 300), { accuracy: 6 });
  await expect(visitor.text(/±6 m/)).toBeVisible();
  await expect(visitor.button('Más herramientas del mapa')).toBeVisible();
  await visitor.tap('Guía');
  await inDialog(visitor, 'Copiar coordenadas');
  expect(await bottomOf(visitor.text('Copiado'))).toBeLessThan((await page.getByRole('dialog').boundingBox())!.y + 8);
  await inDialog(visitor, 'Volver al auto');
  await expect(visitor.text(/hasta tu auto/)).toBeVisible();
  await dotShows();

  await page.evaluate(() => (document.documentElement.style.fontSize = '32px'));
  await dotShows();
  expect(await layoutFaults(page)).toEqual([]);
  expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
  await visitor.button('SOS').click({ trial: true });
  await visitor.tap('Letra grande');
  await expect(page.getByRole('dialog').getByText(/hasta tu auto/)).toHaveCSS('font-size', '32px');
  expect(await layoutFaults(page)).toEqual([]);
  await inDialog(visitor, 'Cerrar');
  await page.evaluate(() => (document.documentElement.style.fontSize = ''));
  await visitor.tap('Ver toda la tarjeta');
  await expect(visitor.button('Detener')).toBeInViewport({ ratio: 1 });
  await expect(visitor.text(/Grabando ·/)).toBeHidden();

  await visitor.reload();
  await inDialog(visitor, 'Reanudar');
  await expect(visitor.text(/hasta tu auto/)).toBeVisible();
  await dotShows();
  await visitor.tap('Guía');
  await expect(page.getByRole('switch', { name: /Ahorro de batería/ })).toBeChecked();
});

test('a place tapped low on the screen is moved clear of its card', async ({ visitor, server, page }) => {
  await openAtTrailhead(visitor, server);
  await page.mouse.click(160, 390, { delay: 800 });
  await expect(visitor.text(/en línea recta/)).toBeVisible();
  await expect
    .poll(() => isInTheOpen(visitor, visitor.map().getByRole('button', { name: 'Punto marcado' })))
    .toBe(true);
});

test('a double tap on a sheet’s button does not reach the tab beneath it', async ({ visitor, server, page }) => {
  await openAtTrailhead(visitor, server);
  await visitor.tap('SOS');
  await visitor.tap(/a mano/);
  await page.getByRole('textbox', { name: /Nombre/ }).fill('Ana');
  await page.getByRole('textbox', { name: /teléfono/ }).fill('301 555 0123');
  await page.getByRole('dialog').getByRole('button', { name: 'Guardar' }).dblclick();
  await expect(page.getByRole('checkbox', { name: /Ana/ })).toBeVisible();
  await expect(page).toHaveURL(/Sos/);
});
