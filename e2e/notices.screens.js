import { DAY_MS } from '../src/Utils/durations';
import {
  createRepresentativeAccount,
  getCard,
  getChannelSwitch,
  getFirstPageLabel,
  listItems,
  openAlerts,
  openPaperless,
  sendLetter,
} from './support/notices';
import {
  captureLoadingAndError,
  editResponses,
  holdRequests,
  restoreRequests,
} from './support/requests';
import { buildSnapCase, expect, getDate, test } from './support/test';

const REQUEST_TITLE = 'Request for information';
const RENEWAL_TITLE = 'It is time to renew your benefits';
const DECISION_TITLE = 'Notice of case action';

const createAccountWithLetters = async backend => {
  const account = await backend.createHolderAccount([
    buildSnapCase({ certEndDate: getDate(45) }),
  ]);
  await sendLetter(backend, account, {
    title: DECISION_TITLE,
    formNumber: 'TF0001',
  });
  await sendLetter(backend, account, {
    title: RENEWAL_TITLE,
    formNumber: 'H1830-R',
  });
  const request = await backend.callStandin(
    'POST',
    `/dev/cases/${account.caseNumber}/requests`,
    { docType: 'pay_stub', dueDate: getDate(10) },
  );
  await sendLetter(backend, account, {
    title: REQUEST_TITLE,
    formNumber: 'H1020',
    requestId: request.id,
  });
  return account;
};

test('shows Letters and the Letter viewer', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const account = await createAccountWithLetters(backend);
  const [request, renewal, decision] = await listItems(
    backend,
    account,
    '/letters',
  );
  await app.signIn(account);
  await app.openTile('letters');
  await getCard(app, request.title).click();
  await expect(getFirstPageLabel(app)).toBeVisible();
  await capture('letter-request');
  await app.tap('letter.fullScreen');
  await app.tap('letter.zoomIn');
  await capture('letter-zoomed');
  await app.goBack();
  await expect(app.getHeading('letters.title')).toBeVisible();
  await capture('letters');

  const failRequests = await holdRequests(page, '/letters/*/pdf');
  await getCard(app, renewal.title).click();
  await captureLoadingAndError({ app, capture }, 'letter', failRequests);
  await page.route('**/api/letters/*/pdf', route =>
    route.fulfill({ contentType: 'application/pdf', body: 'truncated' }),
  );
  await app.tap('common.retry');
  await app.expectText('errors.unreadable_pdf');
  await capture('letter-unreadable');
  await app.goBack();

  await page.unrouteAll();
  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await capture('letters-offline');
  await getCard(app, decision.title).click();
  await app.expectText('errors.letter_needs_connection');
  await capture('letter-offline');
  await app.goBack();

  await editResponses(page, '/letters', list => ({ ...list, stale: true }));
  await app.setOffline(false);
  await app.expectText('states.agencyDownTitle');
  await capture('letters-agency-down');
});

test('shows Alerts', async ({ app, backend, capture, page }) => {
  const account = await createAccountWithLetters(backend);
  await editResponses(page, '/alerts', list => ({
    ...list,
    unreadCount: 2,
    items: list.items.map((alert, index) =>
      index < 2
        ? alert
        : {
            ...alert,
            read: true,
            createdAt: new Date(Date.now() - index * DAY_MS).toISOString(),
          },
    ),
  }));
  await app.signIn(account);
  await openAlerts(app);
  await app.expectText('alerts.sections.today');
  await capture('alerts');
  await page.unrouteAll({ behavior: 'wait' });
  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await app.choose('alerts.filter.unread');
  await capture('alerts-unread-offline');
  await app.tap('alerts.markAllRead');
  await app.setOffline(false);
  await app.expectText('alerts.allReadTitle');
  await capture('alerts-all-read');
});

test('shows Paperless and Alert settings', async ({
  app,
  backend,
  capture,
}) => {
  await app.signIn(await backend.createHolderAccount());
  await openPaperless(app);
  await app.expectText('paperless.channelsTitle');
  await capture('paperless-off');
  await app.tap('paperless.turnOn');
  await app.expectText('paperless.on.message');
  await capture('paperless-on');
  await app.goBack();
  await app.expectText('letters.emptyTitle');
  await capture('letters-empty');
  await app.goBack();

  await openAlerts(app);
  await app.expectText('alerts.emptyTitle');
  await capture('alerts-empty');
  await app.tap('alertPreferences.title');
  await app.expectText('channels.noContact.email');
  await capture('alert-preferences');
  await app.setOffline(true);
  await app.expectText('states.offlineTitle');
  await capture('alert-preferences-offline');
  await app.setOffline(false);
  await getChannelSwitch(app, 'new_letter', 'sms').click();
  await app.expectText('alertPreferences.endPaperless.message');
  await capture('alert-preferences-end-paperless');
  await app.tap('alertPreferences.endPaperless.confirm');
  await app.expectText('paperless.mailRestored');
  await app.goBack();
  await app.goBack();
  await openPaperless(app);
  await app.expectText('paperless.blockers.preference.title');
  await expect(app.getText(app.t('paperless.mailRestored'))).toBeHidden();
  await capture('paperless-needs-alerts');
});

test('shows the loading and error states of the lists', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const failLetters = await holdRequests(page, '/letters');
  const failAlerts = await holdRequests(page, '/alerts');
  const failPreferences = await holdRequests(page, '/alert-preferences');
  await app.signIn(await createRepresentativeAccount(backend));
  await openAlerts(app);
  await captureLoadingAndError({ app, capture }, 'alerts', failAlerts);
  await app.tap('alertPreferences.title');
  await captureLoadingAndError(
    { app, capture },
    'alert-preferences',
    failPreferences,
  );
  await app.goBack();
  await app.goBack();
  await app.openTile('letters');
  await captureLoadingAndError({ app, capture }, 'letters', failLetters);

  await app.tap('paperless.off.title');
  await app.expectText('states.errorTitle');
  await capture('paperless-error');
  await restoreRequests(app);
  await app.expectText('paperless.blockers.ownCase.title');
  await capture('paperless-needs-case');
});

test('shows a limited user the upgrade card for letters', async ({
  app,
  backend,
  capture,
}) => {
  await app.signIn(await backend.createLimitedAccount());
  await app.openTile('letters');
  await app.expectText('letters.upgradeTitle');
  await capture('letters-limited');
  await app.goBack();
  await app.openTile('settings');
  await app.tap('settings.paperless');
  await app.expectText('paperless.upgradeTitle');
  await capture('paperless-limited');
});

test('shows Paperless without a contact, and the toast of a new alert', async ({
  app,
  backend,
  capture,
  page,
}) => {
  const account = await backend.createHolderAccount();
  await editResponses(page, '/me', user => ({ ...user, phones: [] }));
  await app.signIn(account);
  await openPaperless(app);
  await page.evaluate(() =>
    window.device.pushService.emitAlerts([{ id: 'scripted' }]),
  );
  await app.expectText('alerts.arrived', { count: 1 });
  await capture('toast', { showsToast: true });
  await app.expectText('paperless.blockers.contact.title');
  await capture('paperless-needs-contact');
});
