import { createId } from '../../Utils/ids';

/**
 * @typedef {object} UploadDraft
 * @property {string} name Its name in the draft store.
 * @property {string} [caseNumber]
 * @property {string} [docType]
 * @property {string} [requestId]
 * @property {string[]} pages
 * @property {string} [replacesId] The queue item that it edits.
 */

const NAME_PREFIX = 'upload.';

/** @returns {UploadDraft[]} */
export const listUploadDrafts = allDrafts =>
  Object.entries(allDrafts)
    .filter(([name]) => name.startsWith(NAME_PREFIX))
    .map(([, draft]) => draft);

/** Returns the unfinished draft of the same case, type and request, or else a new draft with a name of its own. */
export const findOrCreateDraft = (
  allDrafts,
  { caseNumber, docType, requestId },
) =>
  listUploadDrafts(allDrafts).find(
    draft =>
      !draft.replacesId &&
      draft.caseNumber === caseNumber &&
      draft.docType === docType &&
      draft.requestId === requestId,
  ) ?? {
    name: NAME_PREFIX + createId(),
    caseNumber,
    docType,
    requestId,
    pages: [],
  };

/** Returns the draft that edits a queue item. */
export const getEditDraft = (allDrafts, { id, content }) => {
  const name = NAME_PREFIX + id;
  return allDrafts[name] ?? { ...content, name, replacesId: id };
};

/** Returns draft with another case or type. A request asks for one type on one case, so a change drops it. */
export const applyChoice = (draft, { caseNumber, docType }) =>
  caseNumber === draft.caseNumber && docType === draft.docType
    ? draft
    : { ...draft, caseNumber, docType, requestId: undefined };

/** Returns pages with page at index. */
export const movePage = (pages, page, index) => {
  const otherPages = pages.filter(other => other !== page);
  return [...otherPages.slice(0, index), page, ...otherPages.slice(index)];
};
