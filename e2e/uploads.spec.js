import {
  addExifRotationAndGps,
  drawImage,
  inspectImage,
} from './support/images';
import { buildSnapCase, expect, getDate, test } from './support/test';
import {
  countPageFiles,
  expectAtAgency,
  expectPageCount,
  expectSentOnce,
  listUploads,
  pickPhotos,
  sendOnePage,
  signInAsHolder,
  startUpload,
  takePhotos,
} from './support/uploads';

const downloadPage = async ({ token }, uploadId, pageNumber) => {
  const response = await fetch(
    `${process.env.API_URL}/uploads/${uploadId}/pages/${pageNumber}`,
    { headers: { Authorization: `Bearer ${token}` } },
  );
  return Buffer.from(await response.arrayBuffer());
};

const createPng = async (page, width) => ({
  name: `${width}.png`,
  mimeType: 'image/png',
  buffer: await drawImage(page, { width, height: 100, mimeType: 'image/png' }),
});

test('acceptance check 6: refuses an 11th page', async ({
  app,
  page,
  backend,
}) => {
  await signInAsHolder(app, backend);
  await startUpload(app);
  await pickPhotos(app, Array(10).fill(await createPng(page, 100)));
  await expectPageCount(app, 10);

  await app.tap('upload.takePhoto');

  await app.expectText('errors.page_limit');
  await expectPageCount(app, 10);
});

const IMAGE_CASES = [
  {
    title: 'a photo with EXIF orientation 6 and GPS tags',
    name: 'photo.jpg',
    source: { width: 4032, height: 3024, mimeType: 'image/jpeg' },
    transform: addExifRotationAndGps,
    expected: { width: 1500, height: 2000, isTopRightDark: true },
  },
  {
    title: 'a PNG screenshot',
    name: 'screenshot.png',
    source: { width: 750, height: 1334, mimeType: 'image/png' },
    expected: { width: 750, height: 1334, isTopRightDark: false },
  },
  // Chromium has no HEIC decoder, so WebP stands in for a HEIC file named .jpg.
  {
    title: 'another format named .jpg',
    name: 'misnamed.jpg',
    source: { width: 3000, height: 4000, mimeType: 'image/webp' },
    expected: { width: 1500, height: 2000, isTopRightDark: false },
  },
];

for (const { title, name, source, transform, expected } of IMAGE_CASES) {
  test(`sends ${title} as an upright JPEG without metadata`, async ({
    app,
    page,
    backend,
  }) => {
    const account = await signInAsHolder(app, backend);
    const image = await drawImage(page, source);
    await startUpload(app);
    await pickPhotos(app, [
      { name, mimeType: 'image/jpeg', buffer: transform?.(image) ?? image },
    ]);
    await app.tap('upload.send', { count: 1 });

    const upload = await expectSentOnce(app, backend, account);
    const jpeg = await downloadPage(account, upload.id, 1);
    expect(jpeg.toString('hex', 0, 3)).toBe('ffd8ff');
    expect(jpeg.includes('Exif')).toBe(false);
    expect(await inspectImage(page, jpeg)).toEqual(expected);
  });
}

test('keeps the readable photos of a selection, and reports the other', async ({
  app,
  page,
  backend,
}) => {
  await signInAsHolder(app, backend);
  await startUpload(app);
  await pickPhotos(app, [
    { name: 'text.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') },
    await createPng(page, 100),
  ]);

  await app.expectText('errors.image_unreadable');
  await expectPageCount(app, 1);
});

