// Accounts, backup and the friend finder in the browser build, between two browsers.
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { callerFor, choose, emailOf, fill, PASSWORD, signUp } from './support/accounts';
import { expect, test } from './support/app';
import { layoutFaults } from './support/layout';
import { scaleText } from './support/screens';
import type { Visitor } from './support/visitor';
import { importArchive, longestWalk, visitArchive } from './support/visits';

/** One poll, and time to draw it. */
const A_POLL = { timeout: 25_000 };
const shareSwitch = (visitor: Visitor) => visitor.page.getByRole('switch').filter({ visible: true });

test('a friend sees a sharer, who disappears on stopping and at the end', async ({
  visitor: ana,
  anotherVisitor,
  server,
}) => {
  test.setTimeout(180_000);
  const { points } = longestWalk(await server.published());
  await ana.open('/app/Friends');
  await signUp(ana, 'Ana');
  await ana.tap('I have saved it');
  await ana.tap('New group');
  await fill(ana, 'Group name', 'Family');
  await ana.tap('Create group');
  await ana.tap('Invite');
  const [, code] = /enter (\w{6})/.exec((await ana.nextShare()).text!)!;

  const bo = await anotherVisitor();
  await bo.open('/app/Friends');
  await signUp(bo, 'Bo');
  await bo.tap('I have saved it');
  await bo.tap('Join with a code');
  await fill(bo, 'Invite code', 'AAAAAA');
  await bo.tap('Join group');
  await expect(bo.text(/No group has this code/)).toBeVisible();
  await fill(bo, 'Invite code', code);
  await bo.tap('Join group');
  await expect(bo.text('Not sharing')).toBeVisible();

  async function share() {
    await ana.moveTo(points[0]);
    await choose(ana, '1 h');
    await shareSwitch(ana).click();
    await expect(ana.text(/Sharing your location until .* with Family/)).toBeVisible();
    await ana.moveTo(points[1]);
    await expect(bo.map().getByLabel('Ana · just now')).toBeVisible(A_POLL);
  }
  await share();
  await ana.tap('Stop sharing');
  await expect(bo.text('Not sharing')).toBeVisible(A_POLL);

  await share();
  const database = new Sqlite(join(server.dataDir, 'guide.db'), { fileMustExist: true });
  database.exec('UPDATE shares SET expires_at = expires_at - 3600000').close();
  await expect(bo.text('Not sharing')).toBeVisible(A_POLL);
});

test('a visit is backed up, restored in a second browser, and a deleted track leaves the server', async ({
  visitor,
  anotherVisitor,
  server,
}) => {
  const visit = await visitArchive({
    ...longestWalk(await server.published()),
    sights: [{ type: 'plant' }],
    tripName: 'Weekend',
  });
  await visitor.open();
  await importArchive(visitor, visit.bytes);
  await visitor.open('/app/Account');
  await signUp(visitor, 'Ana');
  await visitor.tap('Add to my account');
  await visitor.tap('I have saved it');
  await expect(visitor.text('3 of 3 items backed up')).toBeVisible();

  const second = await anotherVisitor();
  await second.open('/app/Account');
  await fill(second, 'Email', emailOf('Ana'));
  await fill(second, 'Password', PASSWORD);
  await second.tap(/^Sign in$/);
  await expect(second.text('3 of 3 items backed up')).toBeVisible();
  await second.open(`/app/Waypoint?waypointId=${visit.waypoints[0].id}`);
  await expect(second.text(/^Backed up$/)).toBeVisible();
  await expect(second.page.locator('img[src*="/photos/"]').first()).not.toHaveJSProperty('naturalWidth', 0);
  await second.shot('account/restored-waypoint');

  await second.open(`/app/Trip?tripId=${visit.track.tripId}`);
  await expect(second.text(/^Backed up$/)).toBeVisible();
  await second.text(/^Backed up$/).scrollIntoViewIfNeeded();
  await second.shot('account/restored-trip');

  const call = await callerFor(server.url, 'Ana');
  expect((await call('GET', '/tracks')).items).toHaveLength(1);
  await second.open('/app/MyTrips?section=tracks');
  await expect(second.text(/^Backed up$/)).toBeVisible();
  await second.shot('account/restored-tracks');
  await second.tap(visit.track.name);
  await expect(second.text(/^Backed up$/)).toBeVisible();
  await second.tap('Delete');
  await second.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(second.text(visit.track.name)).toBeHidden();
  await expect.poll(() => call('GET', '/tracks')).toMatchObject({ items: [], deleted: [visit.track.id] });
  await visitor.tap('Back up now');
  await expect(visitor.text('2 of 2 items backed up')).toBeVisible();
});

