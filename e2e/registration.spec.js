import { enterSentCode, fillRegistration } from './support/accountSteps';
import { buildAccount, expect, test } from './support/test';

const openCreateAccount = async (app, account) => {
  await app.open();
  await app.tap('welcome.createAccount');
  await fillRegistration(app, account);
};

test('acceptance check 1: a new account reaches Home with limited access', async ({
  app,
  backend,
}) => {
  const account = buildAccount();
  await openCreateAccount(app, account);
  await enterSentCode(
    { app, backend },
    account.phone,
    'createAccount.sendCode',
  );
  await app.tap('createAccount.submit');

  await app.expectHome();
  const { user } = await backend.callApi('POST', '/auth/login', account);
  expect(user.accessLevel).toBe('limited');
});

test('a taken user name returns to the first step and keeps the details and the code', async ({
  app,
  backend,
}) => {
  const { username } = await backend.createLimitedAccount();
  const account = { ...buildAccount(), username };
  await openCreateAccount(app, account);
  const code = await enterSentCode(
    { app, backend },
    account.phone,
    'createAccount.sendCode',
  );
  await app.tap('createAccount.submit');

  await app.expectText('fieldErrors.username_taken');
  await expect(app.getField('fields.username')).toBeFocused();
  await expect(app.getField('fields.email')).toHaveValue(account.email);
  await app.fill('fields.username', `${username}b`);
  await app.tap('createAccount.sendCode');
  await expect(app.getField('code.label')).toHaveValue(code);
  await app.tap('createAccount.submit');
  await app.expectHome();
});

test('the code field takes the code, with its leading zero, from a pasted message', async ({
  app,
}) => {
  await openCreateAccount(app, buildAccount());
  await app.tap('createAccount.sendCode');

  await app.fill('code.label', 'For 10 minutes, your code is 042917.');

  await expect(app.getField('code.label')).toHaveValue('042917');
});

test('the 4th code in an hour is refused with the time when more are allowed', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await openCreateAccount(app, buildAccount());
  await app.tap('createAccount.sendCode');

  for (let resendIndex = 0; resendIndex < 3; resendIndex += 1) {
    await expect(page.getByRole('timer')).toBeVisible();
    await page.clock.fastForward(31_000);
    await app.tap('code.resend');
  }

  await expect(
    app.getText(/You can ask for another .*at \d+:\d\d/),
  ).toBeVisible();
  await expect(app.getButton('code.resend')).toBeHidden();
});
