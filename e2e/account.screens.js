import {
  enterSentCode,
  failSignIn,
  fillRegistration,
  MINUTE_MS,
  NEW_PASSWORD,
  openSettings,
  openSignIn,
  waitForTimeout,
} from './support/accountSteps';
import { buildAccount, expect, test } from './support/test';

test('shows Create account', async ({ app, backend, capture }) => {
  const account = buildAccount();
  await app.open();
  await app.tap('welcome.createAccount');
  await app.tap('createAccount.sendCode');
  await app.expectText('fieldErrors.required');
  await capture('create-account-errors');
  await fillRegistration(app, account);
  await capture('create-account-details');
  const code = await enterSentCode(
    { app, backend },
    account.phone,
    'createAccount.sendCode',
  );
  await app.fill(
    'code.label',
    code.replace(/^\d/, digit => (Number(digit) + 1) % 10),
  );
  await app.tap('createAccount.submit');
  await app.expectText('fieldErrors.wrong_code');
  await capture('create-account-wrong-code');
});

test('shows a lockout and both recoveries', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  await openSignIn(app);
  await app.tap('signIn.forgotUsername');
  await app.fill('fields.mobilePhone', buildAccount().phone);
  await capture('forgot-username');
  await app.tap('forgotUsername.submit');
  await app.expectText('forgotUsername.sentTitle');
  await capture('forgot-username-sent');
  await app.tap('forgotUsername.done');

  await failSignIn(app, account.username, 5);
  await app.expectText('signIn.lockedMessage');
  await capture('sign-in-locked');
  await app.tap('signIn.resetPassword');
  await app.expectText('forgotPassword.introduction');
  await capture('forgot-password');
  await enterSentCode({ app, backend }, account.phone, 'code.send');
  await app.fill('changePassword.newPassword', NEW_PASSWORD);
  await app.tap('forgotPassword.submit');
  await app.expectText('forgotPassword.needsDateOfBirth');
  await capture('forgot-password-date-of-birth');
});

test('shows the prompts, the idle warning and Sign in after a timeout', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const account = await backend.createLimitedAccount();
  await page.clock.install();
  await app.signIn(account);
  await app.expectText('prompts.unlockTitle');
  await capture('home-unlock-offer');
  await app.tap('prompts.unlockAction');
  await app.expectText('prompts.emailTitle');
  await capture('home-email-prompt');
  await page.clock.fastForward(13 * MINUTE_MS);
  await app.expectText('idle.title');
  await capture('session-idle-warning');
  await waitForTimeout(app);
  await app.setOffline(true);
  await app.submitSignIn({ ...account, password: NEW_PASSWORD });
  await app.expectText('errors.offline_sign_in_failed');
  await capture('sign-in-timeout-offline');
});

test('shows Settings and its screens', async ({ app, backend, capture }) => {
  await openSettings(app, await backend.createLimitedAccount());
  await expect(app.getHeading('settings.title')).toBeVisible();
  await capture('settings');
  const closeButton = app.page.getByLabel(app.t('common.close'), {
    exact: true,
  });
  for (const [rowKey, name] of [
    ['settings.language', 'settings-language'],
    ['signOut.action', 'settings-sign-out'],
  ]) {
    await app.tap(rowKey);
    await expect(closeButton).toBeVisible();
    await capture(name);
    await closeButton.click();
  }
  for (const [rowKey, name] of [
    ['email.title', 'settings-email'],
    ['changePassword.title', 'settings-change-password'],
    ['deleteAccount.title', 'settings-delete-account'],
  ]) {
    await app.tap(rowKey);
    await expect(app.getHeading(rowKey)).toBeVisible();
    await capture(name);
    await app.goBack();
  }
  await app.tap('phones.title');
  await app.expectText('phones.agencyNote');
  await capture('settings-phones');
  await app.tap('phones.types.mobile');
  await app.expectText('phones.delete');
  await capture('settings-edit-phone');
});
