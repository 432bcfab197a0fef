import {
  openCase,
  submitAnswers,
  submitClaim,
  submitLink,
} from './support/cases';
import { buildSnapCase, expect, getDate, test } from './support/test';

const createLimitedAccountWithLink = async backend => {
  const [account, household] = await Promise.all([
    backend.createLimitedAccount(),
    backend.createHousehold({ cases: [buildSnapCase()] }),
  ]);
  const [caseNumber] = household.caseNumbers;
  await backend.linkCase(account.token, household, caseNumber);
  return { ...account, household, caseNumber };
};

const signInAndOpenCase = async (app, account) => {
  await app.signIn(account);
  await app.openTile('cases');
  await openCase(app, account.caseNumber);
};

test('acceptance check 2: a limited account sees the upgrade card and no amount', async ({
  app,
  backend,
}) => {
  await signInAndOpenCase(app, await createLimitedAccountWithLink(backend));

  await expect(app.getText('Upgrade to see this case')).toBeVisible();
  await expect(app.page.getByText('$612')).toHaveCount(0);
});

test('acceptance check 3: matching identity details give full access and show the amount', async ({
  app,
  backend,
}) => {
  const account = await createLimitedAccountWithLink(backend);
  await signInAndOpenCase(app, account);

  await app.tap('upgradeCard.action');
  await submitClaim(app, account.caseNumber, account.household.holder);
  await submitAnswers(app, account.household.holder.answers);

  await expect(app.getText('$612 a month').last()).toBeVisible();
  expect(
    (await backend.callApi('GET', '/me', undefined, account.token)).accessLevel,
  ).toBe('full');
});

test('acceptance check 4: a case that ends in 45 days shows the renewal banner and is due', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount([
    buildSnapCase({ certEndDate: getDate(45) }),
  ]);

  await signInAndOpenCase(app, account);

  await expect(app.getText('Time to renew: 45 days left')).toBeVisible();
  expect(
    (
      await backend.callApi(
        'GET',
        `/cases/${account.caseNumber}`,
        undefined,
        account.token,
      )
    ).renewalStatus,
  ).toBe('due');
});

test('acceptance check 11: a represented case appears beside the own cases', async ({
  app,
  backend,
}) => {
  const account = await backend.createHolderAccount();
  const representedHousehold = await backend.createHousehold({
    representative: account.household.holder,
    cases: [{ program: 'MEDICAID', status: 'active' }],
  });
  await app.signIn(account);
  await app.openTile('cases');

  await app.getButton('cases.link').first().click();
  await submitLink(app, representedHousehold, 'representative');
  await expect(app.getHeading('caseDetail.household')).toBeVisible();
  await app.goBack();

  await expect(
    app.page.getByRole('group', { name: 'Cases I represent' }),
  ).toContainText('Medicaid');
  await expect(app.page.getByRole('group', { name: 'My cases' })).toContainText(
    'SNAP',
  );
});

test('a wrong date of birth shows its error and keeps what was typed', async ({
  app,
  backend,
}) => {
  const [account, household] = await Promise.all([
    backend.createLimitedAccount(),
    backend.createHousehold({ cases: [buildSnapCase()] }),
  ]);
  await app.signIn(account);
  await app.tap('cases.link');

  await submitLink(app, {
    ...household,
    holder: { dateOfBirth: '1950-01-02' },
  });

  await app.expectText('fieldErrors.case_mismatch');
  await expect(app.getField('linkCase.dateOfBirth')).toHaveValue('01/02/1950');
});

test('a removed case leaves the list', async ({ app, backend }) => {
  await signInAndOpenCase(app, await backend.createHolderAccount());

  await app.tap('caseDetail.unlink');
  await app.tap('caseDetail.unlinkConfirm');

  await expect(app.getHeading('cases.emptyTitle')).toBeVisible();
});

test.describe('after a restart', () => {
  const signInUntilCached = async (app, backend) => {
    await app.signIn(await backend.createHolderAccount());
    const getStoredLength = () =>
      app.page.evaluate(() => JSON.stringify(localStorage).length);
    await expect(app.getText('$612')).toBeVisible();
    // The cache is written at most once a second; with the cases in it, it is far longer than the user alone.
    await expect.poll(getStoredLength).toBeGreaterThan(6000);
  };

  test('Home shows cached cases while the network does not answer', async ({
    app,
    backend,
  }) => {
    await signInUntilCached(app, backend);

    await app.page.route('**/api/**', () => {});
    await app.page.reload();

    await expect(app.getText('$612')).toBeVisible();
  });

  test('the cache holds no readable case data', async ({ app, backend }) => {
    await signInUntilCached(app, backend);

    expect(
      await app.page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toMatch(/SNAP|Marisol|caseNumber/);
  });
});
