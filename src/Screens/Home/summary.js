import {
  getNextDepositDate,
  getRenewal,
  hasAmount,
  isApproved,
} from '../../Utils/cases';

const findEarliest = events =>
  events
    .filter(({ date }) => date)
    .sort((first, second) => first.date.localeCompare(second.date))[0];

const selectFeaturedCases = cases => {
  const casesWithAmount = cases.filter(hasAmount);
  if (casesWithAmount.length > 0) {
    return casesWithAmount;
  }
  return [
    cases.find(isApproved) ??
      cases.find(({ status }) => status === 'pending') ??
      cases[0],
  ];
};

const getOpenRenewalDate = linkedCase => {
  const renewal = isApproved(linkedCase) ? getRenewal(linkedCase) : null;
  return renewal?.status === 'submitted' ? undefined : renewal?.dueDate;
};

/**
 * Chooses what Home's summary shows. The user's own cases take precedence over represented ones.
 *
 * @param {import('../../Utils/cases').Case[]} verifiedCases At least one.
 */
export const buildSummary = verifiedCases => {
  const ownCases = verifiedCases.filter(({ role }) => role === 'self');
  const cases = ownCases.length > 0 ? ownCases : verifiedCases;
  return {
    featuredCases: selectFeaturedCases(cases),
    nextDeposit: findEarliest(
      cases.map(linkedCase => ({
        program: linkedCase.program,
        date: getNextDepositDate(linkedCase),
      })),
    ),
    nextRenewal: findEarliest(
      cases.map(linkedCase => ({
        program: linkedCase.program,
        date: getOpenRenewalDate(linkedCase),
      })),
    ),
  };
};
