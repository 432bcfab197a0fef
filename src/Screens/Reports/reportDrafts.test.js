import { findOrCreateDraft, getDraftName, getEditDraft } from './reportDrafts';

const CHOICE = { caseNumber: '104382917', category: 'phone' };
const DRAFT = { ...CHOICE, id: '1', values: { number: '512' }, isEdit: false };
const QUEUE_ITEM = {
  id: '1',
  content: { ...CHOICE, payload: { number: '+15125550142', type: 'work' } },
};

const storeDraft = draft => ({ [getDraftName(draft)]: draft });

test('resumes the draft of the same case and category', () => {
  expect(findOrCreateDraft(storeDraft(DRAFT), CHOICE)).toBe(DRAFT);
});

test.each([{ caseNumber: '287650114' }, { category: 'job' }, { isEdit: true }])(
  'does not resume a draft with %j',
  difference => {
    const allDrafts = storeDraft({ ...DRAFT, ...difference });
    expect(findOrCreateDraft(allDrafts, CHOICE).id).not.toBe(DRAFT.id);
  },
);

test('starts an edit from the queued answers', () => {
  expect(getEditDraft({}, QUEUE_ITEM)).toEqual({
    ...CHOICE,
    id: '1',
    values: { number: '(512) 555-0142', type: 'work' },
    isEdit: true,
  });
});

test('resumes an unfinished edit', () => {
  const draft = { ...DRAFT, isEdit: true };
  expect(getEditDraft(storeDraft(draft), QUEUE_ITEM)).toBe(draft);
});
