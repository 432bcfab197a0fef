import { client } from '../../src/API/client';
import { createSubmissionQueue } from '../../src/Controllers/Queue/submissionQueue';
import { selectUnsentItems } from '../../src/Redux/queueSlice';
import { sessionEnded, sessionStarted } from '../../src/Redux/sessionSlice';
import { createStore } from '../../src/Redux/store';
import { createFakeCaptureServices } from '../fakes/capture';
import { createFakeNetwork } from '../fakes/network';
import { createFakeSubmissionServer } from './fakeSubmissionServer';

/** Runs the timers of the next durationMs and every promise that they settle. Needs Jest's fake timers. */
export const advanceTime = (durationMs = 0) =>
  jest.advanceTimersByTimeAsync(durationMs);

/** Runs the real queue, Redux store and API client on a disk and a server that survive its restarts. */
export const createQueueHarness = () => {
  const server = createFakeSubmissionServer();
  const network = createFakeNetwork();
  const { files } = createFakeCaptureServices();
  const disk = {
    values: new Map(),
    failsReads: false,
    failsWrite: () => false,
  };
  let store = createStore();
  let stopQueue = () => {};
  let tokenCount = 0;
  let pageCount = 0;
  client.defaults.adapter = server.adapter;

  const openStorage = userId => ({
    getItem: async name => {
      if (disk.failsReads) {
        throw new Error(`read ${name}: disk error`);
      }
      return JSON.parse(disk.values.get(`${userId}.${name}`) ?? 'null');
    },
    setItem: async (name, value) => {
      if (disk.failsWrite(name)) {
        throw new Error(`write ${name}: disk full`);
      }
      disk.values.set(`${userId}.${name}`, JSON.stringify(value));
    },
  });

  const harness = {
    server,
    network,
    files,
    disk,
    userId: null,
    queue: null,
    onSent: jest.fn(),
    getState: () => store.getState(),
    getItems: () => selectUnsentItems(store.getState()),

    issueToken: async () => {
      tokenCount += 1;
      const { userId } = harness;
      store.dispatch(
        sessionStarted({ userId, token: `${userId}:${tokenCount}` }),
      );
      await advanceTime();
    },

    signOut: (endReason = 'signOut') => {
      store.dispatch(sessionEnded({ endReason }));
      stopQueue();
    },

    /** Replaces any session. React stops the old queue only after the store has the new session. */
    signIn: async (userId, { hasToken = true } = {}) => {
      store.dispatch(sessionEnded({ endReason: 'signOut' }));
      store.dispatch(sessionStarted({ userId, token: null }));
      harness.userId = userId;
      if (hasToken) {
        await harness.issueToken();
      }
      stopQueue();
      harness.queue = createSubmissionQueue({
        account: { userId, storage: openStorage(userId) },
        store,
        device: { network, files },
        onSent: harness.onSent,
      });
      stopQueue = harness.queue.start();
      await advanceTime();
    },

    restart: async () => {
      stopQueue();
      store = createStore();
      await harness.signIn(harness.userId);
    },

    setConnected: async isConnected => {
      network.setConnected(isConnected);
      await advanceTime();
    },

    createPage: async () => {
      pageCount += 1;
      const page = `page-${pageCount}.jpg`;
      await files.savePage(harness.userId, page);
      return page;
    },

    /** Enqueues a one-page upload, lets any attempt run, and resolves to the item's id. */
    enqueueUpload: async ({ caseNumber = '104382917', ...options } = {}) => {
      const pages = [await harness.createPage()];
      const id = await harness.queue.enqueue({
        kind: 'upload',
        content: { caseNumber, docType: 'id', pages },
        ...options,
      });
      await advanceTime();
      return id;
    },
  };
  return harness;
};
