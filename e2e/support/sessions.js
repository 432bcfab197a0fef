import { NEW_PASSWORD, waitForVerifier } from './accountSteps';
import { expect } from './test';

export const AMOUNT_TEXT = '$612';

/** Signs in a new holder, and waits until the phone has stored what offline sign-in needs. */
export const signInHolder = async ({ app, backend, page }) => {
  const account = await backend.createHolderAccount();
  await app.signIn(account);
  await expect(app.getText(AMOUNT_TEXT)).toBeVisible();
  await waitForVerifier(page);
  // The cache is written at most once a second.
  await page.clock.runFor(2000);
  return account;
};

export const enableDeviceUnlock = async app => {
  await app.tap('prompts.unlockAction');
  await app.expectText('deviceUnlock.enabled');
};

export const changePasswordElsewhere = (backend, { password, token }) =>
  backend.callApi(
    'POST',
    '/auth/password',
    { currentPassword: password, newPassword: NEW_PASSWORD },
    token,
  );

export const waitForResponse = (page, path, status) =>
  page.waitForResponse(
    response =>
      response.url().includes(`/api${path}`) && response.status() === status,
  );
