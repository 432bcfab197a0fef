import { DAY_MS } from '../src/Utils/durations';
import {
  getSwitch,
  NEW_PASSWORD,
  openSettings,
  waitForTimeout,
} from './support/accountSteps';
import {
  AMOUNT_TEXT,
  signInHolder,
  enableDeviceUnlock,
  changePasswordElsewhere,
  waitForResponse,
} from './support/sessions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install());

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
