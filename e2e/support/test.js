import { randomInt } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { getDate } from '../../dev/fixtures/relativeDates';
import { createBackendClient } from '../../dev/stack/backendClient';
import { i18n } from '../../src/Locales/i18n';
import { AppDriver } from './AppDriver';
import { captureState } from './capture';

export { expect, getDate };

export const buildSnapCase = fields => ({
  program: 'SNAP',
  status: 'active',
  benefitAmountCents: 61200,
  certEndDate: getDate(140),
  nextDepositDate: getDate(8),
  ...fields,
});

/** Returns unique registration details. */
export const buildAccount = () => {
  const number = randomInt(2_000_000, 9_000_000);
  return {
    username: `user${number}`,
    password: 'Correct#Horse7',
    email: `user${number}@example.org`,
    phone: `+1512${number}`,
  };
};

export const test = baseTest.extend({
  language: ['en', { option: true }],
  fontScale: [1, { option: true }],

  /** The API and the stand-in's control API, with functions that create accounts of the test's own. */
  backend: async ({ language }, provide) => {
    const client = createBackendClient(process.env);
    const createLimitedAccount = async () => {
      const account = { ...buildAccount(), language };
      return { ...account, token: await client.registerAccount(account) };
    };
    /** Creates a household with cases, and its holder's full-access account with all of them linked. */
    const createHolderAccount = async (cases = [buildSnapCase()]) => {
      const [account, household] = await Promise.all([
        createLimitedAccount(),
        client.createHousehold({ cases }),
      ]);
      await client.upgradeAsHolder(account.token, household);
      return { ...account, household, caseNumber: household.caseNumbers[0] };
    };
    await provide({ ...client, createLimitedAccount, createHolderAccount });
  },

  app: async ({ page, language, fontScale }, provide) => {
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await page.addInitScript(
      scale => localStorage.setItem('fake.fontScale', scale),
      fontScale,
    );
    await provide(new AppDriver(page, i18n.getFixedT(language)));
    expect(pageErrors).toEqual([]);
  },

  capture: async ({ page }, provide, testInfo) => {
    await provide((name, options) =>
      captureState(page, testInfo, name, options),
    );
  },
});
