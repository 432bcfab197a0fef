import { applyChoice, findOrCreateDraft, movePage } from './uploadDrafts';

const CHOICE = { caseNumber: '104382917', docType: 'id', requestId: 'request' };
const DRAFT = { ...CHOICE, name: 'upload.1', pages: ['a.jpg'] };
const DRAFTS = { [DRAFT.name]: DRAFT, 'report.job': { employer: 'Peña' } };

test('resumes the draft of the same request', () => {
  expect(findOrCreateDraft(DRAFTS, CHOICE)).toBe(DRAFT);
});

test.each([
  { caseNumber: '287650114' },
  { docType: 'medical' },
  { requestId: undefined },
])('starts a separate draft for %j', difference => {
  const draft = findOrCreateDraft(DRAFTS, { ...CHOICE, ...difference });
  expect(draft.name).not.toBe(DRAFT.name);
});

test.each([
  [{}, 'request'],
  [{ caseNumber: '287650114' }, undefined],
  [{ docType: 'medical' }, undefined],
])('after the change %j, requestId is %s', (difference, requestId) => {
  expect(applyChoice(DRAFT, { ...CHOICE, ...difference }).requestId).toBe(
    requestId,
  );
});

test.each([
  [0, ['b', 'a', 'c']],
  [2, ['a', 'c', 'b']],
])('moves a page to index %i', (index, expectedPages) => {
  expect(movePage(['a', 'b', 'c'], 'b', index)).toEqual(expectedPages);
});
