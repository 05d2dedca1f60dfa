// The editor console on the starter content, at a desk and on a ranger's phone.
import { expect, test } from './support/app';
import { accessibilityFaults, DESK, EDITOR_PASSWORD, newEditor } from './support/editor';
import { drawnPhoto } from './support/visitor';

const SECTIONS = ['parks', 'photos', 'trails', 'facilities', 'packs', 'advisories', 'news', 'events', 'weather'];

test('every page is accessible, and fits a small phone', async ({ anotherVisitor, server }) => {
  const editor = await newEditor(await anotherVisitor({ viewport: { width: 320, height: 700 } }), server);
  await editor.checkPage('console-phone-overview');
  for (const section of SECTIONS) {
    await editor.open(`/${section}?park=hemlock-gorge`);
    await editor.checkPage(`console-phone-${section}`);
    await editor.page.locator('.records a').first().click();
    await editor.checkPage(`console-phone-${section}-edit`);
  }
  await editor.follow('Delete');
  await editor.checkPage();
  for (const path of ['/photos/new', '/import', '/log', '/settings', '/nowhere']) {
    await editor.open(path);
    await editor.checkPage();
  }
});

test('a ranger closes a trail from a phone, and ends the closure with one tap', async ({ visitor, server }) => {
  const editor = await newEditor(visitor, server);
  const trails = (await server.published()).trails.filter(trail => trail.parkId === 'raven-ridge');
  const { name } = trails.find(trail => trail.kind === 'trail' && trail.name)!;
  const closures = async () => {
    const { advisories } = await (await fetch(`${server.url}/advisories`)).json();
    return advisories.filter(({ body }) => body.en === 'A tree is down.');
  };

  await editor.follow('Post a closure');
  await editor.fill({ 'Reason (English)': 'A tree is down.' });
  await editor.choose('Park', 'raven-ridge');
  await editor.tick(name);
  await editor.checkPage('console-phone-closure');
  await editor.press('Post the closure');
  const [closure] = await closures();
  expect(closure.title).toEqual({ en: `Closed: ${name}`, es: `Cerrado: ${name}` });
  expect(closure.closedTrailIds.sort()).toEqual(
    trails.flatMap(trail => (trail.name === name ? [trail.id] : [])).sort(),
  );

  await editor.press(`End now: Closed: ${name}`);
  await editor.sees(`Ended “Closed: ${name}”`);
  expect(await closures()).toEqual([]);
});

test('places, lines and closed segments are picked on the map', async ({ anotherVisitor, server }) => {
  const editor = await newEditor(await anotherVisitor(DESK), server);
  const { page } = editor;
  await editor.open('/facilities/new?park=heron-lake');
  await editor.choose('Type', 'viewpoint');
  await editor.fill({ Name: 'Osprey lookout' });
  await editor.map().click({ position: { x: 500, y: 200 } });
  await editor.checkPage('console-facility');
  await editor.press('Save');

  await editor.open('/trails/new?park=heron-lake');
  await editor.fill({ Name: 'Aardvark Spur' });
  for (const x of [100, 150, 200]) await editor.map().click({ position: { x, y: 300 } });
  await editor.press('Remove the last point');
  await editor.map().focus();
  await editor.press('Use the map’s center');
  await expect(editor.field('Line')).toHaveValue(/^(.+\n){2}.+$/);
  await editor.checkPage('console-trail');
  await editor.press('Save');
  await editor.sees('Saved “Aardvark Spur”');

  const { parks, facilities, trails } = await server.published();
  const park = parks.find(({ id }) => id === 'heron-lake')!;
  const lookout = facilities.find(({ name }) => name === 'Osprey lookout')!;
  expect(Math.hypot(lookout.lat - park.lat, lookout.lng - park.lng)).toBeLessThan(0.03);
  const spur = trails.find(({ name }) => name === 'Aardvark Spur')!;
  expect(spur.geometry.coordinates.at(-1)).toHaveLength(3);

  await editor.open('/closures/new?park=heron-lake');
  await editor.tick('Aardvark Spur');
  await editor.checkPage('console-closure');
  await page.getByRole('checkbox', { name: 'Aardvark Spur' }).uncheck();
  const box = (await editor.map().boundingBox())!;
  for (let y = 60; (await page.locator('[data-trail] :checked').count()) === 0; y += 12) {
    await editor.map().click({ position: { x: box.width / 2, y } });
  }
  await editor.press('Post the closure');
  await editor.sees('Closes 1 segment');
});

