import { HOUSEHOLDS } from '../dev/fixtures/households';
import { dismissPrompts } from './support/accountSteps';
import { openCase } from './support/cases';
import { copyCases, createRepresentedHousehold } from './support/households';
import { blockRequests, restoreRequests } from './support/requests';
import { buildSnapCase, expect, getDate, test } from './support/test';
import { takePhotos } from './support/uploads';

test('Home shows each of several amounts', async ({
  app,
  backend,
  capture,
}) => {
  await app.signIn(
    await backend.createHolderAccount(copyCases(HOUSEHOLDS.rosa)),
  );
  await expect(app.getText('$808')).toBeVisible();
  await expect(app.getText('$388')).toBeVisible();
  await app.expectText('tasks.state.sent');
  await capture('home-several-amounts');
  await app.getButton('programs.long.TANF').click();
  await app.expectText('renewal.submittedTitle');
  await capture('case-renewal-submitted');
  await app.tap('tasks.submittedRenewal', { program: 'TANF' });
  await app.expectText('renewal.gatherTitle');
  await expect(app.getButton('renewal.openWebsite')).toBeHidden();
  await capture('renew-submitted');
});

test('Home shows health coverage without an amount', async ({
  app,
  backend,
  capture,
}) => {
  await app.signIn(
    await backend.createHolderAccount([
      {
        program: 'MEDICAID',
        status: 'active',
        benefitAmountCents: 0,
        certEndDate: getDate(200),
      },
    ]),
  );
  await app.expectText('home.covered');
  await app.expectText('tasks.noneTitle');
  await expect(app.getText('$')).toHaveCount(0);
  await capture('home-health-only');
});

test('Home shows a pending application', async ({ app, backend, capture }) => {
  await app.signIn(
    await backend.createHolderAccount([{ program: 'SNAP', status: 'pending' }]),
  );
  await app.expectText('home.headline.pending');
  await app.expectText('tasks.noneTitle');
  await capture('home-pending');
});

test('Home names the holder of a represented case, until the representative is revoked', async ({
  app,
  backend,
  capture,
}) => {
  const [account, household] = await Promise.all([
    backend.createLimitedAccount(),
    createRepresentedHousehold(backend),
  ]);
  const [caseNumber] = household.caseNumbers;
  await backend.upgradeAccount(
    account.token,
    household.representative,
    caseNumber,
  );
  await app.signIn(account);
  await expect(app.getText('Medicaid · Ernesto P.')).toBeVisible();
  await app.expectText('tasks.noneTitle');
  await capture('home-represented-only');
  await backend.callStandin('PATCH', `/dev/cases/${caseNumber}`, {
    representativeAuthorized: false,
  });
  await app.expectText('home.unverifiedTitle');
  await capture('home-unverified');
  await app.tap('home.unverifiedAction');
  await openCase(app, caseNumber);
  await expect(app.getText('H1003')).toBeVisible();
  await capture('case-unverified');
});

test('Home offers Link a case to a full account without cases', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  await backend.unlinkCase(account.token, account.caseNumber);
  await app.signIn(account);
  await app.expectText('cases.emptyTitle');
  await capture('home-no-cases');
});

test('Home shows tasks that are unavailable, overdue or waiting to be sent', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const requests = [
    { id: 'income', docType: 'pay_stub', dueDate: getDate(4) },
    { id: 'address', docType: 'residency', dueDate: getDate(-2) },
  ];
  await blockRequests(page, '/tasks');
  await app.signIn(
    await backend.createHolderAccount([buildSnapCase({ requests })]),
  );
  await dismissPrompts(app);
  await app.expectText('tasks.unavailable');
  await capture('home-tasks-unavailable');
  await restoreRequests(app);
  await app.tap('tasks.document.pay_stub');
  await app.setOffline(true);
  await takePhotos(app, 1);
  await app.tap('upload.send', { count: 1 });
  await app.tap('common.done');
  await app.expectText('tasks.overdueAdvice.document');
  await capture('home-tasks-waiting');
});
