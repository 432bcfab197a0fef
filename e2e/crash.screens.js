import { expect, test } from './support/test';
import { routeUploadPosts, sendOnePage } from './support/uploads';

test('a render error leads back to Home with the queue intact', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const account = await backend.createHolderAccount();
  const cases = await backend.callApi(
    'GET',
    '/cases',
    undefined,
    account.token,
  );
  // Only Case detail reads the members, so this response breaks that screen alone.
  const items = cases.items.map(linkedCase => ({
    ...linkedCase,
    members: [{}],
  }));
  await page.route('**/api/cases', route =>
    route.fulfill({ json: { ...cases, items } }),
  );
  await routeUploadPosts(page, route => route.abort());
  await app.signIn(account);
  await sendOnePage(app);
  await expect(app.getHeading('receipt.title')).toBeVisible();
  await app.goBack();

  await app.tap('programs.long.SNAP');
  await app.expectText('crash.title');
  await capture('crash');
  await app.tap('crash.action');

  await expect(app.getButton('docTypes.pay_stub')).toBeVisible();
});
