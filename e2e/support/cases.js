import { toTypedDate } from './AppDriver';

const formatCaseNumber = caseNumber =>
  caseNumber.replace(/(\d{3})(?=\d)/g, '$1 ');

/** Opens a case from the Case list. */
export const openCase = (app, caseNumber) =>
  app.page.getByRole('button', { name: formatCaseNumber(caseNumber) }).click();

/** Submits the Link a case screen, which must be open. */
export const submitLink = async (app, household, role = 'self') => {
  await app.choose(`linkCase.${role}`);
  await app.fill(
    'fields.caseNumber',
    formatCaseNumber(household.caseNumbers[0]),
  );
  await app.fill(
    'linkCase.dateOfBirth',
    toTypedDate(household.holder.dateOfBirth),
  );
  await app.tap('linkCase.submit');
};

/** Submits the first step of Upgrade, which must be open. */
export const submitClaim = async (
  app,
  caseNumber,
  { dateOfBirth, ssnLast4 },
) => {
  await app.fill('fields.caseNumber', caseNumber);
  await app.fill('upgrade.dateOfBirth', toTypedDate(dateOfBirth));
  await app.fill('upgrade.ssnLast4', ssnLast4);
  await Promise.all([
    app.page.waitForResponse('**/upgrade/questions'),
    app.tap('common.continue'),
  ]);
};

/** Submits the identity questions. The stand-in's choice ids are the first words of their texts. */
export const submitAnswers = async (app, answers) => {
  for (const choiceId of Object.values(answers)) {
    await app.page.getByRole('radio', { name: choiceId }).click();
  }
  await app.tap('upgrade.submit');
};
