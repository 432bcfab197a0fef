import {
  enterSentCode,
  failSignIn,
  NEW_PASSWORD,
  openSignIn,
} from './support/accountSteps';
import { toTypedDate } from './support/AppDriver';
import { buildAccount, expect, test } from './support/test';

const submitReset = async ({ app, backend }, account) => {
  await enterSentCode({ app, backend }, account.phone, 'code.send');
  await app.fill('changePassword.newPassword', NEW_PASSWORD);
  await app.tap('forgotPassword.submit');
};

const signInAfterReset = async app => {
  await app.expectText('signIn.passwordReset');
  await app.fill('fields.password', NEW_PASSWORD);
  await app.tap('signIn.submit');
  await app.expectHome();
};

test('acceptance check 10: a known and an unknown email get the same confirmation', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createLimitedAccount();
  const readConfirmation = async email => {
    await openSignIn(app);
    await app.tap('signIn.forgotUsername');
    await app.choose('recovery.byEmail');
    await app.fill('fields.email', email);
    await app.tap('forgotUsername.submit');
    await app.expectText('forgotUsername.sentMessage');
    return page.locator('body').ariaSnapshot();
  };

  expect(await readConfirmation(buildAccount().email)).toBe(
    await readConfirmation(account.email),
  );
  await expect
    .poll(async () => (await backend.listMessages(account.email))[0]?.body)
    .toContain(account.username);
});

test('a lockout shows its unlock time, and a password reset ends it', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  await openSignIn(app);
  await failSignIn(app, account.username, 5);

  await expect(
    app.getText(/You can sign in again .*at \d+:\d\d/),
  ).toBeVisible();
  await expect(app.getButton('helpOptions.call')).toBeVisible();
  await app.tap('signIn.resetPassword');
  await submitReset({ app, backend }, account);
  await signInAfterReset(app);
});

test('resetting a full account asks for the date of birth after a correct code', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  await openSignIn(app);
  await app.tap('signIn.forgotPassword');
  await app.fill('fields.username', account.username);
  await submitReset({ app, backend }, account);

  await app.fill(
    'fields.dateOfBirth',
    toTypedDate(account.household.holder.dateOfBirth),
  );
  await app.tap('forgotPassword.submit');
  await signInAfterReset(app);
});
