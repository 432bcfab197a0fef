import { MINUTE_MS } from '../src/Utils/durations';
import { openSettings, waitForTimeout } from './support/accountSteps';
import { signInHolder, waitForResponse } from './support/sessions';
import { expect, test } from './support/test';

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
