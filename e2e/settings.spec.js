import {
  enterSentCode,
  getSwitch,
  NEW_PASSWORD,
  openSettings,
  signOut,
} from './support/accountSteps';
import { buildAccount, expect, test } from './support/test';

const getUser = (backend, account) =>
  backend.callApi('GET', '/me', undefined, account.token);

const openPhone = (app, number) =>
  app.page
    .getByRole('button', { name: new RegExp(`${number.slice(-4)} `) })
    .click();

const deletePhone = async (app, account) => {
  await app.tap('phones.title');
  await openPhone(app, account.phone);
  await app.fill('fields.password', account.password);
  await app.tap('phones.delete');
  await app.tap('settings.confirmDelete');
};

test('a changed password signs in', async ({ app, backend }) => {
  const account = await backend.createLimitedAccount();
  await openSettings(app, account);
  await app.tap('changePassword.title');
  await app.fill('changePassword.currentPassword', account.password);
  await app.fill('changePassword.newPassword', NEW_PASSWORD);
  await app.tap('forgotPassword.submit');
  await app.expectText('changePassword.done');

  await signOut(app);
  await app.signIn({ ...account, password: NEW_PASSWORD });
});

test('a new mobile number is verified by a code and becomes the primary', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  const number = buildAccount().phone;
  await openSettings(app, account);
  await app.tap('phones.title');
  await app.tap('phones.add');
  await app.fill('phones.number', number);
  await getSwitch(app, 'phones.makePrimary').click();
  await app.fill('fields.password', account.password);
  await enterSentCode({ app, backend }, number, 'createAccount.sendCode');
  await app.tap('common.save');

  await app.expectText('phones.saved');
  expect((await getUser(backend, account)).phones).toContainEqual(
    expect.objectContaining({ number, isPrimary: true, verified: true }),
  );
});

test('turning texts off for a verified number needs no code', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  await openSettings(app, account);
  await app.tap('phones.title');
  await openPhone(app, account.phone);
  await getSwitch(app, 'createAccount.smsOptIn').click();
  await app.fill('fields.password', account.password);
  await app.tap('common.save');

  await app.expectText('phones.saved');
  expect((await getUser(backend, account)).phones).toMatchObject([
    { smsOptIn: false, isPrimary: true },
  ]);
});

test('the last verified contact cannot be deleted', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  await openSettings(app, account);

  await deletePhone(app, account);

  await app.expectText('errors.last_verified_contact');
});

test('deleting the last number that gets texts says that paper mail is restored', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  const { password, token } = account;
  const number = buildAccount().phone;
  const code = await backend.receiveCode(number, () =>
    backend.callApi('POST', '/me/phones/code', { number, password }, token),
  );
  await backend.callApi(
    'POST',
    '/me/phones',
    { number, type: 'mobile', password, code },
    token,
  );
  await backend.callApi('PATCH', '/me', { paperless: true }, token);
  await openSettings(app, account);

  await deletePhone(app, account);

  await app.expectText('phones.paperRestoredTitle');
});

test('a new email needs the password and a code', async ({ app, backend }) => {
  const account = await backend.createLimitedAccount();
  const { email } = buildAccount();
  await openSettings(app, account);
  await app.tap('email.title');
  await app.fill('fields.email', email);
  await app.fill('fields.password', account.password);
  await enterSentCode({ app, backend }, email, 'code.send');
  await app.tap('email.confirm');

  await expect(app.getHeading('settings.title')).toBeVisible();
  expect(await getUser(backend, account)).toMatchObject({
    email,
    emailVerified: true,
  });
});

test('a language chosen offline reaches the account on reconnect', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  await openSettings(app, account);
  await app.setOffline(true);
  await app.tap('settings.language');
  await app.choose('settings.languages.es');
  await expect(
    app.page.getByRole('heading', { name: 'Ajustes' }),
  ).toBeVisible();

  await app.setOffline(false);

  await expect
    .poll(async () => (await getUser(backend, account)).language)
    .toBe('es');
});

test("sign-in adopts the account's language", async ({ app, backend }) => {
  const account = await backend.createLimitedAccount();
  await backend.callApi('PATCH', '/me', { language: 'es' }, account.token);
  await app.open();
  await app.tap('welcome.signIn');

  await app.submitSignIn(account);

  await expect(app.getControl('button', 'Ajustes')).toBeVisible();
});

test('deleting the account leaves nothing of it on the phone or the server', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createHolderAccount();
  const { id } = await getUser(backend, account);
  await openSettings(app, account);
  await app.tap('deleteAccount.title');
  await app.fill('fields.password', account.password);
  await app.tap('deleteAccount.submit');
  await app.tap('settings.confirmDelete');

  await app.expectText('deleteAccount.done');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    id,
  );
  await expect(backend.callApi('POST', '/auth/login', account)).rejects.toThrow(
    'wrong_credentials',
  );
});
