import {
  advanceTime,
  createQueueHarness,
} from '../../../dev/testing/queueHarness';

let harness;
let server;

const listPages = () => harness.files.listPages('ana');

beforeEach(async () => {
  jest.useFakeTimers();
  harness = createQueueHarness();
  server = harness.server;
  await harness.signIn('ana');
});

afterEach(() => harness.signOut());

describe('storage', () => {
  test('rejects an item that cannot be stored, and keeps its draft', async () => {
    await harness.queue.drafts.save('job', { employer: 'Peña' });
    harness.disk.failsWrite = () => true;
    await expect(
      harness.enqueueUpload({ draftName: 'job' }),
    ).rejects.toMatchObject({ code: 'storage_failed' });
    expect(harness.getItems()).toEqual([]);
    expect(harness.queue.drafts.getAll()).toHaveProperty('job');
  });

  test('overwrites and deletes nothing after a failed read', async () => {
    await harness.setConnected(false);
    await harness.enqueueUpload();
    harness.disk.failsReads = true;
    await harness.restart();
    await harness.enqueueUpload().catch(() => null);
    harness.disk.failsReads = false;
    await harness.setConnected(true);
    await advanceTime(5000);
    expect(server.records).toMatchObject([
      { pages: [expect.stringContaining('page-1')] },
    ]);
  });

  test('restores a draft after a restart', async () => {
    await harness.queue.drafts.save('job', { employer: 'Peña' });
    await harness.restart();
    expect(harness.queue.drafts.getAll()).toEqual({
      job: { employer: 'Peña' },
    });
  });

  test('removes at launch a draft that outlived its enqueue', async () => {
    await harness.setConnected(false);
    await harness.queue.drafts.save('job', { employer: 'Peña' });
    harness.disk.failsWrite = name => name === 'drafts';
    await harness.enqueueUpload({ draftName: 'job' });
    harness.disk.failsWrite = () => false;
    await harness.restart();
    expect(harness.queue.drafts.getAll()).toEqual({});
  });

  test('keeps a new draft that reuses the name of a queued one', async () => {
    await harness.setConnected(false);
    await harness.enqueueUpload({ draftName: 'job' });
    await harness.queue.drafts.save('job', { employer: 'Peña' });
    await harness.restart();
    expect(harness.queue.drafts.getAll()).toHaveProperty('job');
  });
});

describe('page files', () => {
  test('deletes the pages of a sent item', async () => {
    await harness.enqueueUpload();
    expect(await listPages()).toEqual([]);
  });

  test('deletes the pages of a discarded item', async () => {
    server.mode = 'invalid';
    await harness.queue.discard(await harness.enqueueUpload());
    expect(await listPages()).toEqual([]);
  });

  test('deletes at launch only the pages without a draft or an item', async () => {
    await harness.setConnected(false);
    await harness.enqueueUpload();
    await harness.queue.drafts.save('upload.1', {
      pages: [await harness.createPage()],
    });
    await harness.createPage();
    await harness.restart();
    expect(await listPages()).toEqual(['page-1.jpg', 'page-2.jpg']);
  });
});

describe('editing', () => {
  const editAfterFailure = async mode => {
    server.mode = mode;
    const replacesId = await harness.enqueueUpload({ caseNumber: 'original' });
    server.mode = 'ok';
    return harness.enqueueUpload({ caseNumber: 'edited', replacesId });
  };

  test('sends the edit of an item that never arrived', async () => {
    await editAfterFailure('unreachable');
    expect(server.records).toMatchObject([{ caseNumber: 'edited' }]);
  });

  test('reports a conflict for an edit after a lost response', async () => {
    await editAfterFailure('lostResponse');
    expect(server.records).toMatchObject([{ caseNumber: 'original' }]);
    expect(harness.getItems()[0].error.code).toBe('idempotency_conflict');
  });

  test('sends a conflicting edit as a second record on request', async () => {
    await harness.queue.sendAsNew(await editAfterFailure('lostResponse'));
    await advanceTime();
    expect(server.records).toMatchObject([
      { caseNumber: 'original' },
      { caseNumber: 'edited' },
    ]);
  });

  test('sends a held item only after its release', async () => {
    await harness.setConnected(false);
    const release = harness.queue.hold(await harness.enqueueUpload());
    await harness.setConnected(true);
    expect(server.requests).toHaveLength(0);
    release();
    await advanceTime();
    expect(server.records).toHaveLength(1);
  });

  test.each([
    ['lostResponse', true],
    ['busy', true],
    ['invalid', false],
  ])('after %s, sets mayBeStored to %s', async (mode, mayBeStored) => {
    server.mode = mode;
    await harness.enqueueUpload();
    expect(harness.getItems()).toMatchObject([{ mayBeStored }]);
  });
});