test('a refused form keeps what was typed, and two editors cannot overwrite each other', async ({
  anotherVisitor,
  server,
}) => {
  const first = await newEditor(await anotherVisitor(DESK), server, 'Ranger');
  const second = await newEditor(await anotherVisitor(DESK), server, 'Warden');
  const markup = '<img src=x onerror=alert(1)> & "more"';
  for (const editor of [first, second]) await editor.open('/parks/heron-lake/edit');

  await first.fill({ 'Summary (English)': markup, 'Nearest town': 'Millbrook', Phone: 'ask inside' });
  await first.press('Save');
  await first.sees('“ask inside” is not a phone number');
  await expect(first.field('Summary (English)')).toHaveValue(markup);
  await first.checkPage('console-refused');
  await first.fill({ Phone: '410-555-0199' });
  await first.press('Save');

  await second.fill({ 'Nearest town': 'Eastfield', Region: 'Lakes' });
  await second.press('Save');
  await second.sees('The other editor saved: Millbrook');
  await second.checkPage('console-conflict');
  await second.press('Save');
  const park = (await server.published()).parks.find(({ id }) => id === 'heron-lake');
  expect(park).toMatchObject({ town: 'Eastfield', region: 'Lakes', phone: '+14105550199', summary: { en: markup } });

  await second.open('/log');
  await second.sees(/Warden.*Millbrook → Eastfield.*Ranger/s);
  await second.sees(markup);
  await second.checkPage('console-log');
});

test('several photos are uploaded at once, and take the place of a drawn cover', async ({ anotherVisitor, server }) => {
  const editor = await newEditor(await anotherVisitor(DESK), server);
  const park = (await server.published()).parks.find(({ sample }) => !sample)!;
  const file = async (colour: string) => ({
    name: `${colour}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await drawnPhoto(colour),
  });
  await editor.open(`/parks/${park.id}/edit`);
  await editor.checkPage('console-park');
  await editor.follow('Upload photos');
  await editor.fill({ Credit: 'Park staff' });
  await editor.field('Pictures').setInputFiles([await file('teal'), await file('olive')]);
  await editor.press('Save');
  await editor.sees('Saved 2 photos');
  await editor.checkPage('console-photos');
  const photos = (await server.published()).photos.filter(({ parkId }) => parkId === park.id);
  expect(photos.map(({ kind, credit }) => `${kind} by ${credit}`)).toEqual([
    'photo by Park staff',
    'photo by Park staff',
  ]);
});

test('signing in and posting a closure need only a keyboard, and no script', async ({ anotherVisitor, server }) => {
  const editor = await newEditor(await anotherVisitor(DESK), server);
  await editor.checkPage('console-overview');
  await editor.press('Sign out');
  expect(await accessibilityFaults(editor.page)).toEqual([]);

  const { page } = await anotherVisitor({ ...DESK, javaScriptEnabled: false });
  const keys = async (...presses: string[]) => {
    for (const press of presses) await page.keyboard.press(press);
  };
  await page.goto(`${server.url}/console/closures/new`);
  for (const text of [editor.email, EDITOR_PASSWORD]) {
    await keys('Tab');
    await page.keyboard.type(text);
  }
  await keys('Enter');
  await page.waitForURL('**/closures/new');
  await keys('Tab', 'Enter', 'Tab');
  await page.keyboard.type('Raven');
  await keys('Tab', 'Enter');
  await page.getByRole('checkbox').first().press('Space');
  await page.getByRole('button', { name: 'Post the closure' }).press('Enter');
  await expect(page.getByRole('status')).toContainText('Saved “Closed: ');
});
