import fc from 'fast-check';
import {
  advanceTime,
  createQueueHarness,
} from '../../../dev/testing/queueHarness';

const USER_IDS = ['ana', 'luis'];
const SERVER_MODES = [
  'ok',
  'unreachable',
  'lostResponse',
  'captivePortal',
  'stalled',
  'stalledAfterStore',
  'unauthorized',
  'invalid',
  'busy',
];

const defineStep = (name, fields = {}) =>
  fc.record({ name: fc.constant(name), ...fields });

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: defineStep('enqueue', {
      kind: fc.constantFrom('upload', 'report'),
    }),
  },
  {
    weight: 3,
    arbitrary: defineStep('setServerMode', {
      mode: fc.constantFrom(...SERVER_MODES),
    }),
  },
  defineStep('edit', { index: fc.nat() }),
  defineStep('discard', { index: fc.nat() }),
  defineStep('retry', { index: fc.nat() }),
  defineStep('wait', { durationMs: fc.constantFrom(1000, 70_000, 400_000) }),
  defineStep('setConnected', { isConnected: fc.boolean() }),
  defineStep('setDiskFull', { isFull: fc.boolean() }),
  defineStep('restart'),
  defineStep('issueToken'),
  defineStep('switchSession', {
    endReason: fc.constantFrom('timeout', 'signOut'),
    userId: fc.constantFrom(...USER_IDS),
    hasToken: fc.boolean(),
  }),
);

/** The user's side of a run. Each accepted submission has a case number of its own, and each edit a new version. */
const createSimulation = harness => {
  const submissions = [];

  const buildContent = async ({ kind, caseNumber }, version) =>
    kind === 'upload'
      ? {
          caseNumber,
          docType: 'id',
          requestId: version,
          pages: [await harness.createPage()],
        }
      : { caseNumber, category: 'phone', payload: { version } };

  const selectSubmission = index => {
    const candidates = submissions.filter(
      ({ userId, isDiscarded }) => userId === harness.userId && !isDiscarded,
    );
    return candidates[index % candidates.length];
  };

  const steps = {
    enqueue: async ({ kind }) => {
      const { userId } = harness;
      const submission = { kind, userId, version: 'v' };
      submission.caseNumber = `${userId}-${submissions.length}`;
      const content = await buildContent(submission, submission.version);
      submission.id = await harness.queue.enqueue({ kind, content });
      submissions.push(submission);
    },
    // The item may have been sent already, as when that happens while its editor is open.
    edit: async ({ index }) => {
      const submission = selectSubmission(index);
      if (submission) {
        const version = `${submission.version}+`;
        await harness.queue.enqueue({
          kind: submission.kind,
          content: await buildContent(submission, version),
          replacesId: submission.id,
        });
        submission.version = version;
      }
    },
    discard: async ({ index }) => {
      const submission = selectSubmission(index);
      if (submission) {
        await harness.queue.discard(submission.id);
        submission.isDiscarded = true;
      }
    },
    retry: ({ index }) => harness.queue.retry(selectSubmission(index)?.id),
    wait: ({ durationMs }) => advanceTime(durationMs),
    setServerMode: ({ mode }) => Object.assign(harness.server, { mode }),
    setConnected: ({ isConnected }) => harness.setConnected(isConnected),
    setDiskFull: ({ isFull }) =>
      Object.assign(harness.disk, { failsWrite: () => isFull }),
    restart: harness.restart,
    issueToken: harness.issueToken,
    switchSession: ({ endReason, userId, hasToken }) => {
      harness.signOut(endReason);
      return harness.signIn(userId, { hasToken });
    },
  };

  const runStep = async step => {
    try {
      await steps[step.name](step);
    } catch (error) {
      // The user sees this refusal, so the step counts as not taken.
      if (error.code !== 'storage_failed') {
        throw error;
      }
    }
    await advanceTime();
  };

  return { submissions, runStep };
};

/** Ends every fault, has each user sign in and tap Retry, and returns the items that remain. */
const recoverAllUsers = async harness => {
  const remainingItems = [];
  harness.server.mode = 'ok';
  harness.disk.failsWrite = () => false;
  await harness.setConnected(true);
  for (const userId of USER_IDS) {
    await harness.signIn(userId);
    await Promise.all(
      harness.getItems().map(({ id }) => harness.queue.retry(id)),
    );
    await advanceTime();
    remainingItems.push(...harness.getItems());
  }
  harness.signOut();
  return remainingItems;
};

const getVersion = ({ requestId, payload }) => requestId ?? payload.version;
const getOwner = caseNumber => caseNumber.split('-')[0];

const checkRun = async steps => {
  const harness = createQueueHarness();
  const { submissions, runStep } = createSimulation(harness);
  await harness.signIn(USER_IDS[0]);
  for (const step of steps) {
    await runStep(step);
    for (const { content } of harness.getItems()) {
      expect(getOwner(content.caseNumber)).toBe(harness.userId);
    }
  }
  const remainingItems = await recoverAllUsers(harness);

  for (const { userId, fields } of harness.server.requests) {
    expect(getOwner(fields.caseNumber)).toBe(userId);
  }
  for (const { id, caseNumber, version, isDiscarded } of submissions) {
    const records = harness.server.records.filter(
      record => record.caseNumber === caseNumber,
    );
    const remainingItem = remainingItems.find(item => item.id === id);
    if (isDiscarded) {
      expect(records.length).toBeLessThanOrEqual(1);
      expect(remainingItem).toBeUndefined();
    } else {
      // The last version is on the server, or it is kept and the user is told that an earlier one is.
      expect(records).toHaveLength(1);
      expect(getVersion(remainingItem?.content ?? records[0])).toBe(version);
    }
  }
  for (const { error } of remainingItems) {
    expect(error.code).toBe('idempotency_conflict');
  }
  const storedPages = await Promise.all(USER_IDS.map(harness.files.listPages));
  expect(storedPages.flat().sort()).toEqual(
    remainingItems.flatMap(item => item.content.pages ?? []).sort(),
  );
};

test('loses nothing, duplicates nothing and sends nothing under another account', async () => {
  jest.useFakeTimers();
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { maxLength: 40, size: 'max' }),
      checkRun,
    ),
    { seed: 20270104, numRuns: 200 },
  );
});
