import { createId } from '../../Utils/ids';
import { BLANK_VALUES, convertToFormValues } from './formValues';

/**
 * @typedef {object} ReportDraft
 * @property {string} id Also the id of its queue item, so submitting a draft twice yields one report.
 * @property {string} caseNumber
 * @property {string} category
 * @property {object} values The form's values as typed.
 * @property {boolean} isEdit True when it edits a report that was already queued.
 */

const NAME_PREFIX = 'report.';

export const getDraftName = ({ id }) => NAME_PREFIX + id;

/** @returns {ReportDraft[]} */
export const listReportDrafts = allDrafts =>
  Object.entries(allDrafts)
    .filter(([name]) => name.startsWith(NAME_PREFIX))
    .map(([, draft]) => draft);

/** Returns the unfinished draft of the same case and category, or else a blank one. */
export const findOrCreateDraft = (allDrafts, { caseNumber, category }) =>
  listReportDrafts(allDrafts).find(
    draft =>
      !draft.isEdit &&
      draft.caseNumber === caseNumber &&
      draft.category === category,
  ) ?? {
    id: createId(),
    caseNumber,
    category,
    values: BLANK_VALUES[category],
    isEdit: false,
  };

/** Returns the draft that edits a queue item. */
export const getEditDraft = (allDrafts, queueItem) => {
  const { caseNumber, category, payload } = queueItem.content;
  return (
    allDrafts[getDraftName(queueItem)] ?? {
      id: queueItem.id,
      caseNumber,
      category,
      values: convertToFormValues(category, payload),
      isEdit: true,
    }
  );
};

export const isBlankDraft = ({ category, values }) =>
  JSON.stringify(values) === JSON.stringify(BLANK_VALUES[category]);
