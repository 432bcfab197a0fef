import {
  failSignIn,
  getSwitch,
  MINUTE_MS,
  NEW_PASSWORD,
  openSettings,
  signOut,
  waitForTimeout,
  waitForVerifier,
} from './support/accountSteps';
import { expect, test } from './support/test';

const DAY_MS = 24 * 60 * MINUTE_MS;
const AMOUNT_TEXT = '$612';

/** Signs in a new holder, and waits until the phone has stored what offline sign-in needs. */
const signInHolder = async ({ app, backend, page }) => {
  const account = await backend.createHolderAccount();
  await app.signIn(account);
  await expect(app.getText(AMOUNT_TEXT)).toBeVisible();
  await waitForVerifier(page);
  // The cache is written at most once a second.
  await page.clock.runFor(2000);
  return account;
};

const enableDeviceUnlock = async app => {
  await app.tap('prompts.unlockAction');
  await app.expectText('deviceUnlock.enabled');
};

const changePasswordElsewhere = (backend, { password, token }) =>
  backend.callApi(
    'POST',
    '/auth/password',
    { currentPassword: password, newPassword: NEW_PASSWORD },
    token,
  );

const waitForResponse = (page, path, status) =>
  page.waitForResponse(
    response =>
      response.url().includes(`/api${path}`) && response.status() === status,
  );

test.beforeEach(({ page }) => page.clock.install());

test('warns at 13 idle minutes and revokes the session at 15', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await page.clock.fastForward(13 * MINUTE_MS);
  await app.expectText('idle.title');
  const logout = waitForResponse(page, '/auth/logout?keepPushToken=true', 204);

  await waitForTimeout(app, 2 * MINUTE_MS);

  await logout;
});

test('Stay signed in extends the session on the phone and the server', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await page.clock.fastForward(13 * MINUTE_MS);
  const keepAlive = waitForResponse(page, '/auth/keepalive', 204);

  await app.tap('idle.stay');

  await keepAlive;
  await page.clock.fastForward(10 * MINUTE_MS);
  await app.openTile('settings');
});

test('the idle warning shows above an open sheet, which then stays open', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await app.openTile('settings');
  await app.tap('signOut.action');
  await app.expectText('signOut.message');
  await page.clock.fastForward(13 * MINUTE_MS);

  await app.tap('idle.stay');

  await expect(app.getButton('idle.stay')).toBeHidden();
  await app.expectText('signOut.message');
});

test('a touch restarts the idle timer, also across a restart', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await page.clock.fastForward(10 * MINUTE_MS);
  await app.openTile('settings');
  await page.clock.fastForward(10 * MINUTE_MS);

  await page.reload();

  await app.expectHome();
  await waitForTimeout(app, 5 * MINUTE_MS);
});

test('typing restarts the idle timer', async ({ app, backend, page }) => {
  await openSettings(app, await backend.createLimitedAccount());
  await app.tap('email.title');
  await page.clock.fastForward(10 * MINUTE_MS);

  await app.fill('fields.email', 'typed@example.org');

  await page.clock.fastForward(13 * MINUTE_MS);
  await app.expectText('idle.title');
});

test('the app asks for the app-switcher cover at startup', async ({
  app,
  page,
}) => {
  await app.open();
  await app.expectText('welcome.tagline');

  expect(await page.evaluate(() => window.device.privacyScreen.isEnabled)).toBe(
    true,
  );
});

test('a restart after the timeout never renders a cached screen', async ({
  app,
  backend,
  page,
}) => {
  await signInHolder({ app, backend, page });
  // Leaving the page stands for a closed app.
  await page.goto(new URL('/api/healthz', page.url()).href);
  await page.clock.fastForward(16 * MINUTE_MS);
  await page.addInitScript(() => {
    window.renderedText = '';
    new MutationObserver(() => {
      window.renderedText += document.body?.textContent;
    }).observe(document, { childList: true, subtree: true });
  });

  await app.open();

  await app.expectText('signIn.endReasons.timeout');
  expect(await page.evaluate(() => window.renderedText)).not.toContain(
    app.t('home.tiles.settings'),
  );
});

