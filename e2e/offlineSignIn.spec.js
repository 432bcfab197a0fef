import { DAY_MS } from '../src/Utils/durations';
import { failSignIn, signOut, waitForTimeout } from './support/accountSteps';
import {
  AMOUNT_TEXT,
  signInHolder,
  enableDeviceUnlock,
  changePasswordElsewhere,
} from './support/sessions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install());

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
  await backend.unlinkCase(account.token, account.caseNumber);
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
