import { dehydrate, hydrate } from '@tanstack/react-query';
import { createQueryClient } from '../queryClient';
import { observeRevokedCases } from './revokedCases';

const OWN = '111111111';
const REPRESENTED = '222222222';
const OWN_CASE = { caseNumber: OWN, verified: true };
const REPRESENTED_CASE = { caseNumber: REPRESENTED, verified: true };

/** Returns a client whose queries were restored from storage, as after a restart. */
const restoreQueryClient = () => {
  const items = [{ caseNumber: OWN }, { caseNumber: REPRESENTED }];
  const savedClient = createQueryClient();
  savedClient.setQueryData(['cases'], { items: [OWN_CASE, REPRESENTED_CASE] });
  savedClient.setQueryData(['letters'], { pages: [{ items, etag: 'v1' }] });
  savedClient.setQueryData(['tasks'], { items });
  savedClient.setQueryData(['letter', 'x'], { caseNumber: REPRESENTED });
  savedClient.setQueryData(['history', { caseNumber: REPRESENTED }], {
    pages: [{ items: [{ type: 'status' }] }],
  });
  const queryClient = createQueryClient();
  hydrate(queryClient, dehydrate(savedClient));
  observeRevokedCases(queryClient, ['cases']);
  return queryClient;
};

const listOtherData = queryClient =>
  queryClient
    .getQueriesData({ predicate: query => query.queryKey[0] !== 'cases' })
    .map(([, data]) => data);

test.each([
  ['unlinked', [OWN_CASE]],
  ['unverified', [OWN_CASE, { caseNumber: REPRESENTED, verified: false }]],
])('removes every cached copy of an %s case', (_, items) => {
  const queryClient = restoreQueryClient();
  queryClient.setQueryData(['cases'], { items });
  expect(listOtherData(queryClient)).toEqual([
    { pages: [{ items: [{ caseNumber: OWN }] }] },
    { items: [{ caseNumber: OWN }] },
    undefined,
    undefined,
  ]);
});

test('keeps the unverified link in the list of cases', () => {
  const queryClient = restoreQueryClient();
  const items = [{ caseNumber: REPRESENTED, verified: false }];
  queryClient.setQueryData(['cases'], { items });
  expect(queryClient.getQueryData(['cases'])).toEqual({ items });
});

test('removes nothing when a verified case changes', () => {
  const queryClient = restoreQueryClient();
  const expectedData = listOtherData(queryClient);
  queryClient.setQueryData(['cases'], {
    items: [OWN_CASE, { ...REPRESENTED_CASE, status: 'closed' }],
  });
  expect(listOtherData(queryClient)).toEqual(expectedData);
});
