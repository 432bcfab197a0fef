import {
  chooseCategory,
  fillHomeAddress,
  fillHouseholdMember,
  fillJob,
  openReportForm,
  refuseNextReport,
  reviewAndSubmit,
} from './support/reports';
import {
  captureLoadingAndError,
  holdRequests,
  restoreRequests,
} from './support/requests';
import { buildSnapCase, expect, test } from './support/test';

test('shows the steps of a job change', async ({ app, backend, capture }) => {
  await app.signIn(
    await backend.createHolderAccount([
      buildSnapCase(),
      buildSnapCase({ program: 'TANF' }),
    ]),
  );
  await app.openTile('report');
  await app.tap('common.continue');
  await app.expectText('fields.missingChoice');
  await capture('report-choose-incomplete');
  await app.choose('programs.long.SNAP');
  await chooseCategory(app, 'job');
  await app.tap('report.review');
  await app.expectText('fieldErrors.required');
  await capture('report-job-required');
  await fillJob(app, '200');
  await app.expectText('fieldErrors.invalid_hours');
  await capture('report-job-invalid');
  await app.tap('report.openCalendar');
  await app.expectText('common.done');
  await capture('report-calendar');
  await app.tap('common.done');
  await app.fill('report.job.hours', '32');
  await app.tap('report.review');
  await app.expectText('report.checkAnswers');
  await capture('report-review');
  await app.tap('reportCategories.job');
  await app.expectText('programs.long.TANF');
  await capture('report-change-case');
  await app.choose('programs.long.SNAP');
  await app.goBack();
  await app.expectText('report.autosave');
  await app.goBack();
  await app.expectText('drafts.title');
  await capture('report-choose-draft');
  await app.tap('drafts.delete', { title: '' });
  await app.expectText('drafts.deleteTitle');
  await capture('report-delete-draft');
  await app.tap('drafts.deleteConfirm');
  await expect(app.getButton('reportCategories.job')).toBeHidden();
});

test('shows the other forms', async ({ app, backend, capture }) => {
  await openReportForm(app, await backend.createHolderAccount(), 'phone');
  await app.expectText('report.phone.notice');
  await capture('report-phone');
  await app.goBack();
  await chooseCategory(app, 'address');
  await fillHomeAddress(app);
  await app.page.getByRole('switch').click();
  await app.expectText('report.address.mailingHint');
  await capture('report-address');
  await app.goBack();
  await chooseCategory(app, 'household');
  await fillHouseholdMember(app);
  await capture('report-household');
  await app.tap('report.household.relationship');
  await app.expectText('relationships.unrelated');
  await capture('report-relationship');
  await app.choose('relationships.unrelated');
  await app.goBack();
  await chooseCategory(app, 'housing');
  await app.fill('report.housing.amounts.rent', '1.140,50');
  await app.page.getByRole('checkbox').first().click();
  await app.tap('report.review');
  await app.expectText('fieldErrors.invalid_amount');
  await capture('report-housing-invalid');
  await app.fill('report.housing.amounts.rent', '1,140.50');
  await app.setOffline(true);
  await app.tap('report.review');
  await app.expectText('report.offline');
  await capture('report-review-offline');
});

test('shows the list of reports', async ({ app, backend, capture, page }) => {
  const account = await backend.createHolderAccount();
  await app.signIn(account);
  await app.openTile('report');
  const failRequests = await holdRequests(page, '/reports');
  await app.tap('reports.title');
  await captureLoadingAndError({ app, capture }, 'reports', failRequests);
  await restoreRequests(app);
  await app.expectText('reports.emptyTitle');
  await capture('reports-empty');
  await app.tap('report.title');
  await chooseCategory(app, 'job');
  await fillJob(app);
  await reviewAndSubmit(app);
  await app.expectText('receipt.keepAsProof');
  await capture('report-receipt');
  await app.tap('common.done');
  await app.openTile('report');
  await chooseCategory(app, 'address');
  await fillHomeAddress(app);
  await refuseNextReport(page, { 'home.zip': 'invalid_zip' });
  await reviewAndSubmit(app);
  await app.tap('receipt.fix');
  await app.expectText('fieldErrors.invalid_zip');
  await capture('report-edit-refused');
  await app.goBack();
  await app.openTile('report');
  await app.tap('reports.title');
  await expect(app.getButton('reportCategories.job')).toBeVisible();
  await capture('reports-content');
  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await capture('reports-offline');
});

test('shows a limited account the upgrade card', async ({
  app,
  backend,
  capture,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await app.openTile('report');
  await app.expectText('report.upgradeTitle');
  await capture('report-limited');
});

test('shows an account without a verified case', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  await backend.unlinkCase(account.token, account.caseNumber);
  await app.signIn(account);
  await app.openTile('report');
  await app.expectText('report.noCaseTitle');
  await capture('report-no-case');
  const household = await backend.createHousehold({ cases: [buildSnapCase()] });
  await backend.linkCase(
    account.token,
    household,
    household.caseNumbers[0],
    'representative',
  );
  await app.page.reload();
  await app.openTile('report');
  await app.expectText('report.unverifiedTitle');
  await capture('report-unverified');
});
