// A family plans a weekend, from "which park?" to starting the visit with no signal.
import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from './support/app';
import { ROOT } from './support/settings';

const HOME = { lat: 39.41, lng: -77.41 };

for (const [language, locale, timezoneId] of [
  ['English', 'en-US', 'America/New_York'],
  ['Spanish', 'es-US', 'Pacific/Honolulu'],
]) {
  const pick = <Text>(english: Text, spanish: Text) => (language === 'English' ? english : spanish);

  test.describe(language, () => {
    test.use({ locale, timezoneId });

    test('a family plans two days, meets a closure and starts the visit offline', async ({
      visitor,
      server,
    }, testInfo) => {
      const { page } = visitor;
      const shown = (role, name) => page.getByRole(role, { name }).filter({ visible: true }).first();
      const look = async (name: string) => {
        await visitor.shot(`trip-${locale}-${name}`);
        expect(await visitor.seriousAccessibilityFaults()).toEqual([]);
      };
      const next = () => visitor.tap(pick(/^Next$/, /^Siguiente$/));

      await test.step('search and compare', async () => {
        await visitor.moveTo(HOME);
        await visitor.open();
        await visitor.tab(pick('Search', 'Buscar'));
        await page.getByRole('searchbox').filter({ visible: true }).fill('raven ridge');
        await visitor.tap(/^Raven Ridge/);
        await visitor.tap(pick('Plan a trip', 'Planear un viaje'));
        await shown('checkbox', pick('Next weekend', 'El siguiente')).click();
        await visitor.tap(pick(/^Compare$/, /^Comparar$/));
        for (const name of ['Hemlock Gorge', 'Heron Lake']) {
          await visitor.tap(pick('Add a park to compare', 'Añadir un parque para comparar'));
          await page.getByRole('dialog').getByRole('searchbox').fill(name);
          await page.getByRole('dialog').getByRole('button', { name }).click();
        }
        const closures = pick('Closures on your dates', 'Cierres en tus fechas');
        await expect(shown('group', `Hemlock Gorge: ${closures}`)).toContainText(
          pick('1 trail closed', '1 sendero cerrado'),
        );
        await expect(shown('group', `Heron Lake: ${closures}`)).toHaveText(pick('None posted', 'Ninguno publicado'));
        await look('compare');
        await visitor.tap(pick('Plan here: Heron Lake', 'Elegir: Heron Lake'));
        await shown('radio', pick('Relaxed', 'Tranquilo')).click();
        await expect(visitor.button(pick('Remove Raven Ridge', 'Quitar Raven Ridge'))).toHaveCount(0);
        await look('where');
        await next();
      });

      await test.step('take a suggested loop on Saturday', async () => {
        await visitor.tap(pick('Suggest a walk', 'Sugerir una caminata'));
        await shown('radio', pick(/^(Loop|Circuit) by/, /^Circuito por/)).click();
        await look('suggestions');
        await visitor.tap(pick('Add to Saturday', 'Añadir al sábado'));
        await expect(visitor.text(pick(/^Start by .* to be back in daylight/, /^Para volver con luz/))).toBeVisible();
      });

      await test.step('park and walk to a viewpoint on Sunday', async () => {
        await shown('checkbox', pick(/^Sun/, /^dom/)).click();
        for (const name of ['Overlook Trailhead', 'Heron Overlook']) {
          await visitor.tap(pick('Add a stop', 'Añadir una parada'));
          await page.getByRole('dialog').getByRole('searchbox').fill(name);
          await page.getByRole('dialog').getByRole('button', { name }).first().click();
        }
        await expect(visitor.text(pick(/mi by trail/, /mi por sendero/))).toBeVisible();
        await look('stops');
        await next();
      });

      await test.step('pack, leaving the wizard half way and coming back', async () => {
        await shown('checkbox', pick('Tent and stakes', 'Tienda de campaña')).click();
        await shown('textbox', pick('Something else to bring', 'Algo más que llevar')).fill('Osito <3');
        await visitor.tap(pick('Add to the list', 'Añadir a la lista'));
        await shown('checkbox', 'Osito <3').click();
        await expect(visitor.text(pick(/^2 of \d+$/, /^2 de \d+$/))).toBeVisible();
        await visitor.open();
        await visitor.tap(
          pick(/Weekend at Heron Lake.*Finish planning/, /Fin de semana en Heron Lake.*Terminar de planear/),
        );
        await expect(shown('checkbox', 'Osito <3')).toBeChecked();
        await look('packing');
        await next();
        await visitor.tap(pick(/^Finish$/, /^Terminar$/));
        await expect(visitor.button(pick('Start visit', 'Iniciar visita'))).toBeVisible();
      });

      await test.step('note the campsite and get ready', async () => {
        await visitor.tap(pick('Overnight', 'Alojamiento'));
        await shown('textbox', pick('Confirmation number', 'Número de confirmación')).fill('RX-20417');
        await shown('textbox', pick('Campsite', 'Sitio de acampada')).fill('12');
        await expect(visitor.text(pick('Marked on your map', 'Marcado en tu mapa'))).toBeVisible();
        await look('booking');
        await visitor.tap(pick(/^Save$/, /^Guardar$/));
        await visitor.tap(pick('Get ready', 'Preparar todo'));
        await expect(visitor.text(pick('Maps and photos saved', 'Mapas y fotos guardados'))).toBeVisible({
          timeout: 90_000,
        });
        await look('trip');
      });

      const planText = async () => {
        await visitor.tap(pick('Share plan', 'Compartir plan'));
        await visitor.tap(pick('Send the plan', 'Enviar el plan'));
        const { text = '' } = await visitor.nextShare();
        await look('leave');
        await visitor.tap(pick(/^Back$/, /^Atrás$/));
        return text;
      };
      const saturdayTrails = (text: string) => /(?:Route|Ruta): (.*)/.exec(text)![1].split(' > ');

      await test.step('a new closure reroutes the loop', async () => {
        const before = await planText();
        expect(before).toMatch(pick(/Back by: Sun, .*\nIf you have not heard/, /Regreso previsto: dom.*\nSi no sabes/));
        expect(before).not.toContain('RX-20417');
        const trails = saturdayTrails(before);
        const closed = trails.find(name => name !== trails[0] && name !== trails.at(-1) && !name.endsWith('Road'))!;

        const content = testInfo.outputPath('content');
        cpSync(join(ROOT, 'content'), content, { recursive: true });
        appendFileSync(
          join(content, 'advisories.csv'),
          `washout,heron-lake,warning,-1h,,${closed},Washout,Deslave,,\n`,
        );
        await server.guide('load', content);
        await visitor.reload();
        await expect(
          visitor.text(
            pick(`Closed that day: ${closed}. The walk above avoids it`, `Cerrado ese día: ${closed}. La caminata`),
          ),
        ).toBeVisible();
        await visitor.button(pick('Keep this way around', 'Conservar este desvío')).scrollIntoViewIfNeeded();
        await look('closure');
        expect(saturdayTrails(await planText())).not.toContain(closed);
      });

      await test.step('start the visit with no signal', async () => {
        await visitor.setOffline(true);
        await visitor.open();
        await look('home');
        await visitor.tap(pick(/Weekend at Heron Lake.*maps saved/, /Fin de semana en Heron Lake.*mapas guardados/));
        await visitor.tap(pick('Start visit', 'Iniciar visita'));
        await expect(visitor.text(pick('Goes around a closed trail.', 'Rodea un sendero cerrado.'))).toBeVisible();
        await expect(visitor.map().locator('img.leaflet-tile-loaded').first()).toBeVisible();
        await expect(
          visitor.map().getByRole('button', { name: pick('My campsite', 'Mi sitio de acampada') }),
        ).toBeAttached();
        await look('visit');
        await visitor.tab(pick('My Trips', 'Mis viajes'));
        await expect(
          page.getByRole('button', { name: /Heron Lake.*(stops|paradas)/ }).filter({ visible: true }),
        ).toHaveCount(1);
      });
    });
  });
}

test('suggestions show without scrolling, and a bike shortens the time to one that the park can fill', async ({
  visitor,
  page,
}) => {
  await visitor.open('/park/heron-lake');
  await visitor.tap('Plan a trip');
  await visitor.tap(/^Next$/);
  await visitor.tap('Suggest a walk');
  const firstName = page
    .getByRole('radio')
    .filter({ visible: true })
    .first()
    .getByText(/^(Loop|Circuit) by/);
  await expect(firstName).toBeInViewport({ ratio: 1 });
  await page.getByRole('checkbox', { name: 'By bike' }).click();
  await expect(page.getByRole('checkbox', { name: '2 h' })).not.toBeChecked();
  await expect(visitor.button(/^Add to Saturday/)).toBeVisible();
});

test('Start visit shows the day, in place of a card left open on the map', async ({ visitor, server }) => {
  const lot = (await server.published()).facilities.find(({ name }) => name === 'Beach Lot')!;
  await visitor.open(`/app/Map?facilityId=${lot.id}`);
  await visitor.tap('Add to trip');
  await visitor.tap(/^Next$/);
  await visitor.tap('Skip');
  await visitor.tap('Start visit');
  await expect(visitor.button('End visit')).toBeVisible();
});
