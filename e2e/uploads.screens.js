import {
  captureLoadingAndError,
  holdRequests,
  restoreRequests,
} from './support/requests';
import { buildSnapCase, expect, getDate, test } from './support/test';
import {
  expectSentOnce,
  openSubmittedFiles,
  sendOnePage,
  signInAsHolder,
  startUpload,
  takePhotos,
  UPLOADS_URL,
} from './support/uploads';

const expectPageImage = (app, number) =>
  expect(
    app.getControl('img', app.t('pageViewer.image', { number })),
  ).toBeVisible();

test('shows the steps of an upload and its receipt', async ({
  app,
  page,
  backend,
  capture,
}) => {
  const requests = [{ id: 'request', docType: 'id', dueDate: getDate(3) }];
  const account = await backend.createHolderAccount([
    buildSnapCase({ requests }),
    { program: 'CHIP', status: 'active', certEndDate: getDate(200) },
  ]);
  await app.signIn(account);
  await app.openTile('upload');
  await app.tap('common.continue');
  await app.expectText('fields.missingChoice');
  await capture('upload-choose-errors');
  await app.choose('programs.long.SNAP');
  await app.choose('docTypes.pay_stub');
  await app.tap('common.continue');
  await app.expectText('upload.noPages');
  await capture('upload-photos-empty');

  await app.configureDevice('permission.camera', 'denied');
  await app.tap('upload.takePhoto');
  await app.expectText('errors.camera_denied');
  await capture('upload-camera-denied');
  await app.configureDevice('permission.camera', 'granted');
  await takePhotos(app, 3);
  await capture('upload-photos');
  await app.tap('upload.removePage', { number: 3 });
  await app.expectText('upload.removeMessage');
  await capture('upload-remove-page');
  await app.tap('common.cancel');
  await app.tap('upload.openPage', { number: 2 });
  await expectPageImage(app, 2);
  await capture('upload-page');
  await app.tap('pageViewer.zoomIn');
  await expect(app.getButton('pageViewer.zoomOut')).toBeVisible();
  await capture('upload-page-zoomed');
  await app.goBack();
  await app.goBack();
  await app.openTile('upload');
  await app.expectText('drafts.title');
  await capture('upload-choose');
  await app.tap('drafts.delete', { title: '' });
  await app.expectText('upload.deleteDraftMessage');
  await capture('upload-delete-draft');
  await app.tap('common.cancel');

  await app.tap('docTypes.pay_stub');
  await app.tap('upload.send', { count: 3 });
  const { confirmationNo } = await expectSentOnce(app, backend, account);
  await capture('receipt-sent');
  await backend.callStandin('PATCH', `/dev/submissions/${confirmationNo}`, {
    status: 'received',
  });
  await app.expectText('receipt.sentTitles.received');
  await capture('receipt-received');

  await app.tap('receipt.viewPages', { count: 3 });
  await expectPageImage(app, 1);
  await capture('upload-pages');
  const failRequests = await holdRequests(page, '/uploads/*/pages/2');
  await app.tap('pageViewer.next');
  await captureLoadingAndError({ app, capture }, 'upload-pages', failRequests);
});

test("shows a limited user's files and an agency refusal", async ({
  app,
  page,
  backend,
  capture,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  const heldRoutes = [];
  await page.route(UPLOADS_URL, route => heldRoutes.push(route));
  await openSubmittedFiles(app);
  await expect.poll(() => heldRoutes.length).toBeGreaterThan(0);
  await capture('uploads-loading');
  await page.route(UPLOADS_URL, route => route.abort());
  await Promise.all(heldRoutes.map(route => route.abort()));
  await app.expectText('states.unreachableTitle');
  await capture('uploads-error');
  await restoreRequests(app);
  await app.expectText('uploads.emptyTitle');
  await capture('uploads-empty');

  await app.tap('upload.title');
  await app.fill('fields.caseNumber', '1043829170');
  await app.choose('docTypes.id');
  await app.tap('common.continue');
  await app.expectText('fieldErrors.not_edg_number');
  await capture('upload-choose-limited');
  await app.goBack();
  await app.tap('discard.confirm');
  await sendOnePage(app, '000 000 002');
  await app.expectText('receipt.refusals.case_not_found');
  await capture('receipt-refused');
  await app.tap('receipt.correctAndResend');
  await app.expectText('receipt.resendMessage');
  await capture('receipt-resend');
});

test('shows the files of a case, and those of other senders', async ({
  app,
  backend,
  capture,
}) => {
  const webUploads = [
    {
      id: 'lease',
      docType: 'residency',
      pageCount: 2,
      createdAt: `${getDate(-55)}T15:00:00Z`,
    },
  ];
  const account = await backend.createHolderAccount([
    buildSnapCase({ webUploads }),
  ]);
  await app.signIn(account);
  await sendOnePage(app);
  await app.expectText('receipt.keepAsProof');
  await app.tap('common.done');
  await openSubmittedFiles(app);
  await app.expectText('submissions.status.received');
  await capture('uploads');
  await app.tap('docTypes.residency');
  await app.expectText('receipt.fromWebsite');
  await capture('receipt-website');
  await app.goBack();
  await app.goBack();
  await app.goBack();

  await app.setOffline(true);
  await sendOnePage(app);
  await app.tap('common.done');
  await openSubmittedFiles(app);
  await app.expectText('submissions.status.queued');
  await capture('uploads-offline');
});

test('shows the page limit', async ({ app, backend, capture }) => {
  await signInAsHolder(app, backend);
  await startUpload(app);
  await takePhotos(app, 10);
  await app.tap('upload.takePhoto');
  await app.expectText('errors.page_limit');
  await capture('upload-page-limit');
});
