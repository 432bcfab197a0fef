import { expect } from '@playwright/test';
import { MINUTE_MS } from '../../src/Utils/durations';

export const NEW_PASSWORD = 'Another#Horse8';

export const fillRegistration = async (app, account) => {
  await app.fill('fields.username', account.username);
  await app.fill('fields.password', account.password);
  await app.fill('fields.email', account.email);
  await app.fill('fields.mobilePhone', account.phone);
};

/** Taps the button of buttonKey, and types the code that it sends to recipient. */
export const enterSentCode = async ({ app, backend }, recipient, buttonKey) => {
  const code = await backend.receiveCode(recipient, () => app.tap(buttonKey));
  await app.fill('code.label', code);
  return code;
};

export const openSignIn = async app => {
  await app.open();
  await app.tap('welcome.signIn');
};

export const openSettings = async (app, account) => {
  await app.signIn(account);
  await app.openTile('settings');
};

export const signOut = async app => {
  await app.tap('signOut.action');
  await app.tap('signOut.confirm');
  await app.expectText('welcome.tagline');
};

export const getSwitch = (app, key) => app.getControl('switch', app.t(key));

/** Submits a wrong password attemptCount times, and waits for each result. */
export const failSignIn = async (app, username, attemptCount) => {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await app.submitSignIn({ username, password: `Wrong#Horse${attempt}` });
    await expect(app.getButton('signIn.submit')).toHaveAttribute(
      'aria-busy',
      'false',
    );
  }
};

/** Waits for the offline verifier, which is hashed after Home appears. */
export const waitForVerifier = page =>
  expect
    .poll(() => page.evaluate(() => localStorage.getItem('keystore')))
    .toContain('verifier.');

/** Lets the session time out, ending on Sign in. The test must have installed page.clock. */
export const waitForTimeout = async (app, idleMs = 16 * MINUTE_MS) => {
  await app.page.clock.fastForward(idleMs);
  await app.expectText('signIn.endReasons.timeout');
};

/** Declines Home's offer of device unlock, and then its prompt to verify the email. */
export const dismissPrompts = async app => {
  for (const titleKey of ['prompts.unlockTitle', 'prompts.emailTitle']) {
    await app.expectText(titleKey);
    await app.tap('prompts.notNow');
  }
};
