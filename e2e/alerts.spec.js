import { randomUUID } from 'node:crypto';
import {
  getCard,
  getChannelSwitch,
  getUnreadCard,
  listItems,
  openAlerts,
  sendLetter,
} from './support/notices';
import { blockRequests } from './support/requests';
import { expect, test } from './support/test';

const LETTER_ALERT = 'You have a new letter';

const buildAlerts = (alertCount, fields) =>
  Array.from({ length: alertCount }, (_, index) => ({
    id: randomUUID(),
    type: 'status_change',
    title: `Alert ${index}`,
    body: 'Open your case to see what changed.',
    read: true,
    createdAt: new Date(Date.now() - index * 3_600_000).toISOString(),
    ...fields,
  }));

test('shows a new alert in the open list', async ({ app, backend }) => {
  const account = await backend.createHolderAccount();
  await app.signIn(account);
  await openAlerts(app);
  await app.expectText('alerts.emptyTitle');

  await sendLetter(backend, account, { title: 'Renewal packet' });

  await expect(getUnreadCard(app, LETTER_ALERT)).toContainText(
    'Renewal packet',
  );
});

test("registers the push service's device token and announces its scripted alert", async ({
  app,
  backend,
  page,
}) => {
  const registration = page.waitForResponse('**/api/me/push-token');
  await app.signIn(await backend.createLimitedAccount());
  expect((await registration).status()).toBe(204);

  await page.evaluate(() =>
    window.device.pushService.emitAlerts([{ id: 'scripted' }]),
  );

  await app.expectText('alerts.arrived', { count: 1 });
});

test('shows an offline read mark at once, keeps it across a restart and sends it later', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createHolderAccount();
  await sendLetter(backend, account, { title: 'Renewal packet' });
  await app.signIn(account);
  await app.tap('home.unreadAlerts', { count: 1 });
  await app.setOffline(true);
  const failedMark = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/read'),
  );
  await getUnreadCard(app, LETTER_ALERT).click();
  await failedMark;
  await app.goBack();
  await expect(getCard(app, LETTER_ALERT)).toBeVisible();
  await expect(getUnreadCard(app, LETTER_ALERT)).toHaveCount(0);

  // The preview itself loads over the network, so the restart blocks only the mark.
  await blockRequests(page, '/alerts/*/read');
  await app.setOffline(false);
  await page.reload();
  await openAlerts(app);
  await expect(getCard(app, LETTER_ALERT)).toBeVisible();
  await expect(getUnreadCard(app, LETTER_ALERT)).toHaveCount(0);
  expect(await listItems(backend, account, '/alerts')).toMatchObject([
    { read: false },
  ]);

  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await page.unrouteAll();
  await app.setOffline(false);
  await expect
    .poll(() => listItems(backend, account, '/alerts'))
    .toMatchObject([{ read: true }]);
});

test('marks all alerts read', async ({ app, backend }) => {
  const account = await backend.createHolderAccount();
  await sendLetter(backend, account, { title: 'First letter' });
  await sendLetter(backend, account, { title: 'Second letter' });
  await app.signIn(account);
  await app.tap('home.unreadAlerts', { count: 2 });
  await app.choose('alerts.filter.unread');

  await app.tap('alerts.markAllRead');

  await app.expectText('alerts.allReadTitle');
  await expect
    .poll(() => listItems(backend, account, '/alerts?unread=true'))
    .toEqual([]);
});

test('saves each of several quick preference changes', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  await app.signIn(account);
  await openAlerts(app);
  await app.tap('alertPreferences.title');

  await getChannelSwitch(app, 'renewal', 'push').click();
  await getChannelSwitch(app, 'renewal', 'sms').click();

  await expect
    .poll(() => listItems(backend, account, '/alert-preferences'))
    .toContainEqual({ type: 'renewal', push: false, sms: false, email: true });
});

test('restores a preference that could not be saved', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await openAlerts(app);
  await app.tap('alertPreferences.title');
  const smsSwitch = getChannelSwitch(app, 'renewal', 'sms');
  await expect(smsSwitch).toBeChecked();
  await blockRequests(page, '/alert-preferences');

  await smsSwitch.click();

  await app.expectText('alertPreferences.saveFailed', { reason: '' });
  await expect(smsSwitch).toBeChecked();
});

test('lists an unread alert that is beyond the loaded pages', async ({
  app,
  backend,
  page,
}) => {
  const unreadAlerts = buildAlerts(1, { title: 'Old alert', read: false });
  const firstPage = { items: buildAlerts(50), nextCursor: 'next' };
  await page.route('**/api/alerts', route =>
    route.fulfill({ json: { ...firstPage, unreadCount: 1 } }),
  );
  await page.route('**/api/alerts?unread=true', route =>
    route.fulfill({
      json: { items: unreadAlerts, nextCursor: null, unreadCount: 1 },
    }),
  );
  await app.signIn(await backend.createLimitedAccount());
  await openAlerts(app);

  await app.choose('alerts.filter.unread');

  await expect(getUnreadCard(app, 'Old alert')).toBeVisible();
});

test('mounts only the visible rows of 2,000 alerts', async ({
  app,
  backend,
  page,
}) => {
  const json = { items: buildAlerts(2000), nextCursor: null, unreadCount: 0 };
  await page.route('**/api/alerts', route => route.fulfill({ json }));
  await app.signIn(await backend.createLimitedAccount());

  await openAlerts(app);

  await expect(getCard(app, 'Alert 0')).toBeVisible();
  expect(await getCard(app, 'Alert ').count()).toBeLessThan(30);
});
