import { MINUTE_MS } from '../src/Utils/durations';
import {
  enterSentCode,
  failSignIn,
  fillRegistration,
  NEW_PASSWORD,
  openSignIn,
  waitForTimeout,
} from './support/accountSteps';
import { toTypedDate } from './support/AppDriver';
import { buildAccount, expect, test } from './support/test';
import { signInAsHolder, sendOnePage } from './support/uploads';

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
  await expect(app.getField('fields.username')).toBeVisible();
  await capture('sign-in');
  await app.tap('signIn.forgotUsername');
  await app.fill('fields.mobilePhone', buildAccount().phone);
  await capture('forgot-username');
  await app.tap('forgotUsername.submit');
  await app.expectText('forgotUsername.sentTitle');
  await capture('forgot-username-sent');
  await app.tap('forgotUsername.done');

  await failSignIn(app, account.username, 1);
  await app.expectText('errors.wrong_credentials');
  await capture('sign-in-wrong-password');
  await failSignIn(app, account.username, 4);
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
  await app.fill(
    'fields.dateOfBirth',
    toTypedDate(account.household.holder.dateOfBirth),
  );
  await app.tap('forgotPassword.submit');
  await app.expectText('signIn.passwordReset');
  await capture('sign-in-after-reset');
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

test('shows Sign in with an unsent item', async ({
  app,
  backend,
  capture,
  page,
}) => {
  await page.clock.install();
  await signInAsHolder(app, backend);
  await app.setOffline(true);
  await sendOnePage(app);
  await app.expectText('receipt.queuedTitles.queued');
  await waitForTimeout(app);
  await app.expectText('signIn.waitingMessage');
  await capture('sign-in-unsent');
});

test('shows Welcome, and Help without signing in', async ({ app, capture }) => {
  await app.open();
  await app.expectText('welcome.tagline');
  await capture('welcome');
  await app.tap('welcome.help');
  await app.tap('help.questions.hearing.question');
  await app.tap('help.privacy.shares.question');
  await app.expectText('help.questions.hearing.answer');
  await capture('help-content');
});
