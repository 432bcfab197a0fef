import { findRelatedTask } from './relatedTask';

const TASKS = [
  { id: 'otherCase', caseNumber: '2', type: 'renewal', state: 'open' },
  { id: 'sent', type: 'document', state: 'sent', requestId: 'a' },
  { id: 'open', type: 'document', state: 'open', requestId: 'b' },
  { id: 'renewal', type: 'renewal', state: 'open' },
].map(task => ({ caseNumber: '1', ...task }));

test.each([
  [{ noticeType: 'information_request', requestId: 'a' }, 'sent'],
  [{ noticeType: 'information_request', requestId: 'closed' }, undefined],
  [{ noticeType: 'information_request' }, 'open'],
  [{ noticeType: 'renewal' }, 'renewal'],
  [{ noticeType: 'interview' }, undefined],
  [{ noticeType: 'case_action' }, undefined],
])('a letter with %j has the task %s', (fields, expectedId) => {
  expect(findRelatedTask({ caseNumber: '1', ...fields }, TASKS)?.id).toBe(
    expectedId,
  );
});
