import { DAY_MS } from '../src/Utils/durations';
import {
  openCase,
  submitAnswers,
  submitClaim,
  submitLink,
} from './support/cases';
import { buildSnapCase, expect, test } from './support/test';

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
  await app.expectText('linkCase.role');
  await capture('link');
  await app.fill('fields.caseNumber', '1043829170');
  await app.tap('linkCase.submit');
  await app.expectText('fieldErrors.not_edg_number');
  await capture('link-errors');
  await submitLink(app, household);
  await app.expectText('caseDetail.upgradeTitle');
  await expect(app.getText(app.t('linkCase.linked'))).toBeHidden();
  await capture('case-limited');
  await app.goBack();
  await app.expectText('cases.upgradeToSee');
  await capture('cases-limited');
  await openCase(app, household.caseNumbers[0]);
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

test('shows the limit on link attempts', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const retryAt = new Date(Date.now() + DAY_MS).toISOString();
  await page.route('**/api/cases/link', route =>
    route.fulfill({
      status: 429,
      json: { code: 'too_many_link_attempts', retryAt },
    }),
  );
  await app.signIn(await backend.createLimitedAccount());
  await app.tap('cases.link');
  await submitLink(
    app,
    await backend.createHousehold({ cases: [buildSnapCase()] }),
  );
  await app.expectText('helpOptions.callHint');
  await capture('link-locked');
});
