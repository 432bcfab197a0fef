import { waitForTimeout } from './support/accountSteps';
import { test } from './support/test';
import { routeUploadPosts, sendOnePage } from './support/uploads';

test.beforeEach(async ({ app, backend, page }) => {
  await page.clock.install();
  await app.signIn(await backend.createHolderAccount());
  await routeUploadPosts(page, route => route.abort());
  await sendOnePage(app);
  await app.expectText('receipt.queuedTitles.retrying');
});

test('Sign in says that items are waiting after a timeout, and after a restart', async ({
  app,
  page,
}) => {
  await waitForTimeout(app);
  await app.expectText('signIn.waitingTitle');

  await page.reload();

  await app.expectText('signIn.waitingTitle');
});

test('sign-out warns of unsent items', async ({ app, page }) => {
  await page.reload();
  await app.openTile('settings');

  await app.tap('signOut.action');

  await app.expectText('queueBanner.title', { count: 1 });
});
