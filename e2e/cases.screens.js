import { HOUSEHOLDS } from '../dev/fixtures/households';
import {
  openCase,
  submitAnswers,
  submitClaim,
  submitLink,
} from './support/cases';
import { copyCases, createRepresentedHousehold } from './support/households';
import { buildSnapCase, expect, test } from './support/test';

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

test('shows the path from a limited account to full access', async ({
  app,
  backend,
  capture,
}) => {
  const [account, household] = await Promise.all([
    backend.createLimitedAccount(),
    backend.createHousehold({ cases: [buildSnapCase()] }),
  ]);
  await app.signIn(account);
  await expect(app.getButton('cases.link')).toBeVisible();
  await capture('home-limited');
  await app.openTile('cases');
  await app.expectText('cases.emptyTitle');
  await capture('cases-empty');
  await app.getButton('cases.link').first().click();
  await app.fill('fields.caseNumber', '1043829170');
  await app.tap('linkCase.submit');
  await app.expectText('fieldErrors.not_edg_number');
  await capture('link-errors');
  await submitLink(app, household);
  await app.expectText('caseDetail.upgradeTitle');
  await expect(app.getText(app.t('linkCase.linked'))).toBeHidden();
  await capture('case-limited');
  await app.tap('upgradeCard.action');
  await app.tap('upgrade.noSsn');
  await capture('upgrade-details');
  await submitClaim(app, household.caseNumbers[0], household.holder);
  await app.tap('upgrade.submit');
  await app.expectText('fieldErrors.choice_required');
  await capture('upgrade-questions');
  await submitAnswers(app, household.holder.answers);
  await app.expectText('caseDetail.household');
});

test('shows a mismatch and then the upgrade lock', async ({
  app,
  backend,
  capture,
}) => {
  const submitWrongClaim = async () => {
    await submitClaim(app, String(Date.now()).slice(-9), {
      dateOfBirth: '1980-01-01',
      ssnLast4: '0000',
    });
    await expect(app.page.locator('[aria-busy=true]')).toHaveCount(0);
  };
  await app.signIn(await backend.createLimitedAccount());
  await app.tap('upgradeCard.action');
  await submitWrongClaim();
  await app.expectText('errors.identity_mismatch');
  await capture('upgrade-mismatch');
  await submitWrongClaim();
  await submitWrongClaim();
  await app.expectText('upgrade.lockedTitle');
  await capture('upgrade-locked');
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
  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await capture('home-offline');
});

test('shows Welcome, and Help without signing in', async ({ app, capture }) => {
  await app.open();
  await app.expectText('welcome.tagline');
  await capture('welcome');
  await app.tap('welcome.help');
  await app.tap('help.questions.hearing.question');
  await app.tap('help.privacy.shares.question');
  await app.expectText('help.questions.hearing.answer');
  await capture('help-content');
});
