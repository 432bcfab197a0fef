import { waitForTimeout } from './support/accountSteps';
import { AMOUNT_TEXT, signInHolder } from './support/sessions';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.clock.install());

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
