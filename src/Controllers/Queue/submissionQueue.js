import { itemsChanged } from '../../Redux/queueSlice';
import { selectUserId } from '../../Redux/sessionSlice';
import { createDeviceError } from '../../Utils/deviceErrors';
import { createId } from '../../Utils/ids';
import { createDraftStore } from './draftStore';
import { createPersistentValue } from './persistentValue';
import { startQueueSender } from './queueSender';

/**
 * @typedef {object} QueueItem
 * @property {string} id Also the idempotency key.
 * @property {'upload' | 'report'} kind
 * @property {'queued' | 'uploading' | 'failed'} status
 * @property {object} content {caseNumber, docType, requestId, pages} or {caseNumber, category, payload}.
 * @property {string} savedAt
 * @property {{code: string, fields: object, retryAt?: string, isTransient: boolean} | null} error
 * @property {boolean} mayBeStored True once an attempt has ended without a definite answer.
 * @property {number} failureCount
 * @property {number} backoffUntil
 * @property {string} [draftName] Set until the removal of the item's draft is stored.
 */

const LOAD_RETRY_DELAY_MS = 5000;

const buildItem = fields => ({
  status: 'queued',
  savedAt: new Date().toISOString(),
  error: null,
  mayBeStored: false,
  failureCount: 0,
  backoffUntil: 0,
  ...fields,
});

const restoreItems = storedItems =>
  (storedItems ?? []).map(item =>
    item.status === 'uploading' ? { ...item, status: 'queued' } : item,
  );

const updateById = (id, fields) => current =>
  current.map(item => (item.id === id ? { ...item, ...fields } : item));

/**
 * The uploads and reports of one account that the server has not acknowledged, with their drafts and
 * page files. docs/queue.md describes the states.
 *
 * @param {object} options
 * @param {(kind: string, record: object) => void} options.onSent Runs before the item leaves the queue.
 */
export const createSubmissionQueue = ({ account, store, device, onSent }) => {
  const { userId, storage } = account;
  const drafts = createDraftStore(storage);
  const items = createPersistentValue({
    storage,
    name: 'queue',
    restore: restoreItems,
  });
  const heldIds = new Set();
  let sender = null;

  const findItem = id => items.get()?.find(item => item.id === id);

  const publishItems = () => {
    if (selectUserId(store.getState()) === userId) {
      store.dispatch(itemsChanged(items.get()));
    }
  };

  /** Deletes those of pages that no item or draft refers to. The next launch repeats a failed deletion. */
  const releasePages = async (pages = []) => {
    const referencedPages = [
      ...items.get().map(item => item.content),
      ...Object.values(drafts.getAll()),
    ].flatMap(owner => owner?.pages ?? []);
    await Promise.allSettled(
      pages
        .filter(page => !referencedPages.includes(page))
        .map(page => device.files.deletePage(userId, page)),
    );
  };

  const deleteOrphanedPages = async () =>
    releasePages(await device.files.listPages(userId));

  // A draft that outlived its item could be sent a second time.
  const removeDraftOf = async ({ id, draftName }) => {
    if (draftName && (await drafts.remove(draftName))) {
      await items.apply(updateById(id, { draftName: undefined }));
    }
  };

  const load = async () => {
    await Promise.all([items.load(), drafts.load()]);
    await Promise.all(items.get().map(removeDraftOf));
  };

  const commit = async update => {
    try {
      await drafts.load();
      await items.commit(update);
    } catch (error) {
      throw createDeviceError('storage_failed', error);
    }
  };

  /** Keeps an item from being sent until the returned function is called. */
  const hold = id => {
    heldIds.add(id);
    return () => {
      heldIds.delete(id);
      sender?.sendDueItems();
    };
  };

  /** Loads the queue and starts sending. Returns the function that stops it. */
  const start = () => {
    const unsubscribe = items.subscribe(publishItems);
    let isStopped = false;
    let loadTimer;
    const loadAndSend = async () => {
      const [{ status }] = await Promise.allSettled([load()]);
      if (isStopped) {
        return;
      }
      if (status === 'rejected') {
        loadTimer = setTimeout(loadAndSend, LOAD_RETRY_DELAY_MS);
        return;
      }
      sender = startQueueSender({
        userId,
        store,
        device,
        items,
        isHeld: id => heldIds.has(id),
        onSent,
        releasePages,
      });
      await Promise.allSettled([
        deleteOrphanedPages(),
        device.files.deleteOrphanedImages(),
      ]);
    };
    loadAndSend();
    return () => {
      isStopped = true;
      clearTimeout(loadTimer);
      sender?.stop();
      unsubscribe();
    };
  };

  /**
   * Stores an item, removes the draft named draftName, and resolves to the item's id.
   *
   * An edit keeps the key of replacesId, even if that item has left the queue. If the server has the
   * earlier version, it answers `idempotency_conflict` instead of storing a second record.
   */
  const enqueue = async ({ kind, content, replacesId, draftName }) => {
    const id = replacesId ?? createId();
    const replacedItem = findItem(id);
    const item = buildItem({ id, kind, content: { ...content }, draftName });
    await commit(current => [
      ...current.filter(other => other.id !== id),
      {
        ...item,
        mayBeStored: current.some(
          other => other.id === id && other.mayBeStored,
        ),
      },
    ]);
    await removeDraftOf(item);
    await releasePages(replacedItem?.content.pages);
    return id;
  };

  const retry = async id => {
    if (findItem(id)?.status === 'failed') {
      await items.apply(updateById(id, { status: 'queued', error: null }));
    }
  };

  /** Sends an item that got `idempotency_conflict` as a second record. Resolves to its new id. */
  const sendAsNew = async id => {
    const fields = buildItem({ id: createId() });
    await commit(updateById(id, fields));
    return fields.id;
  };

  const discard = async id => {
    const pages = findItem(id)?.content.pages;
    await commit(current => current.filter(item => item.id !== id));
    await releasePages(pages);
  };

  return {
    drafts,
    start,
    resume: () => sender?.skipBackoff(),
    enqueue,
    retry,
    sendAsNew,
    discard,
    hold,
    releasePages,
  };
};
