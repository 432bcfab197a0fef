import { itemSent, progressChanged } from '../../Redux/queueSlice';
import { selectToken, selectUserId } from '../../Redux/sessionSlice';
import { describeFailure, getDueTime } from './retryPolicy';
import { sendItem } from './sendItem';

// Each kind sends one item at a time, so a slow upload never delays a report.
const KINDS = ['report', 'upload'];

/** Sends the due items of one account's queue, from its creation until stop. */
export const startQueueSender = ({
  userId,
  store,
  device,
  items,
  isHeld,
  onSent,
  releasePages,
}) => {
  const attemptsByKind = new Map();
  let isStopped = false;
  let isConnected = false;
  let lastToken = null;
  let rejectedToken = null;
  let retryTimer;

  const isActive = () =>
    !isStopped && selectUserId(store.getState()) === userId;

  const getToken = () => (isActive() ? selectToken(store.getState()) : null);

  // An edit replaces `content`, which makes the outcome of an earlier attempt irrelevant.
  const isCurrent = item =>
    isActive() && items.get().some(({ content }) => content === item.content);

  const updateItem = (item, fields) =>
    items.apply(current =>
      current.map(other =>
        other.content === item.content ? { ...other, ...fields } : other,
      ),
    );

  const reportProgress = (item, fraction) =>
    isCurrent(item) &&
    store.dispatch(progressChanged({ id: item.id, fraction }));

  const completeItem = async (item, record) => {
    onSent(item.kind, record);
    store.dispatch(itemSent({ id: item.id, recordId: record.id }));
    const isRemovalStored = await items.apply(current =>
      current.filter(({ content }) => content !== item.content),
    );
    // Otherwise the next launch repeats the request, which needs the same pages.
    if (isRemovalStored) {
      await releasePages(item.content.pages);
    }
  };

  const runAttempt = async (item, token, abortController) => {
    reportProgress(item, 0);
    await updateItem(item, {
      status: 'uploading',
      error: null,
      mayBeStored: true,
    });
    let record;
    try {
      record = await sendItem(item, {
        token,
        abortController,
        getPagePart: page => device.files.getPagePart(userId, page),
        onProgress: fraction => reportProgress(item, fraction),
      });
    } catch (error) {
      const failure = describeFailure(item, error);
      if (failure.status === 'queued') {
        rejectedToken = token;
      }
      if (isCurrent(item)) {
        await updateItem(item, failure);
      }
      return;
    }
    if (isCurrent(item)) {
      await completeItem(item, record);
    }
  };

  const startAttempt = (item, token) => {
    const abortController = new AbortController();
    attemptsByKind.set(item.kind, { item, abortController });
    runAttempt(item, token, abortController).finally(() => {
      attemptsByKind.delete(item.kind);
      sendDueItems();
    });
  };

  const listWaitingItems = kind =>
    attemptsByKind.has(kind)
      ? []
      : items.get().filter(item => item.kind === kind && !isHeld(item.id));

  const sendDueItems = () => {
    const token = getToken();
    clearTimeout(retryTimer);
    if (!isConnected || !token || token === rejectedToken) {
      return;
    }
    for (const kind of KINDS) {
      // Sorting by due time lets a new item pass one that keeps stalling.
      const [dueItem] = listWaitingItems(kind)
        .filter(item => getDueTime(item) <= Date.now())
        .sort((first, second) => getDueTime(first) - getDueTime(second));
      if (dueItem) {
        startAttempt(dueItem, token);
      }
    }
    const nextDueTime = Math.min(
      ...KINDS.flatMap(listWaitingItems).map(getDueTime),
    );
    // startAttempt re-enters this function through the subscription to items.
    clearTimeout(retryTimer);
    if (nextDueTime !== Infinity) {
      retryTimer = setTimeout(sendDueItems, nextDueTime - Date.now());
    }
  };

  const skipBackoff = () => {
    if (isActive() && items.get().length > 0) {
      items.apply(current =>
        current.map(item => ({ ...item, backoffUntil: 0 })),
      );
    }
  };

  const abortObsoleteAttempts = () =>
    attemptsByKind.forEach(
      ({ item, abortController }) => isCurrent(item) || abortController.abort(),
    );

  const handleTokenChange = () => {
    const token = getToken();
    if (token !== lastToken) {
      lastToken = token;
      abortObsoleteAttempts();
      skipBackoff();
    }
  };

  const subscriptions = [
    items.subscribe(() => {
      abortObsoleteAttempts();
      sendDueItems();
    }),
    store.subscribe(handleTokenChange),
    device.network.subscribe(hasConnection => {
      isConnected = hasConnection;
      if (isConnected) {
        skipBackoff();
      }
    }),
  ];
  handleTokenChange();

  return {
    sendDueItems,
    skipBackoff,
    stop: () => {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      clearTimeout(retryTimer);
      abortObsoleteAttempts();
    },
  };
};
