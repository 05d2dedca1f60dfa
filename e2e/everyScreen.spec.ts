// Opens every screen, empty, full and failing, and checks its layout and accessibility. Each leaves a screenshot to look at.
import { expect, test } from './support/app';
import { layoutFaults } from './support/layout';
import { JOURNAL, ownScreens, PLAIN, publishedScreens, scaleText, showScreen } from './support/screens';
import type { Visitor } from './support/visitor';

const SMALL = { width: 320, height: 568 };
const PROFILES = [
  { name: 'en-390', locale: 'en-US', viewport: { width: 390, height: 844 }, textScale: 1, offline: false },
  { name: 'es-320-offline', locale: 'es-US', viewport: SMALL, textScale: 1, offline: true },
  { name: 'es-320-large', locale: 'es-US', viewport: SMALL, textScale: 2, offline: false },
];

const CRASHED = /Something went wrong|Algo salió mal/;
const MISSING = /Not here any more|Ya no está aquí/;

/** Returns the function that checks the screen now showing. */
function inspector(visitor: Visitor, folder: string, mustNotSay: RegExp[], faults: string[]) {
  const { page } = visitor;
  let count = 0;
  return async (screen: string) => {
    const [name] = screen.split('?');
    await page.waitForTimeout(300);
    await expect(visitor.text(/^(Loading|Cargando)…$/)).toBeHidden();
    await visitor.shot(`${folder}/${String(++count).padStart(2, '0')}-${name}`);
    const found = [...(await layoutFaults(page)), ...(await visitor.seriousAccessibilityFaults())];
    for (const words of mustNotSay) if (await visitor.text(words).count()) found.push(`Says ${words}`);
    // An unknown screen opens Home in its place.
    if (name !== 'Home' && new URL(page.url()).pathname === '/') found.push('Is not registered');
    faults.push(...new Set(found.map(fault => `${name}: ${fault}`)));
  };
}

test.describe.configure({ mode: 'parallel' });

for (const { name, locale, viewport, textScale, offline } of PROFILES) {
  test(`every screen is whole and accessible: ${name}`, async ({ anotherVisitor, server }) => {
    test.setTimeout(900_000);
    const visitor = await anotherVisitor({ locale, viewport });
    const faults: string[] = [];
    const inspect = inspector(visitor, name, [CRASHED, MISSING], faults);

    async function tour(screens: string[]) {
      await visitor.setOffline(offline);
      await scaleText(visitor, textScale);
      for (const screen of screens) {
        // With no signal each is a launch of its own, from what the phone has stored.
        await (offline ? visitor.open(`/app/${screen}`) : showScreen(visitor, screen));
        await inspect(screen);
      }
      await visitor.setOffline(false);
    }

    await visitor.open('/app/Advisories');
    await expect(visitor.text(/In force now|Vigentes ahora/)).toBeVisible();
    await tour([...JOURNAL, ...PLAIN, ...(await publishedScreens(server))]);
    await tour(await ownScreens(visitor, server));
    expect(faults).toEqual([]);
  });
}

test('with only the list of parks, screens say so and claim nothing', async ({ anotherVisitor, server }) => {
  const visitor = await anotherVisitor({ viewport: SMALL });
  const faults: string[] = [];
  const allClear = /^No (advisories|news|events)|None posted/;
  const inspect = inspector(visitor, 'en-320-large-failing', [CRASHED, MISSING, allClear], faults);
  const api = /^\/(sync|advisories|parks\/.*|packs|pictures)\b/;
  await visitor.page.context().route(
    url => api.test(url.pathname),
    route => route.fulfill({ status: 500 }),
  );
  await visitor.open();
  await scaleText(visitor, 2);
  for (const screen of [...(await publishedScreens(server)), 'Advisories', 'News', 'Events', 'Packs', 'Map']) {
    await showScreen(visitor, screen);
    await inspect(screen);
  }
  expect(faults).toEqual([]);
});
