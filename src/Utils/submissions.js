import { i18n } from '../Locales/i18n';
import { getCaseNumberLabel } from './cases';

/**
 * An upload or a change report as screens show it: the fields of its queue item or server record, and:
 *
 * @typedef {object} Submission
 * @property {'upload' | 'report'} kind
 * @property {boolean} isQueued True until the server has it. `id` is then the queue item's id.
 * @property {string} status A queue item's or a record's status, with `refused` for a record's `failed`.
 * @property {string} [sentAt]
 */

const DOC_TYPE_APPEARANCES = {
  pay_stub: { icon: 'cash-check', tone: 'teal' },
  id: { icon: 'card-account-details-outline', tone: 'primary' },
  residency: { icon: 'home-outline', tone: 'violet' },
  medical: { icon: 'stethoscope', tone: 'error' },
  expense: { icon: 'receipt-text-outline', tone: 'warning' },
  other: { icon: 'file-document-outline', tone: 'secondaryText' },
};

export const REPORT_CATEGORY_APPEARANCES = {
  phone: { icon: 'phone-outline', tone: 'primary' },
  address: { icon: 'map-marker-outline', tone: 'error' },
  household: { icon: 'account-group-outline', tone: 'violet' },
  housing: { icon: 'home-city-outline', tone: 'warning' },
  job: { icon: 'briefcase-outline', tone: 'teal' },
};

export const DOC_TYPES = Object.keys(DOC_TYPE_APPEARANCES);

/** @returns {Submission} */
export const describeQueueItem = ({ content, ...item }) => ({
  ...item,
  ...content,
  pageCount: content.pages?.length,
  isQueued: true,
  isSender: true,
});

/** @returns {Submission} */
export const describeRecord = (kind, record) => ({
  ...record,
  kind,
  isQueued: false,
  status: record.status === 'failed' ? 'refused' : record.status,
  sentAt: record.createdAt ?? record.submittedAt,
});

// After a lost response the server lists a record whose item is still queued.
const isRecordOf = (item, record) =>
  record.isSender && Date.parse(record.savedAt) === Date.parse(item.savedAt);

/** Returns the queued items, newest first, and then the server's records, each submission once. */
export const mergeSubmissions = ({ kind, caseNumber, queueItems, records }) => {
  const items = queueItems.filter(
    item =>
      item.kind === kind &&
      (!caseNumber || item.content.caseNumber === caseNumber),
  );
  return [
    ...items.map(describeQueueItem).reverse(),
    ...records
      .filter(record => !items.some(item => isRecordOf(item, record)))
      .map(record => describeRecord(kind, record)),
  ];
};

export const getSubmissionAppearance = ({ docType, category }) =>
  DOC_TYPE_APPEARANCES[docType] ?? REPORT_CATEGORY_APPEARANCES[category];

export const getSubmissionTitle = ({ docType, category }) =>
  docType
    ? i18n.t(`docTypes.${docType}`)
    : i18n.t(`reportCategories.${category}`);

/** Returns "SNAP · Case 104 382 917", without the program unless cases has it. */
export const getCaseSummary = (caseNumber, cases = []) => {
  const program = cases.find(item => item.caseNumber === caseNumber)?.program;
  const label = getCaseNumberLabel(caseNumber);
  return program ? `${i18n.t(`programs.short.${program}`)} · ${label}` : label;
};

/** Returns the params of ROUTES.Receipt. */
export const getReceiptParams = ({ kind, id, isQueued }) =>
  isQueued ? { kind, queueItemId: id } : { kind, id };
