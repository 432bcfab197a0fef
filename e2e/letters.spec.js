import {
  createRepresentativeAccount,
  getCard,
  getChannelSwitch,
  getFirstPageLabel,
  getUnreadCard,
  listItems,
  openAlerts,
  openPaperless,
  sendLetter,
} from './support/notices';
import { expect, getDate, test } from './support/test';

const TITLE = 'Notice of case action';

const countTemporaryFiles = page =>
  page.evaluate(() => window.device.files.temporaryFiles.size);

const openNewLetter = async (app, backend) => {
  const account = await backend.createHolderAccount();
  await sendLetter(backend, account, { title: TITLE });
  await app.signIn(account);
  await app.openTile('letters');
  await getUnreadCard(app, TITLE).click();
};

test('acceptance check 12: with paperless on, a letter raises an alert that opens its PDF and marks it read', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createHolderAccount();
  await app.signIn(account);
  await openPaperless(app);
  await app.tap('paperless.turnOn');
  await expect(app.getHeading('paperless.on.title')).toBeVisible();
  await expect
    .poll(() =>
      backend.callStandin('GET', `/dev/cases/${account.caseNumber}/paperless`),
    )
    .toEqual({ enabled: true });
  await app.goBack();
  await app.goBack();

  await sendLetter(backend, account, { title: TITLE });
  await app.tap('home.unreadAlerts', { count: 1 });
  await getUnreadCard(app, 'You have a new letter').click();

  const pdf = page.getByRole('document', { name: TITLE });
  await expect(pdf.locator('canvas').first()).toBeVisible();
  await expect
    .poll(() => listItems(backend, account, '/letters'))
    .toMatchObject([{ title: TITLE, read: true }]);
  await expect
    .poll(() => listItems(backend, account, '/alerts'))
    .toMatchObject([{ type: 'new_letter', read: true }]);
});

test('shares an open letter and deletes its file on close', async ({
  app,
  backend,
  page,
}) => {
  await openNewLetter(app, backend);
  await app.tap('letter.share');
  expect(
    await page.evaluate(() => window.device.share.sharedFileNames),
  ).toEqual(['Letter.pdf']);
  expect(await countTemporaryFiles(page)).toBe(1);

  await app.goBack();

  await expect.poll(() => countTemporaryFiles(page)).toBe(0);
});

test('leaves a letter unread while offline, and loads it on reconnect', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  await sendLetter(backend, account, { title: TITLE });
  await app.signIn(account);
  await app.openTile('letters');
  await expect(getUnreadCard(app, TITLE)).toBeVisible();
  await app.setOffline(true);
  await getCard(app, TITLE).click();
  await app.expectText('errors.letter_needs_connection');
  await app.goBack();
  await getUnreadCard(app, TITLE).click();
  await app.expectText('errors.letter_needs_connection');

  await app.setOffline(false);

  await expect(getFirstPageLabel(app)).toBeVisible();
});

test('lists letters offline without an earlier visit', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createHolderAccount();
  await sendLetter(backend, account, { title: TITLE });
  const lettersResponse = page.waitForResponse('**/api/letters');
  await app.signIn(account);
  await (await lettersResponse).finished();
  await app.setOffline(true);

  await app.openTile('letters');

  await expect(getUnreadCard(app, TITLE)).toBeVisible();
});

test('explains an information request and links its task', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  const request = await backend.callStandin(
    'POST',
    `/dev/cases/${account.caseNumber}/requests`,
    { docType: 'pay_stub', dueDate: getDate(10) },
  );
  await sendLetter(backend, account, {
    title: 'Request for information',
    formNumber: 'H1020',
    requestId: request.id,
  });
  await app.signIn(account);
  await app.openTile('letters');
  await getCard(app, 'Request for information').click();

  await app.expectText('letter.explanations.information_request');
  await expect(app.getButton('tasks.document.pay_stub')).toContainText(
    'in 10 days',
  );
});

test('asks before a preference ends paperless, and then says that paper mail is back', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  await backend.callApi('PATCH', '/me', { paperless: true }, account.token);
  await app.signIn(account);
  await openAlerts(app);
  await app.tap('alertPreferences.title');

  await getChannelSwitch(app, 'new_letter', 'sms').click();
  await app.tap('alertPreferences.endPaperless.confirm');

  await app.expectText('paperless.mailRestored');
  expect(
    await backend.callApi('GET', '/me', undefined, account.token),
  ).toMatchObject({ paperless: false });
});

test('removes the letters and alerts of a revoked representative from the phone', async ({
  app,
  backend,
  page,
}) => {
  const account = await createRepresentativeAccount(backend);
  await sendLetter(backend, account, { title: TITLE });
  await app.signIn(account);
  await app.openTile('letters');
  await expect(getCard(app, TITLE)).toBeVisible();
  await app.goBack();
  // Neither list can be refetched, so only the app's own removal can empty them.
  await page.route(/\/api\/(letters|alerts)/, route => route.abort());
  const revokedCases = page.waitForResponse(
    async response =>
      response.url().endsWith('/api/cases') &&
      response.status() === 200 &&
      (await response.json()).items.every(item => !item.verified),
  );

  await backend.callStandin('PATCH', `/dev/cases/${account.caseNumber}`, {
    representativeAuthorized: false,
  });
  await revokedCases;

  await app.openTile('letters');
  await app.expectText('letters.emptyTitle');
  await app.goBack();
  await openAlerts(app);
  await app.expectText('alerts.emptyTitle');
});
