import { waitFor } from '@testing-library/react-native';
import { markAlertRead } from '../../API/alerts';
import { ApiError } from '../../API/ApiError';
import { createQueryClient } from '../queryClient';
import { ALL_ALERTS_QUERY_KEY } from './queryKeys';
import { createReadMarkQueue } from './readMarkQueue';

jest.mock('../../API/alerts');

const MARK = { kind: 'alert', id: 'a' };

const createAccount = () => {
  const values = new Map();
  return {
    queryClient: createQueryClient(),
    storage: {
      getItem: async name => values.get(name) ?? null,
      setItem: async (name, value) => values.set(name, value),
    },
  };
};

const startQueue = (account = createAccount()) => {
  const queue = createReadMarkQueue(account);
  return { ...queue, stop: queue.start() };
};

const fetchAnyQuery = ({ queryClient }) =>
  queryClient.fetchQuery({ queryKey: ['cases'], queryFn: async () => ({}) });

beforeEach(() => markAlertRead.mockReset().mockResolvedValue());

test('writes a sent mark into the cached list', async () => {
  const account = createAccount();
  account.queryClient.setQueryData(ALL_ALERTS_QUERY_KEY, {
    pages: [{ items: [{ id: 'a', read: false }], unreadCount: 1 }],
  });
  await startQueue(account).addMark(MARK);
  await waitFor(() =>
    expect(
      account.queryClient.getQueryData(ALL_ALERTS_QUERY_KEY).pages,
    ).toEqual([{ items: [{ id: 'a', read: true }], unreadCount: 0 }]),
  );
});

test.each([
  ['no response', new ApiError()],
  ['a 503', new ApiError(503, { code: 'unavailable' })],
  ['a 401', new ApiError(401, { code: 'no_session' })],
])('keeps a mark after %s', async (_, error) => {
  markAlertRead.mockRejectedValue(error);
  const queue = startQueue();
  await queue.addMark(MARK);
  expect(markAlertRead).toHaveBeenCalled();
  expect(queue.getMarks()).toEqual([MARK]);
});

test('drops the mark of a deleted alert', async () => {
  markAlertRead.mockRejectedValue(new ApiError(404, { code: 'not_found' }));
  const queue = startQueue();
  await queue.addMark(MARK);
  await waitFor(() => expect(queue.getMarks()).toEqual([]));
});

test('sends a kept mark after the next successful fetch', async () => {
  markAlertRead.mockRejectedValue(new ApiError());
  const account = createAccount();
  const queue = startQueue(account);
  await queue.addMark(MARK);
  markAlertRead.mockResolvedValue();
  await fetchAnyQuery(account);
  await waitFor(() => expect(queue.getMarks()).toEqual([]));
});

test('sends stored marks after a restart', async () => {
  const account = createAccount();
  await createReadMarkQueue(account).addMark(MARK);
  startQueue(account);
  await waitFor(() => expect(markAlertRead).toHaveBeenCalledWith('a'));
});

test('sends nothing after stop', async () => {
  const queue = startQueue();
  queue.stop();
  await queue.addMark(MARK);
  expect(markAlertRead).not.toHaveBeenCalled();
});
