import { HOUSEHOLDS } from '../dev/fixtures/households';
import { dismissPrompts } from './support/accountSteps';
import { openCase } from './support/cases';
import { copyCases, createRepresentedHousehold } from './support/households';
import {
  holdRequests,
  captureLoadingAndError,
  editResponses,
  restoreRequests,
} from './support/requests';
import { expect, test } from './support/test';

test('shows a household with several cases', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount(
    copyCases(HOUSEHOLDS.marisol),
  );
  const [snapNumber, chipNumber, tanfNumber] = account.household.caseNumbers;
  const representedHousehold = await createRepresentedHousehold(
    backend,
    account.household.holder,
  );
  await backend.linkCase(
    account.token,
    representedHousehold,
    representedHousehold.caseNumbers[0],
    'representative',
  );
  await app.signIn(account);
  await dismissPrompts(app);
  await app.expectText('tasks.document.pay_stub');
  await capture('home-content');
  await app.tap('tasks.interview');
  await expect(app.getText('555')).toBeVisible();
  await capture('interview-content');
  await app.goBack();
  await app.openTile('cases');
  await app.expectText('cases.represented');
  await capture('cases-content');
  await openCase(app, snapNumber);
  await app.expectText('caseDetail.documentCount', { count: 1 });
  await capture('case-active');
  await app.tap('history.title');
  await app.expectText('history.statusChange');
  await capture('history-content');
  await app.goBack();
  await app.tap('caseDetail.unlink');
  await app.expectText('caseDetail.unlinkMessage');
  await capture('case-unlink');
  await app.tap('common.cancel');
  await app.goBack();
  await openCase(app, tanfNumber);
  await app.expectText('statusHelp.pending.title');
  await capture('case-pending');
  await app.goBack();
  await openCase(app, chipNumber);
  await app.expectText('renewal.dueTitle', { count: 45 });
  await capture('case-renewal-due');
  await app.tap('renewal.howTo');
  await app.expectText('renewal.waysTitle');
  await capture('renew-content');
});

test('shows overdue, denied and closed cases', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount(
    copyCases(HOUSEHOLDS.denise),
  );
  await app.signIn(account);
  await app.expectText('tasks.overdueAdvice.renewal');
  await capture('home-overdue');
  await app.tap('tasks.renewal', { program: 'SNAP' });
  await app.expectText('renewal.overdueTitle');
  await capture('renew-overdue');
  await app.goBack();
  await app.openTile('cases');
  await app.expectText('cases.own');
  await capture('cases-ended');
  const states = [
    ['overdue', 'renewal.overdueTitle'],
    ['denied', 'statusHelp.denied.title'],
    ['closed', 'statusHelp.closed.title'],
  ];
  for (const [index, [state, key]] of states.entries()) {
    await openCase(app, account.household.caseNumbers[index]);
    await app.expectText(key);
    await capture(`case-${state}`);
    await app.goBack();
  }
});

test('shows cases while loading, unreachable, stale and offline', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  let startOutage;
  const outage = new Promise(resolve => (startOutage = resolve));
  await app.page.route('**/api/cases', route =>
    outage.then(() => route.abort()),
  );
  await app.signIn(account);
  await capture('home-loading');
  await app.openTile('cases');
  await capture('cases-loading');
  await app.goBack();
  startOutage();
  await app.expectText('states.unreachableTitle');
  await capture('home-unreachable');
  await app.openTile('cases');
  await expect(app.getButton('common.retry')).toBeVisible();
  await capture('cases-unreachable');

  const cases = await backend.callApi(
    'GET',
    '/cases',
    undefined,
    account.token,
  );
  await app.page.route('**/api/cases', route =>
    route.fulfill({ json: { ...cases, stale: true } }),
  );
  await app.setOffline(true);
  await app.setOffline(false);
  await app.expectText('states.agencyDownTitle');
  await capture('cases-agency-down');
  await app.goBack();
  await capture('home-agency-down');
  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await capture('home-offline');
  await app.openTile('cases');
  await capture('cases-offline');
  await openCase(app, account.caseNumber);
  await app.expectText('caseDetail.household');
  await capture('case-offline');
});

test('shows the states of Case history', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const account = await backend.createHolderAccount();
  const path = `/cases/${account.caseNumber}/history`;
  const failRequests = await holdRequests(page, path);
  await app.signIn(account);
  await app.tap('programs.long.SNAP');
  await app.tap('history.title');
  await captureLoadingAndError({ app, capture }, 'history', failRequests);
  await app.setOffline(true);
  await editResponses(page, path, history => ({ ...history, items: [] }));
  await app.setOffline(false);
  await app.expectText('history.emptyTitle');
  await capture('history-empty');
});

test('shows an interview and a case that were removed while open', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount(
    copyCases(HOUSEHOLDS.marisol),
  );
  const [, , tanfNumber] = account.household.caseNumbers;
  await app.signIn(account);
  await app.openTile('cases');
  await openCase(app, tanfNumber);
  await app.tap('tasks.interview');
  await backend.unlinkCase(account.token, tanfNumber);
  await restoreRequests(app);
  await app.expectText('interview.noneTitle');
  await capture('interview-none');
  await app.goBack();
  await app.expectText('caseDetail.missingTitle');
  await capture('case-missing');
});
