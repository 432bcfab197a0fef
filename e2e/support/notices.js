import { buildSnapCase, expect } from './test';

export const openAlerts = async app => {
  await app.tap('home.alerts');
  await expect(app.getHeading('alerts.title')).toBeVisible();
};

export const openPaperless = async app => {
  await app.openTile('letters');
  await app.tap('paperless.off.title');
};

/** Finds a letter or an alert by its title. */
export const getCard = (app, title) => app.getControl('button', title);

export const getUnreadCard = (app, title) =>
  getCard(app, `${title}, ${app.t('readState.unread')}`);

export const getChannelSwitch = (app, type, channel) =>
  app.getControl(
    'switch',
    `${app.t(`alertPreferences.types.${type}.title`)}: ${app.t(`channels.${channel}`)}`,
  );

export const getFirstPageLabel = app =>
  app.getText(app.t('letter.page', { pageNumber: 1, pageCount: '' }));

export const listItems = async (backend, account, path) =>
  (await backend.callApi('GET', path, undefined, account.token)).items;

/** Has the agency send letter, and returns it once the account's server lists it. */
export const sendLetter = async (
  backend,
  account,
  letter,
  caseNumber = account.caseNumber,
) => {
  const sentLetter = await backend.callStandin(
    'POST',
    `/dev/cases/${caseNumber}/letters`,
    letter,
  );
  await expect
    .poll(() => listItems(backend, account, '/alerts'))
    .toContainEqual(expect.objectContaining({ letterId: sentLetter.id }));
  return sentLetter;
};

/** Creates an account whose only case is one that it represents. */
export const createRepresentativeAccount = async backend => {
  const [account, household] = await Promise.all([
    backend.createLimitedAccount(),
    backend.createHousehold({ cases: [buildSnapCase()] }),
  ]);
  const [caseNumber] = household.caseNumbers;
  await backend.upgradeAccount(
    account.token,
    household.representative,
    caseNumber,
  );
  return { ...account, caseNumber };
};