const PROFILES = [
  { locale: 'en-US', width: 390, height: 844, textScale: 1 },
  { locale: 'en-US', width: 320, height: 568, textScale: 1 },
  { locale: 'es-US', width: 320, height: 568, textScale: 1 },
  { locale: 'es-US', width: 320, height: 568, textScale: 2 },
];

for (const { locale, width, height, textScale } of PROFILES) {
  test(`the signed-in screens are whole and accessible: ${locale}, ${width} px, text × ${textScale}`, async ({
    anotherVisitor,
    server,
  }) => {
    const { points } = longestWalk(await server.published());
    const visitor = await anotherVisitor({ locale, viewport: { width, height } });
    const { page } = visitor;
    const faults: string[] = [];
    async function inspect(name: string) {
      await scaleText(visitor, textScale);
      await visitor.shot(`account/${locale}-${width}-${textScale}-${name}`);
      faults.push(
        ...[...(await layoutFaults(page)), ...(await visitor.seriousAccessibilityFaults())].map(
          fault => `${name}: ${fault}`,
        ),
      );
    }

    await visitor.moveTo(points[0]);
    await visitor.open('/app/Account');
    await choose(visitor, /I am new|No tengo cuenta/);
    await inspect('1-form');
    for (const [index, text] of ['Ana', emailOf('Ana'), PASSWORD].entries())
      await page.locator('input').nth(index).fill(text);
    await page.keyboard.press('Enter');
    await expect(visitor.button(/^Cop/)).toBeVisible();
    await inspect('2-code');
    await visitor.tap(/I have saved it|Ya lo guardé/);
    await inspect('3-account');
    for (const [name, button] of Object.entries({
      '4-out': /Sign out|Cerrar sesión/,
      '5-delete': /Delete account|Eliminar cuenta/,
    })) {
      await visitor.tap(button);
      await inspect(name);
      await visitor.tap(/^(Close|Cerrar)$/);
    }

    const group = await (await callerFor(server.url, 'Ana'))('POST', '/groups', { name: 'Campamento de los primos' });
    for (const [index, name] of ['Bo', 'Guadalupe', 'Cy'].entries()) {
      const call = await callerFor(server.url, name, '/auth/signup');
      await call('POST', '/groups/join', { code: group.inviteCode });
      if (name === 'Cy') continue;
      await call('POST', '/shares', { groupId: group.id });
      await call('PUT', '/shares', {
        groupId: group.id,
        ...points[Math.floor((points.length * (index + 1)) / 4)],
        accM: 9,
      });
    }
    await visitor.open('/app/Friends');
    await expect(visitor.text(group.name)).toBeVisible();
    await inspect('6-groups');
    await visitor.tap(group.name);
    await expect(visitor.map().getByLabel(/^Bo · /)).toBeVisible();
    await inspect('7-group');
    await visitor.moveTo(points[1]);
    await shareSwitch(visitor).click();
    await expect(shareSwitch(visitor)).toBeChecked();
    await visitor.text('Cy').scrollIntoViewIfNeeded();
    await inspect('8-sharing');
    await visitor.setOffline(true);
    await shareSwitch(visitor).click();
    await visitor.button(/Leave group|Salir del grupo/).scrollIntoViewIfNeeded();
    await inspect('9-offline');
    expect(faults).toEqual([]);
  });
}

test('an owner replaces the code, removes a member, and deletes the account', async ({ visitor: ana, server }) => {
  await ana.open('/app/Friends');
  await signUp(ana, 'Ana');
  await ana.tap('I have saved it');
  await ana.tap('New group');
  await fill(ana, 'Group name', 'Family');
  await ana.tap('Create group');
  const asAna = await callerFor(server.url, 'Ana');
  const group = async () => (await asAna('GET', '/groups')).groups[0];
  await expect(ana.button('New code')).toBeVisible();
  const first = (await group()).inviteCode;
  await ana.tap('New code');
  await expect.poll(async () => (await group()).inviteCode).not.toBe(first);

  const asBo = await callerFor(server.url, 'Bo', '/auth/signup');
  expect((await asBo('POST', '/groups/join', { code: first })).error.code).toBe('unknown_code');
  await asBo('POST', '/groups/join', { code: (await group()).inviteCode });
  await ana.reload();
  await ana.tap('Remove Bo');
  await ana.page
    .getByRole('dialog')
    .getByRole('button', { name: /^Remove/ })
    .click();
  await expect(ana.text(/^Only you so far/)).toBeVisible();
  expect((await asBo('GET', '/groups')).groups).toEqual([]);

  await ana.open('/app/Account');
  await ana.tap('Delete account');
  await fill(ana, 'Password', PASSWORD);
  await ana.tap('Delete for good');
  await expect(ana.text('Your account has been deleted.')).toBeVisible();
  expect((await asAna('GET', '/account')).error.code).toBe('unauthorized');
});
