import { i18n } from '../Locales/i18n';
import { countDaysUntil, getToday } from './dates';
import { formatCaseNumber } from './formatting';

/** @typedef {import('../API/schema').components['schemas']['Case']} Case */

const RENEWAL_WINDOW_DAYS = 60;

const PROGRAM_APPEARANCES = {
  SNAP: { icon: 'food-apple-outline', tone: 'success' },
  MEDICAID: { icon: 'medical-bag', tone: 'primary' },
  CHIP: { icon: 'heart-pulse', tone: 'violet' },
  TANF: { icon: 'cash-multiple', tone: 'teal' },
};
const UNVERIFIED_APPEARANCE = { icon: 'lock-outline', tone: 'secondaryText' };

/** @param {Case} linkedCase */
export const getCaseAppearance = ({ program }) =>
  PROGRAM_APPEARANCES[program] ?? UNVERIFIED_APPEARANCE;

/** @param {Case} linkedCase */
export const isHealthProgram = ({ program }) =>
  program === 'MEDICAID' || program === 'CHIP';

/** @param {Case} linkedCase */
export const isApproved = ({ status }) =>
  status === 'active' || status === 'renewal_due';

/** @param {Case} linkedCase */
export const hasAmount = linkedCase =>
  isApproved(linkedCase) &&
  !isHealthProgram(linkedCase) &&
  linkedCase.benefitAmountCents !== undefined;

/**
 * Returns the agency's next deposit date, unless a cached one has passed.
 *
 * @param {Case} linkedCase
 */
export const getNextDepositDate = linkedCase =>
  hasAmount(linkedCase) && linkedCase.nextDepositDate >= getToday()
    ? linkedCase.nextDepositDate
    : undefined;

/** Returns "Case 104 382 917". */
export const getCaseNumberLabel = caseNumber =>
  i18n.t('case.numberLabel', { caseNumber: formatCaseNumber(caseNumber) });

/**
 * Names a case by its program, with the holder for a represented case, or by its number while unverified.
 *
 * @param {Case} linkedCase
 */
export const getCaseTitle = ({
  verified,
  caseNumber,
  role,
  program,
  holderName,
}) => {
  if (!verified) {
    return getCaseNumberLabel(caseNumber);
  }
  return role === 'representative'
    ? `${i18n.t(`programs.short.${program}`)} · ${holderName}`
    : i18n.t(`programs.long.${program}`);
};

/**
 * Returns a case as an option of a RadioList.
 *
 * @param {Case} linkedCase
 */
export const buildCaseOption = linkedCase => ({
  ...getCaseAppearance(linkedCase),
  value: linkedCase.caseNumber,
  label: getCaseTitle(linkedCase),
  description: linkedCase.verified && getCaseNumberLabel(linkedCase.caseNumber),
});

/**
 * Returns the renewal as of today, so that a cached case stays right, or null if the case has none.
 *
 * @param {Case} linkedCase
 * @returns {{status: 'not_due' | 'due' | 'submitted' | 'overdue', dueDate: string, daysLeft: number} | null}
 */
export const getRenewal = (
  { status, certEndDate, renewalDueDate, renewalStatus },
  today = getToday(),
) => {
  if (!certEndDate || status === 'closed' || status === 'denied') {
    return null;
  }
  // Once the agency's earlier date has passed, the end of the certification is the remaining deadline.
  const dueDate =
    renewalDueDate && renewalDueDate >= today ? renewalDueDate : certEndDate;
  const deadline = { dueDate, daysLeft: countDaysUntil(dueDate, today) };
  const daysUntilEnd = countDaysUntil(certEndDate, today);
  if (renewalStatus === 'submitted') {
    return { ...deadline, status: 'submitted' };
  }
  if (daysUntilEnd < 0) {
    return { ...deadline, status: 'overdue' };
  }
  return {
    ...deadline,
    status: daysUntilEnd <= RENEWAL_WINDOW_DAYS ? 'due' : 'not_due',
  };
};

/**
 * Returns the `case.status` key that describes a verified case. A renewal in progress replaces `active`.
 *
 * @param {Case} linkedCase
 */
export const getDisplayStatus = linkedCase => {
  const renewalStatus = getRenewal(linkedCase)?.status ?? 'not_due';
  return isApproved(linkedCase) && renewalStatus !== 'not_due'
    ? `renewal_${renewalStatus}`
    : linkedCase.status;
};
