import {
  advanceTime,
  createQueueHarness,
} from '../../../dev/testing/queueHarness';
import { selectProgress } from '../../Redux/queueSlice';

const HOUR_MS = 3_600_000;

let harness;
let server;

const getStatuses = () => harness.getItems().map(item => item.status);

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createQueueHarness();
  server = harness.server;
  await harness.signIn('ana');
});

afterEach(() => harness.signOut());

test('makes no request while the phone has no connection', async () => {
  await harness.setConnected(false);
  await harness.enqueueUpload();
  await advanceTime(HOUR_MS);
  expect(getStatuses()).toEqual(['queued']);
  expect(server.requests).toEqual([]);
});

test.each([
  ['a reconnect', () => harness.setConnected(true)],
  ['a resume', () => harness.queue.resume()],
  ['a launch', () => harness.restart()],
  ['a new token', () => harness.issueToken()],
  ['Retry', id => harness.queue.retry(id)],
])('skips the backoff after %s', async (_, trigger) => {
  server.mode = 'unreachable';
  const id = await harness.enqueueUpload();
  server.mode = 'ok';
  await trigger(id);
  await advanceTime();
  expect(server.records).toHaveLength(1);
});

test('doubles the delay between automatic attempts', async () => {
  const requestCounts = [];
  jest.spyOn(Math, 'random').mockReturnValue(0);
  server.mode = 'busy';
  await harness.enqueueUpload();
  for (const delayMs of [4999, 1, 9999, 1]) {
    await advanceTime(delayMs);
    requestCounts.push(server.requests.length);
  }
  Math.random.mockRestore();
  expect(requestCounts).toEqual([1, 2, 2, 3]);
});

test('waits for retryAt, also across a reconnect', async () => {
  const retryAt = new Date(Date.now() + HOUR_MS).toISOString();
  server.mode = [429, { code: 'daily_limit_reached', retryAt }];
  await harness.enqueueUpload();
  server.mode = 'ok';
  await harness.setConnected(true);
  await advanceTime(HOUR_MS - 1);
  expect(server.records).toHaveLength(0);
  await advanceTime(1);
  expect(server.records).toHaveLength(1);
});

test.each([
  ['a captive portal', 'captivePortal'],
  ['a 200', [200, { confirmationNo: '7K4M-92QD' }]],
  ['a 201 without a record', [201, '']],
])('does not count %s as sent', async (_, mode) => {
  server.mode = mode;
  await harness.enqueueUpload();
  expect(getStatuses()).toEqual(['failed']);
});

test('waits for a new token after a 401', async () => {
  server.mode = 'unauthorized';
  await harness.enqueueUpload();
  server.mode = 'ok';
  await advanceTime(HOUR_MS);
  expect(getStatuses()).toEqual(['queued']);
  await harness.issueToken();
  expect(getStatuses()).toEqual([]);
});

test('does not repeat a refused request by itself', async () => {
  server.mode = 'invalid';
  await harness.enqueueUpload();
  await harness.restart();
  await advanceTime(HOUR_MS);
  expect(server.requests).toHaveLength(1);
});

test.each(['invalid', 'busy'])(
  'sends the next item after one is %s',
  async mode => {
    server.mode = fields => (fields.caseNumber === 'first' ? mode : 'ok');
    await harness.setConnected(false);
    await harness.enqueueUpload({ caseNumber: 'first' });
    await harness.enqueueUpload({ caseNumber: 'second' });
    await harness.setConnected(true);
    expect(server.records).toMatchObject([{ caseNumber: 'second' }]);
  },
);

test('sends a report while an upload is in progress', async () => {
  server.mode = fields => (fields.pages ? 'stalled' : 'ok');
  await harness.enqueueUpload();
  await harness.queue.enqueue({
    kind: 'report',
    content: { caseNumber: '104382917', category: 'phone', payload: {} },
  });
  await advanceTime();
  expect(server.records).toMatchObject([{ category: 'phone' }]);
});

test('times out an upload that makes no progress', async () => {
  server.mode = 'stalled';
  await harness.enqueueUpload();
  await advanceTime(60_000);
  expect(harness.getItems()).toMatchObject([
    { status: 'failed', error: { isTransient: true } },
  ]);
});

test('lets a slow upload run for as long as it makes progress', async () => {
  server.mode = 'stalled';
  await harness.enqueueUpload();
  const [request] = server.requests;
  for (let percent = 1; percent <= 100; percent += 1) {
    await advanceTime(50_000);
    request.config.onUploadProgress({ progress: percent / 100 });
  }
  request.complete();
  await advanceTime();
  expect(server.requests).toHaveLength(1);
  expect(getStatuses()).toEqual([]);
});

test('publishes the progress of an upload', async () => {
  server.mode = 'stalled';
  const id = await harness.enqueueUpload();
  server.requests[0].config.onUploadProgress({ progress: 0.4 });
  expect(selectProgress(harness.getState(), id)).toBe(0.4);
});

test('aborts the request in progress when the session ends', async () => {
  server.mode = 'stalled';
  await harness.enqueueUpload();
  harness.signOut('timeout');
  expect(server.requests[0].config.signal.aborted).toBe(true);
});

test('calls onSent while the item is still in the slice', async () => {
  harness.onSent.mockImplementation(getStatuses);
  await harness.enqueueUpload();
  expect(harness.onSent).toHaveLastReturnedWith(['uploading']);
});

test('fails without a request when a page file is missing', async () => {
  await harness.setConnected(false);
  await harness.enqueueUpload();
  await harness.files.deleteAccountFiles('ana');
  await harness.setConnected(true);
  expect(harness.getItems()[0].error.code).toBe('page_missing');
  expect(server.requests).toEqual([]);
});
