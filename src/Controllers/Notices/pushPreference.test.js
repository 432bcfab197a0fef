import { listAlertPreferences } from '../../API/alerts';
import { createQueryClient } from '../queryClient';
import { hasPushEnabled } from './pushPreference';
import { ALL_ALERTS_QUERY_KEY } from './queryKeys';

jest.mock('../../API/alerts');

test.each([
  [['renewalAlert'], false],
  [['renewalAlert', 'letterAlert'], true],
  [['unknownAlert'], true],
])('with push off for renewals only, %j gives %s', async (ids, expected) => {
  listAlertPreferences.mockResolvedValue({
    items: [
      { type: 'renewal', push: false },
      { type: 'new_letter', push: true },
    ],
  });
  const queryClient = createQueryClient();
  const items = [
    { id: 'renewalAlert', type: 'renewal' },
    { id: 'letterAlert', type: 'new_letter' },
  ];
  queryClient.setQueryData(ALL_ALERTS_QUERY_KEY, { pages: [{ items }] });
  expect(await hasPushEnabled(queryClient, ids)).toBe(expected);
});
