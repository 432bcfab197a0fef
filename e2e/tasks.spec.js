import { DAY_MS } from '../src/Utils/durations';
import { buildSnapCase, expect, getDate, test } from './support/test';

const getPayStubTask = app => app.getButton('tasks.document.pay_stub');

const createAccountWithRequest = backend =>
  backend.createHolderAccount([
    buildSnapCase({
      requests: [{ id: 'request', docType: 'pay_stub', dueDate: getDate(5) }],
    }),
  ]);

const sendRequestedPage = async app => {
  await getPayStubTask(app).click();
  await app.tap('upload.takePhoto');
  await app.tap('upload.send', { count: 1 });
  await app.tap('common.done');
};

/** Has the agency set the status of the case's only submission, once it has arrived. */
const setAgencyStatus = async (backend, caseNumber, status) => {
  const listSubmissions = async () =>
    (await backend.callStandin('GET', `/dev/cases/${caseNumber}/submissions`))
      .items;
  await expect.poll(listSubmissions).toHaveLength(1);
  const [{ confirmationNo }] = await listSubmissions();
  await backend.callStandin('PATCH', `/dev/submissions/${confirmationNo}`, {
    status,
  });
};

test('a requested pay stub that is sent offline becomes waiting, sent and received', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  await app.signIn(account);
  await backend.callStandin(
    'POST',
    `/dev/cases/${account.caseNumber}/requests`,
    { docType: 'pay_stub', dueDate: getDate(5) },
  );
  await expect(getPayStubTask(app)).toContainText('in 5 days');
  await expect(app.getButton('home.unreadAlerts', { count: 1 })).toBeVisible();

  await app.setOffline(true);
  await sendRequestedPage(app);
  await expect(getPayStubTask(app)).toContainText('Waiting to send');

  await app.setOffline(false);
  await expect(getPayStubTask(app)).toContainText('Sent');

  await setAgencyStatus(backend, account.caseNumber, 'received');
  await expect(getPayStubTask(app)).toContainText('Received');
});

test('a request reopens when the agency rejects its upload', async ({
  app,
  backend,
}) => {
  const account = await createAccountWithRequest(backend);
  await app.signIn(account);
  await sendRequestedPage(app);
  await expect(getPayStubTask(app)).toContainText('Sent');

  await setAgencyStatus(backend, account.caseNumber, 'rejected');

  await expect(getPayStubTask(app)).toContainText('in 5 days');
});

test('days left stay right offline two days later', async ({
  app,
  backend,
  page,
}) => {
  await page.clock.install();
  await app.signIn(await createAccountWithRequest(backend));
  await expect(getPayStubTask(app)).toContainText('in 5 days');
  await app.tap('prompts.unlockAction');
  await app.expectText('deviceUnlock.enabled');
  await page.clock.runFor(2000);
  await app.setOffline(true);

  await page.clock.fastForward(2 * DAY_MS);
  await app.tap('deviceUnlock.action');

  await expect(getPayStubTask(app)).toContainText('in 3 days');
});

test("Home's requests run in parallel after sign-in", async ({
  app,
  backend,
  page,
}) => {
  const pendingPaths = [];
  await page.route(/\/api\/(cases|tasks|alerts|letters)(\?|$)/, route =>
    pendingPaths.push(new URL(route.request().url()).pathname),
  );

  await app.signIn(await backend.createHolderAccount());

  await expect
    .poll(() => [...new Set(pendingPaths)].sort())
    .toEqual(['/api/alerts', '/api/cases', '/api/letters', '/api/tasks']);
});

test('an unchanged refresh of the cases gets a 304', async ({
  app,
  backend,
  page,
}) => {
  await app.signIn(await backend.createHolderAccount());
  await expect(app.getText('$612')).toBeVisible();
  const notModified = page.waitForResponse(
    response =>
      response.url().endsWith('/api/cases') && response.status() === 304,
  );

  await app.setOffline(true);
  await app.setOffline(false);

  await notModified;
  await expect(app.getText('$612')).toBeVisible();
});