test('offline sign-in the day after opens the cache, and signs in online on reconnect', async ({
  app,
  backend,
  page,
}) => {
  const account = await signInHolder({ app, backend, page });
  await app.setOffline(true);
  await waitForTimeout(app, DAY_MS);

  await app.submitSignIn(account);

  await expect(app.getText(AMOUNT_TEXT)).toBeVisible();
  await backend.callApi(
    'DELETE',
    `/cases/${account.caseNumber}`,
    undefined,
    account.token,
  );
  await app.setOffline(false);
  await expect(app.getText(AMOUNT_TEXT)).toBeHidden();
});

test('offline sign-in locks after 5 wrong passwords', async ({
  app,
  backend,
  page,
}) => {
  const account = await signInHolder({ app, backend, page });
  await app.setOffline(true);
  await waitForTimeout(app);

  await failSignIn(app, account.username, 5);
  await app.submitSignIn(account);

  await app.expectText('signIn.lockedMessage');
});

test('an offline session ends when the server refuses its password', async ({
  app,
  backend,
  page,
}) => {
  const account = await signInHolder({ app, backend, page });
  await app.setOffline(true);
  await waitForTimeout(app);
  await changePasswordElsewhere(backend, account);
  await app.submitSignIn(account);
  await app.expectHome();

  await app.setOffline(false);

  await app.expectText('signIn.endReasons.refused');
});

test('device unlock opens the cache offline', async ({
  app,
  backend,
  page,
}) => {
  await signInHolder({ app, backend, page });
  await enableDeviceUnlock(app);
  await app.setOffline(true);
  await waitForTimeout(app, DAY_MS);

  await app.tap('deviceUnlock.action');

  await expect(app.getText(AMOUNT_TEXT)).toBeVisible();
});

test('device unlock still signs in after a password change on this phone', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createLimitedAccount();
  await openSettings(app, account);
  await getSwitch(app, 'deviceUnlock.title').click();
  await expect(getSwitch(app, 'deviceUnlock.title')).toBeChecked();
  await app.tap('changePassword.title');
  await app.fill('changePassword.currentPassword', account.password);
  await app.fill('changePassword.newPassword', NEW_PASSWORD);
  await app.tap('forgotPassword.submit');
  await app.expectText('changePassword.done');
  await waitForTimeout(app);
  const deviceLogin = waitForResponse(page, '/auth/device', 200);

  await app.tap('deviceUnlock.action');

  await deviceLogin;
  await app.expectHome();
});

test('a revoked device credential is removed and asks for the password', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  await app.signIn(account);
  await enableDeviceUnlock(app);
  await waitForTimeout(app);
  await changePasswordElsewhere(backend, account);

  await app.tap('deviceUnlock.action');

  await app.expectText('errors.device_unlock_revoked');
  await expect(app.getButton('deviceUnlock.action')).toBeHidden();
});

test('device unlock is offered once', async ({ app, backend, page }) => {
  await app.signIn(await backend.createLimitedAccount());
  await app.expectText('prompts.unlockTitle');

  await page.reload();

  await app.expectText('prompts.emailTitle');
  await expect(app.getButton('prompts.unlockAction')).toBeHidden();
});

test('a second account sees nothing of the first', async ({
  app,
  backend,
  page,
}) => {
  const first = await signInHolder({ app, backend, page });
  const second = await backend.createLimitedAccount();
  await waitForTimeout(app);
  await page.route('**/api/cases', route => route.abort());

  await app.submitSignIn(second);

  await app.expectHome();
  await expect(page.locator('body')).not.toContainText(AMOUNT_TEXT);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    first.caseNumber,
  );
});

test('sign-out ends offline sign-in and device unlock', async ({
  app,
  backend,
  page,
}) => {
  const account = await signInHolder({ app, backend, page });
  await enableDeviceUnlock(app);
  await app.openTile('settings');
  await signOut(app);
  await app.setOffline(true);
  await app.tap('welcome.signIn');

  await app.submitSignIn(account);

  await app.expectText('errors.offline_sign_in_failed');
  await expect(app.getButton('deviceUnlock.action')).toBeHidden();
});

test('a failing keystore shows Welcome and explains a failed sign-in', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createLimitedAccount();
  await app.signIn(account);
  await app.configureDevice('keystore', 'failing');

  await page.reload();
  await app.tap('welcome.signIn');
  await app.submitSignIn(account);

  await app.expectText('errors.secure_storage_failed');
});
