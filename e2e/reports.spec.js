import { getMorning } from '../dev/fixtures/relativeDates';
import { toTypedDate } from './support/AppDriver';
import {
  chooseCategory,
  fillHomeAddress,
  fillHouseholdMember,
  fillJob,
  openReportForm,
  refuseNextReport,
  reviewAndSubmit,
} from './support/reports';
import { buildSnapCase, expect, getDate, test } from './support/test';

const listReports = async (backend, { token }) =>
  (await backend.callApi('GET', '/reports', undefined, token)).items;

const expectSent = app => app.expectText('receipt.keepAsProof');

test('acceptance check 7: 200 hours per week blocks a job change', async ({
  app,
  backend,
}) => {
  await openReportForm(app, await backend.createHolderAccount(), 'job');
  await fillJob(app, '200');

  await app.tap('report.review');

  await app.expectText('fieldErrors.invalid_hours');
  await expect(app.getField('report.job.hours')).toBeFocused();
  await expect(app.getButton('report.submit')).toBeHidden();
});

test('acceptance check 8: an address change is listed as submitted', async ({
  app,
  backend,
}) => {
  await openReportForm(app, await backend.createHolderAccount(), 'address');
  await fillHomeAddress(app);

  await reviewAndSubmit(app);

  await expectSent(app);
  await app.tap('common.done');
  await app.openTile('report');
  await app.tap('reports.title');
  await expect(app.getButton('reportCategories.address')).toContainText(
    app.t('submissions.status.submitted'),
  );
});

test('sends an offline report once on reconnect', async ({ app, backend }) => {
  const account = await backend.createHolderAccount();
  await openReportForm(app, account, 'job');
  await app.setOffline(true);
  await fillJob(app);
  await reviewAndSubmit(app);
  await app.expectText('receipt.queuedTitles.queued');

  await app.setOffline(false);

  await expectSent(app);
  expect(await listReports(backend, account)).toMatchObject([
    { payload: { employer: 'Río Verde Market', payAmountCents: 114050 } },
  ]);
});

test('keeps a draft across a restart', async ({ app, backend, page }) => {
  await openReportForm(app, await backend.createHolderAccount(), 'job');
  await app.fill('report.job.employer', 'Peña Roofing');
  await app.goBack();
  await app.expectText('drafts.title');

  await page.reload();

  await app.openTile('report');
  await app.tap('reportCategories.job');
  await expect(app.getField('report.job.employer')).toHaveValue('Peña Roofing');
});

test('starts blank after a report was submitted', async ({ app, backend }) => {
  await openReportForm(app, await backend.createHolderAccount(), 'phone');
  await app.fill('report.phone.number', '512.555.0142');
  await reviewAndSubmit(app);
  await expectSent(app);
  await app.tap('common.done');

  await app.openTile('report');
  await chooseCategory(app, 'phone');

  await expect(app.getField('report.phone.number')).toHaveValue('');
});

test('keeps names and a date of birth as typed', async ({ app, backend }) => {
  const account = await backend.createHolderAccount();
  await openReportForm(app, account, 'household');
  await fillHouseholdMember(app);

  await reviewAndSubmit(app);

  await expectSent(app);
  await expect(app.getText('October 14, 1947')).toBeVisible();
  expect(await listReports(backend, account)).toMatchObject([
    {
      payload: {
        firstName: 'O',
        lastName: 'D’León Peña',
        dateOfBirth: '1947-10-14',
      },
    },
  ]);
});

test('fills a date from the calendar', async ({ app, backend, page }) => {
  await openReportForm(app, await backend.createHolderAccount(), 'job');
  await app.fill('report.job.dates.start', toTypedDate(getDate(-6)));

  await app.tap('report.openCalendar');
  await page.getByRole('button', { name: 'Next day' }).click();
  await app.tap('common.done');

  await expect(app.getField('report.job.dates.start')).toHaveValue(
    toTypedDate(getDate(-5)),
  );
});

test('corrects a refused report from the field error', async ({
  app,
  backend,
  page,
}) => {
  const account = await backend.createHolderAccount();
  await openReportForm(app, account, 'address');
  await fillHomeAddress(app);
  await refuseNextReport(page, { 'home.zip': 'invalid_zip' });
  await reviewAndSubmit(app);
  await app.tap('receipt.fix');
  await app.expectText('fieldErrors.invalid_zip');

  await app.fill('report.address.zip', '78702');
  await reviewAndSubmit(app);

  await expectSent(app);
  expect(await listReports(backend, account)).toMatchObject([
    { payload: { home: { street: '1200 Pecan Street', zip: '78702' } } },
  ]);
});

test('moves a report to another case during review', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount([
    buildSnapCase(),
    buildSnapCase({ program: 'TANF' }),
  ]);
  await app.signIn(account);
  await app.openTile('report');
  await app.choose('programs.long.SNAP');
  await chooseCategory(app, 'phone');
  await app.fill('report.phone.number', '+1 (512) 555-0142');
  await app.tap('report.review');

  await app.tap('reportCategories.phone');
  await app.choose('programs.long.TANF');
  await app.tap('report.submit');

  await expectSent(app);
  expect(await listReports(backend, account)).toMatchObject([
    { caseNumber: account.household.caseNumbers[1] },
  ]);
});

test('opens the phone form directly from an interview', async ({
  app,
  backend,
}) => {
  const interview = {
    id: crypto.randomUUID(),
    startsAt: getMorning(6),
    phone: '+15125550142',
  };
  await app.signIn(
    await backend.createHolderAccount([buildSnapCase({ interview })]),
  );
  await app.tap('tasks.interview');

  await app.tap('interview.wrongNumber');

  await expect(app.getField('report.phone.number')).toBeVisible();
});

test('points to a missing choice, which cannot take the focus', async ({
  app,
  backend,
}) => {
  await openReportForm(app, await backend.createHolderAccount(), 'job');
  await app.fill('report.job.employer', 'Peña Roofing');
  await app.fill('report.job.dates.start', toTypedDate(getDate(0)));
  await app.fill('report.job.hours', '20');
  await app.fill('report.job.pay', '400');

  await app.tap('report.review');

  await app.expectText('fields.missingChoice');
});
