import { createQueryClient } from '../queryClient';
import { cacheSentRecord, getListQueryKey } from './submissionCache';

const RECORD = { id: 'new', caseNumber: '104382917', requestId: 'request' };

const cacheIntoList = (caseNumber, ids) => {
  const queryClient = createQueryClient();
  const queryKey = getListQueryKey('upload', caseNumber);
  queryClient.setQueryData(queryKey, {
    pages: [{ items: ids.map(id => ({ id })) }],
    pageParams: [null],
  });
  cacheSentRecord(queryClient, 'upload', RECORD);
  return queryClient.getQueryData(queryKey).pages[0].items.map(({ id }) => id);
};

test.each([
  ['all cases', undefined, ['new', 'old']],
  ['its case', '104382917', ['new', 'old']],
  ['another case', '287650114', ['old']],
])('updates the list of %s', (_, caseNumber, expectedIds) => {
  expect(cacheIntoList(caseNumber, ['old'])).toEqual(expectedIds);
});

test('does not list a replayed record twice', () => {
  expect(cacheIntoList(undefined, ['new'])).toEqual(['new']);
});

test('marks only the answered request as sent', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['tasks'], {
    items: ['request', 'other'].map(requestId => ({
      requestId,
      caseNumber: '104382917',
      state: 'open',
    })),
  });
  cacheSentRecord(queryClient, 'upload', RECORD);
  expect(queryClient.getQueryData(['tasks']).items).toMatchObject([
    { state: 'sent', uploadId: 'new' },
    { state: 'open' },
  ]);
});
