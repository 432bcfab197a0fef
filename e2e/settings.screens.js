import { enterSentCode, openSettings } from './support/accountSteps';
import { buildAccount, expect, test } from './support/test';
import { sendOnePage, signInAsHolder } from './support/uploads';

test('shows Settings and its screens', async ({ app, backend, capture }) => {
  await openSettings(app, await backend.createLimitedAccount());
  await expect(app.getHeading('settings.title')).toBeVisible();
  await capture('settings');
  const closeButton = app.page.getByLabel(app.t('common.close'), {
    exact: true,
  });
  for (const [rowKey, name] of [
    ['settings.language', 'settings-language'],
    ['signOut.action', 'settings-sign-out'],
  ]) {
    await app.tap(rowKey);
    await expect(closeButton).toBeVisible();
    await capture(name);
    await closeButton.click();
  }
  for (const [rowKey, name] of [
    ['email.title', 'settings-email'],
    ['changePassword.title', 'settings-change-password'],
    ['deleteAccount.title', 'settings-delete-account'],
  ]) {
    await app.tap(rowKey);
    await expect(app.getHeading(rowKey)).toBeVisible();
    await capture(name);
    await app.goBack();
  }
  await app.tap('phones.title');
  await app.expectText('phones.agencyNote');
  await capture('settings-phones');
  await app.tap('phones.types.mobile');
  await app.expectText('phones.delete');
  await capture('settings-edit-phone');
});

test('shows adding and deleting phones, and verifying the email', async ({
  app,
  backend,
  capture,
}) => {
  const account = await backend.createHolderAccount();
  await openSettings(app, account);
  await app.tap('email.title');
  await enterSentCode({ app, backend }, account.email, 'code.send');
  await capture('settings-email-code');
  await app.tap('email.confirm');
  await app.expectText('settings.access.full');
  await capture('settings-full-access');
  await app.tap('email.title');
  await app.expectText('email.verifiedMessage');
  await capture('settings-email-verified');
  await app.goBack();

  await app.tap('phones.title');
  await app.tap('phones.types.mobile');
  await app.fill('fields.password', account.password);
  await app.tap('phones.delete');
  await app.expectText('settings.confirmDelete');
  await capture('settings-delete-phone');
  await app.tap('settings.confirmDelete');
  await app.expectText('phones.emptyMessage');
  await capture('settings-phones-empty');
  await app.tap('phones.add');
  const { phone } = buildAccount();
  await app.fill('phones.number', phone);
  await app.fill('fields.password', account.password);
  await capture('settings-add-phone');
  await app.goBack();
  await app.expectText('discard.message');
  await capture('settings-discard');
  await app.tap('discard.cancel');
  await enterSentCode({ app, backend }, phone, 'createAccount.sendCode');
  await capture('settings-phone-code');
});

test('shows the warnings about an unsent item', async ({
  app,
  backend,
  capture,
}) => {
  const account = await signInAsHolder(app, backend);
  await app.setOffline(true);
  await sendOnePage(app);
  await app.tap('common.done');
  await app.openTile('settings');
  await app.tap('signOut.action');
  await app.expectText('signOut.unsentMessage');
  await capture('settings-sign-out-unsent');
  await app.tap('common.cancel');
  await app.tap('deleteAccount.title');
  await app.fill('fields.password', account.password);
  await capture('settings-delete-account-unsent');
  await app.tap('deleteAccount.submit');
  await app.expectText('deleteAccount.confirmMessage');
  await capture('settings-delete-account-confirm');
});
