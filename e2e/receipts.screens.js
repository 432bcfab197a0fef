import {
  openReportForm,
  fillHomeAddress,
  reviewAndSubmit,
} from './support/reports';
import {
  captureLoadingAndError,
  editResponses,
  holdRequests,
} from './support/requests';
import { expect, test } from './support/test';
import {
  listAgencySubmissions,
  openSubmittedFiles,
  routeUploadPosts,
  sendOnePage,
  signInAsHolder,
} from './support/uploads';

test('shows an upload that is waiting, sending or failed', async ({
  app,
  page,
  backend,
  capture,
}) => {
  await signInAsHolder(app, backend);
  await app.setOffline(true);
  await sendOnePage(app);
  await app.expectText('receipt.queuedTitles.queued');
  await capture('receipt-queued');
  await app.tap('common.done');
  await app.expectText('queueBanner.offlineTitle', { count: 1 });
  await expect(app.getText(app.t('states.savedData'))).toBeHidden();
  await capture('home-queue-waiting');
  await app.tap('docTypes.pay_stub');

  const heldRoutes = [];
  await routeUploadPosts(page, route => heldRoutes.push(route));
  await app.setOffline(false);
  await app.expectText('receipt.keepOpen');
  await capture('receipt-sending');
  const retryAt = new Date(Date.now() + 3_600_000).toISOString();
  await heldRoutes[0].fulfill({
    status: 429,
    json: { code: 'daily_limit_reached', retryAt },
  });
  await app.expectText('receipt.queuedTitles.retrying');
  await capture('receipt-retrying');

  const retryWithResponse = async (status, json) => {
    await routeUploadPosts(page, route => route.fulfill({ status, json }));
    await app.tap('common.retry');
  };
  await retryWithResponse(422, {
    code: 'invalid_fields',
    fields: { pages: 'corrupt_jpeg' },
  });
  await app.expectText('receipt.failures.pages');
  await capture('receipt-invalid');
  await app.tap('receipt.discard');
  await app.expectText('receipt.discardMessage');
  await capture('receipt-discard');
  await app.tap('common.cancel');
  await retryWithResponse(409, { code: 'idempotency_conflict' });
  await app.expectText('receipt.conflict');
  await capture('receipt-conflict');
  await app.goBack();
  await app.expectText('queueBanner.needsAction');
  await capture('home-queue-failed');
});

test("hides the pages and the number of a spouse's upload", async ({
  app,
  page,
  backend,
  capture,
}) => {
  const holder = await backend.createHolderAccount();
  const spouse = await backend.createLimitedAccount();
  await backend.upgradeAccount(
    spouse.token,
    holder.household.spouse,
    holder.caseNumber,
  );
  await app.signIn(holder);
  await sendOnePage(app);
  await app.expectText('receipt.keepAsProof');
  await page.evaluate(() => localStorage.clear());

  await app.signIn(spouse);
  await openSubmittedFiles(app);
  await app.tap('docTypes.pay_stub');

  await app.expectText('receipt.notSender');
  await expect(app.getButton('receipt.share')).toBeHidden();
  await capture('receipt-other-sender');
});

test('shows a receipt while the agency is down', async ({
  app,
  page,
  backend,
  capture,
}) => {
  await editResponses(page, '/cases', cases => ({ ...cases, stale: true }));
  await signInAsHolder(app, backend);
  await sendOnePage(app);
  await app.expectText('receipt.agencyDown');
  await capture('receipt-agency-down');
});

test('shows a receipt that is loading, unavailable or processed', async ({
  app,
  page,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  await openReportForm(app, account, 'address');
  await fillHomeAddress(app);
  await reviewAndSubmit(app);
  const listSubmissions = () =>
    listAgencySubmissions(backend, account.caseNumber);
  await expect.poll(listSubmissions).toHaveLength(1);
  const [{ confirmationNo }] = await listSubmissions();
  await backend.callStandin('PATCH', `/dev/submissions/${confirmationNo}`, {
    status: 'processed',
  });
  await app.expectText('receipt.sentTitles.processed');
  await capture('receipt-processed');

  const failRequests = await holdRequests(page, '/reports/*');
  await page.reload();
  await app.tap('programs.long.SNAP');
  await app.tap('history.title');
  await app.tap('reportCategories.address');
  await captureLoadingAndError({ app, capture }, 'receipt', failRequests);
});
