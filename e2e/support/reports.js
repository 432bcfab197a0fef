import { toTypedDate } from './AppDriver';
import { getDate } from './test';

/** Opens a category's form from the first step of Report a change. */
export const chooseCategory = async (app, category) => {
  await app.choose(`report.categories.${category}`);
  await app.tap('common.continue');
};

/** Signs in and opens a category's form, for an account with one case. */
export const openReportForm = async (app, account, category) => {
  await app.signIn(account);
  await app.openTile('report');
  await chooseCategory(app, category);
};

const selectOption = async (app, fieldKey, optionKey) => {
  await app.tap(fieldKey);
  await app.choose(optionKey);
};

export const fillJob = async (app, hours = '32') => {
  await app.fill('report.job.employer', 'Río Verde Market');
  await app.fill('report.job.dates.start', toTypedDate(getDate(-6)));
  await app.fill('report.job.hours', hours);
  await app.fill('report.job.pay', '$1,140.5');
  await selectOption(
    app,
    'report.job.frequency',
    'report.job.frequencies.biweekly',
  );
};

export const fillHomeAddress = async app => {
  await app.fill('report.address.street', '1200 Pecan Street');
  await app.fill('report.address.city', 'Austin');
  await app.fill('report.address.zip', '78711-3247');
};

export const fillHouseholdMember = async app => {
  await app.fill('report.household.firstName', 'O');
  await app.fill('report.household.lastName', 'D’León Peña');
  await app.fill('fields.dateOfBirth', '10141947');
  await app.fill('report.household.dates.add', toTypedDate(getDate(-6)));
  await selectOption(
    app,
    'report.household.relationship',
    'relationships.parent',
  );
};

export const reviewAndSubmit = async app => {
  await app.tap('report.review');
  await app.tap('report.submit');
};

/** Makes the server's answer to the next report a refusal with fields. */
export const refuseNextReport = (page, fields) => {
  let hasRefused = false;
  return page.route('**/api/reports', route => {
    if (hasRefused || route.request().method() !== 'POST') {
      return route.fallback();
    }
    hasRefused = true;
    return route.fulfill({
      status: 422,
      json: { code: 'invalid_fields', fields },
    });
  });
};
