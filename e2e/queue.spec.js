import { expect, test } from './support/test';
import {
  expectPageCount,
  expectSentOnce,
  listUploads,
  openSubmittedFiles,
  routeUploadPosts,
  sendOnePage,
  signInAsHolder,
  startUpload,
  takePhotos,
  UPLOADS_URL,
} from './support/uploads';

const STALL_TIMEOUT_MS = 60_000;

let account;

/** Lets the server store each upload, and never delivers its response. Resolves when one is stored. */
const loseResponses = async (page, endRequest) => {
  let reportStored;
  const stored = new Promise(resolve => {
    reportStored = resolve;
  });
  await routeUploadPosts(page, async route => {
    expect((await route.fetch()).status()).toBe(201);
    reportStored();
    await endRequest?.(route);
  });
  return { stored };
};

const dropConnection = route => route.abort('connectionreset');

test.beforeEach(async ({ app, backend, page }) => {
  await page.clock.install();
  account = await signInAsHolder(app, backend);
});

test('acceptance check 5: an offline upload is queued, then sent on reconnect', async ({
  app,
  backend,
}) => {
  await app.setOffline(true);
  await startUpload(app);
  await takePhotos(app, 3);
  await app.tap('upload.send', { count: 3 });
  await app.expectText('receipt.queuedTitles.queued');

  await app.setOffline(false);

  expect(await expectSentOnce(app, backend, account)).toMatchObject({
    pageCount: 3,
    status: 'sent',
  });
});

test('a lost response is retried without a duplicate', async ({
  app,
  page,
  backend,
}) => {
  await loseResponses(page, dropConnection);
  await sendOnePage(app);
  await app.expectText('receipt.queuedTitles.retrying');

  await page.unrouteAll({ behavior: 'wait' });
  await page.clock.fastForward(STALL_TIMEOUT_MS);

  await expectSentOnce(app, backend, account);
});

test('a restart in the middle of an upload leaves one record', async ({
  app,
  page,
  backend,
}) => {
  const { stored } = await loseResponses(page);
  await sendOnePage(app);
  await stored;

  // A newer route takes the next requests, while the first request stays open.
  await routeUploadPosts(page, route => route.continue());
  const repeatedResponse = page.waitForResponse(
    response => UPLOADS_URL.test(response.url()) && response.status() === 201,
  );
  await page.reload();
  await repeatedResponse;

  await openSubmittedFiles(app);
  await app.tap('docTypes.pay_stub');
  await expectSentOnce(app, backend, account);
});

test('a connection that carries no data times out, then sends once', async ({
  app,
  page,
  backend,
}) => {
  await routeUploadPosts(page, () => {});
  await Promise.all([
    page.waitForRequest(UPLOADS_URL, { timeout: 0 }),
    sendOnePage(app),
  ]);
  await page.clock.fastForward(STALL_TIMEOUT_MS);
  await app.expectText('receipt.queuedTitles.retrying');

  await page.unroute(UPLOADS_URL);
  await page.clock.fastForward(STALL_TIMEOUT_MS);

  await expectSentOnce(app, backend, account);
});

test('an edit after a lost response asks before it makes a second record', async ({
  app,
  page,
  backend,
}) => {
  await loseResponses(page, dropConnection);
  await sendOnePage(app);
  await app.tap('common.edit');
  await app.tap('upload.takePhoto');
  await expectPageCount(app, 2);
  await page.unrouteAll({ behavior: 'wait' });

  await app.tap('upload.send', { count: 2 });

  await app.expectText('receipt.queuedTitles.conflict');
  expect(await listUploads(backend, account)).toHaveLength(1);
  await app.tap('receipt.sendAsNew');
  await app.expectText('receipt.keepAsProof');
  expect(await listUploads(backend, account)).toHaveLength(2);
});

test('a deleted item is never sent', async ({ app, backend }) => {
  await app.setOffline(true);
  await sendOnePage(app);
  await app.tap('receipt.discard');
  await app.tap('receipt.discardConfirm');
  await app.expectHome();

  await app.setOffline(false);
  await sendOnePage(app);

  await expectSentOnce(app, backend, account);
});
