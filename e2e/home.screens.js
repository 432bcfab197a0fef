import { test } from './support/test';

test('shows Welcome, Sign in and Home', async ({ app, backend, capture }) => {
  const account = await backend.createHolderAccount();
  await app.open();
  await app.expectText('welcome.tagline');
  await capture('welcome');
  await app.tap('welcome.signIn');
  await app.tap('signIn.submit');
  await app.expectText('fieldErrors.required');
  await capture('sign-in');
  await app.submitSignIn(account);
  await app.expectHome();
  await capture('home');
});
