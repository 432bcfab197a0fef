import { expect } from '@playwright/test';

const DELIVERY_TIMEOUT_MS = 60_000;
export const UPLOADS_URL = /\/api\/uploads(\?|$)/;

/** Handles POST /uploads with handler, and lets the list through. */
export const routeUploadPosts = (page, handler) =>
  page.route(UPLOADS_URL, route =>
    route.request().method() === 'POST' ? handler(route) : route.fallback(),
  );

/** Signs in as the holder of a new household, and waits for its cases to be cached. */
export const signInAsHolder = async (app, backend, cases) => {
  const account = await backend.createHolderAccount(cases);
  await app.signIn(account);
  await expect(app.getText('$612')).toBeVisible();
  return account;
};

/** Goes from Home to the Photos step. Pass typedCaseNumber for an account without cases. */
export const startUpload = async (app, typedCaseNumber) => {
  await app.openTile('upload');
  if (typedCaseNumber) {
    await app.fill('fields.caseNumber', typedCaseNumber);
  }
  await app.choose('docTypes.pay_stub');
  await app.tap('common.continue');
};

export const expectPageCount = (app, number) =>
  expect(
    app.getText(
      new RegExp(`^${app.t('upload.pageTotal', { number, total: 10 })}$`),
    ),
  ).toBeVisible();

/** Adds the first photoCount pages of a draft with the camera. */
export const takePhotos = async (app, photoCount) => {
  for (let number = 1; number <= photoCount; number += 1) {
    await app.tap('upload.takePhoto');
    await expectPageCount(app, number);
  }
};

/** @param {{name: string, mimeType: string, buffer: Buffer}[]} files */
export const pickPhotos = async (app, files) => {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent('filechooser'),
    app.tap('upload.library'),
  ]);
  await fileChooser.setFiles(files);
};

/** Goes from Home to the receipt of a one-page upload. */
export const sendOnePage = async (app, typedCaseNumber) => {
  await startUpload(app, typedCaseNumber);
  await takePhotos(app, 1);
  await app.tap('upload.send', { count: 1 });
};

export const listUploads = async (backend, { token }) =>
  (await backend.callApi('GET', '/uploads', undefined, token)).items;

export const listAgencySubmissions = async (backend, caseNumber) =>
  (await backend.callStandin('GET', `/dev/cases/${caseNumber}/submissions`))
    .items;

/** Waits for the agency to hold exactly the given confirmation numbers. */
export const expectAtAgency = (backend, caseNumber, confirmationNumbers) =>
  expect
    .poll(
      async () =>
        (await listAgencySubmissions(backend, caseNumber)).map(
          submission => submission.confirmationNo,
        ),
      { timeout: DELIVERY_TIMEOUT_MS },
    )
    .toEqual(confirmationNumbers);

/** Expects one record on the server and one at the agency, with the number on the open receipt. Returns the record. */
export const expectSentOnce = async (app, backend, account) => {
  await app.expectText('receipt.keepAsProof');
  const uploads = await listUploads(backend, account);
  expect(uploads).toHaveLength(1);
  await expect(app.getText(uploads[0].confirmationNo)).toBeVisible();
  await expectAtAgency(backend, account.caseNumber, [
    uploads[0].confirmationNo,
  ]);
  return uploads[0];
};

/** Opens the list of submitted files from Home. */
export const openSubmittedFiles = async app => {
  await app.openTile('upload');
  await app.tap('uploads.title');
};

/** Returns the number of page files on the preview's disk, for all accounts. */
export const countPageFiles = page =>
  page.evaluate(async () => {
    const pageLists = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return pageLists.flat().length;
  });
