import { QueryObserver } from '@tanstack/react-query';
import { createFakePushService } from '../../../dev/fakes/pushService';
import { registerPushToken } from '../../API/alerts';
import { ApiError } from '../../API/ApiError';
import { createQueryClient } from '../queryClient';
import { startLiveUpdates } from './liveUpdates';

jest.mock('../../API/alerts');

const FETCH_DURATION_MS = 500;

const runPendingWork = () => jest.advanceTimersByTimeAsync(5000);

const startUpdates = () => {
  const socketService = {
    register: jest.fn(),
    onMessage: () => () => {},
    unregister: jest.fn(),
  };
  const pushService = createFakePushService(socketService);
  const queryClient = createQueryClient();
  const queryFn = jest.fn(
    () => new Promise(resolve => setTimeout(resolve, FETCH_DURATION_MS, {})),
  );
  new QueryObserver(queryClient, { queryKey: ['alerts'], queryFn }).subscribe(
    () => {},
  );
  const onAlerts = jest.fn();
  const stop = startLiveUpdates({
    pushService,
    queryClient,
    token: 'session-token',
    onAlerts,
  });
  return { socketService, pushService, queryFn, onAlerts, stop };
};

const startSettledUpdates = async () => {
  const updates = startUpdates();
  await runPendingWork();
  updates.queryFn.mockClear();
  return updates;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  registerPushToken.mockReset().mockResolvedValue();
});

test('refetches once for a burst of events', async () => {
  const { pushService, queryFn } = await startSettledUpdates();
  pushService.emitAlerts(
    Array.from({ length: 100 }, (_, index) => ({
      id: `${index}`,
      delayMs: index,
    })),
  );
  await runPendingWork();
  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('refetches again for an event that arrives during a refetch', async () => {
  const { pushService, onAlerts } = await startSettledUpdates();
  pushService.emitAlerts([{ id: 'a' }, { id: 'b', delayMs: 400 }]);
  await runPendingWork();
  expect(onAlerts.mock.calls).toEqual([[['a']], [['b']]]);
});

test('refetches a query whose first fetch was in flight at the event', async () => {
  const { pushService, queryFn } = startUpdates();
  pushService.emitAlerts([{ id: 'a' }]);
  await runPendingWork();
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('makes no request without an event', async () => {
  const { queryFn } = await startSettledUpdates();
  await jest.advanceTimersByTimeAsync(20 * 60_000);
  expect(queryFn).not.toHaveBeenCalled();
});

test('sends the device token again after a failure', async () => {
  registerPushToken.mockRejectedValueOnce(new ApiError());
  const { pushService } = await startSettledUpdates();
  pushService.emitAlerts([{ id: 'a' }, { id: 'b', delayMs: 3000 }]);
  await runPendingWork();
  expect(registerPushToken.mock.calls).toEqual([
    [pushService.deviceToken],
    [pushService.deviceToken],
  ]);
});

test('announces nothing after stop', async () => {
  const { pushService, onAlerts, stop } = await startSettledUpdates();
  pushService.emitAlerts([{ id: 'a' }]);
  await jest.advanceTimersByTimeAsync(200);
  stop();
  await runPendingWork();
  expect(onAlerts).not.toHaveBeenCalled();
});

test('unregisters the push service at stop', async () => {
  const { socketService, stop } = await startSettledUpdates();
  stop();
  expect(socketService.unregister).toHaveBeenCalled();
});