test('sends the pages as they were moved, retaken and removed', async ({
  app,
  page,
  backend,
}) => {
  const account = await signInAsHolder(app, backend);
  await startUpload(app);
  await pickPhotos(
    app,
    await Promise.all([10, 20, 30, 40].map(width => createPng(page, width))),
  );
  await expectPageCount(app, 4);
  await app.tap('upload.removePage', { number: 2 });
  await app.tap('upload.removeConfirm');
  await expectPageCount(app, 3);
  await app.tap('upload.openPage', { number: 3 });
  await app.tap('upload.moveEarlier');
  await app.tap('pageViewer.previous');
  await app.tap('upload.retake');
  await app.goBack();
  await app.tap('upload.send', { count: 3 });

  const upload = await expectSentOnce(app, backend, account);
  const images = await Promise.all(
    [1, 2, 3].map(async number =>
      inspectImage(page, await downloadPage(account, upload.id, number)),
    ),
  );
  expect(images.map(({ width }) => width)).toEqual([1500, 40, 30]);
  await expect.poll(() => countPageFiles(page)).toBe(0);
});

test('a denied camera links to the settings', async ({
  app,
  page,
  backend,
}) => {
  await signInAsHolder(app, backend);
  await app.configureDevice('permission.camera', 'denied');
  await startUpload(app);
  await app.tap('upload.takePhoto');

  await app.tap('upload.openSettings');

  expect(
    await page.evaluate(() => localStorage.getItem('fake.settingsOpened')),
  ).toBe('true');
});

test('a draft survives the end of the process while the camera is open', async ({
  app,
  page,
  backend,
}) => {
  const account = await signInAsHolder(app, backend);
  await startUpload(app);
  await takePhotos(app, 2);
  await page.evaluate(() => {
    window.device.camera.takePhoto = () => new Promise(() => {});
  });
  await app.tap('upload.takePhoto');

  await page.reload();
  await app.openTile('upload');
  await app.tap('docTypes.pay_stub');
  await app.tap('upload.send', { count: 2 });

  expect(await expectSentOnce(app, backend, account)).toMatchObject({
    pageCount: 2,
  });
});

test('a request opens on Photos, and leaves another draft alone', async ({
  app,
  backend,
}) => {
  const request = { id: 'request-id', docType: 'id', dueDate: getDate(3) };
  const account = await signInAsHolder(app, backend, [
    buildSnapCase({ requests: [request] }),
  ]);
  await startUpload(app);
  await takePhotos(app, 2);
  await app.goBack();

  await app.getText(app.t('tasks.document.id')).first().click();
  await takePhotos(app, 1);
  await app.tap('upload.send', { count: 1 });

  expect(await expectSentOnce(app, backend, account)).toMatchObject({
    docType: 'id',
    requestId: request.id,
  });
  await app.tap('common.done');
  await app.openTile('upload');
  await app.tap('docTypes.pay_stub');
  await expectPageCount(app, 2);
});

test('a double tap on Send makes one record', async ({ app, backend }) => {
  const account = await signInAsHolder(app, backend);
  await startUpload(app);
  await takePhotos(app, 1);
  const sendButton = app.getButton('upload.send', { count: 1 });
  await expect(sendButton).toBeEnabled();

  await sendButton.evaluate(button => [button.click(), button.click()]);

  await expectSentOnce(app, backend, account);
});

test('shares the receipt as a PDF', async ({ app, page, backend }) => {
  const account = await signInAsHolder(app, backend);
  await sendOnePage(app);
  const { confirmationNo } = await expectSentOnce(app, backend, account);

  await app.tap('receipt.share');

  await expect
    .poll(() => page.evaluate(() => window.device.share.sharedFileNames))
    .toEqual([`Receipt-${confirmationNo}.pdf`]);
});

test('a limited user corrects a case number that the agency refused', async ({
  app,
  backend,
}) => {
  const account = await backend.createLimitedAccount();
  const { caseNumbers } = await backend.createHousehold({
    cases: [buildSnapCase()],
  });
  await app.signIn(account);
  await sendOnePage(app, '000-000-001');
  await app.tap('receipt.correctAndResend');

  await app.fill(
    'fields.caseNumber',
    caseNumbers[0].replace(/(\d{3})/g, '$1 '),
  );
  await app.tap('receipt.resend');

  await app.expectText('receipt.sentTitles.sent');
  const uploads = await listUploads(backend, account);
  expect(uploads).toHaveLength(1);
  await expectAtAgency(backend, caseNumbers[0], [uploads[0].confirmationNo]);
});
