import { markAlertRead, markAlertsReadThrough } from '../../API/alerts';
import { markLetterRead } from '../../API/letters';
import { ALERTS_QUERY_KEY, LETTERS_QUERY_KEY } from './queryKeys';
import { applyAlertMarks, applyLetterMarks } from './readMarks';

const STORAGE_KEY = 'readMarks';
const UNAUTHORIZED = 401;

const ALERT_LIST = { queryKey: ALERTS_QUERY_KEY, applyMarks: applyAlertMarks };
const MARK_KINDS = {
  alert: { ...ALERT_LIST, request: markAlertRead },
  alertsThrough: { ...ALERT_LIST, request: markAlertsReadThrough },
  letter: {
    queryKey: LETTERS_QUERY_KEY,
    applyMarks: applyLetterMarks,
    request: markLetterRead,
  },
};

/**
 * Holds the account's read marks, across restarts, until the server has them.
 *
 * @param {import('../Session/account').Account} account
 */
export const createReadMarkQueue = ({ storage, queryClient }) => {
  const listeners = new Set();
  /** @type {import('./readMarks').ReadMark[]} */
  let marks = [];
  let isStarted = false;
  let isSending = false;

  const setMarks = nextMarks => {
    marks = nextMarks;
    listeners.forEach(listener => listener());
  };

  const restoration = storage.getItem(STORAGE_KEY).then(
    storedMarks => setMarks([...(storedMarks ?? []), ...marks]),
    // Unreadable marks are discarded: their items show as unread again.
    () => storage.removeItem(STORAGE_KEY),
  );

  const saveMarks = async () => {
    await restoration;
    // If the write fails, the marks in memory are still sent.
    await Promise.allSettled([storage.setItem(STORAGE_KEY, marks)]);
  };

  /** Resolves to false if mark must be sent again. Any other refusal, such as for a deleted alert, is final. */
  const sendMark = async mark => {
    const { request, queryKey, applyMarks } = MARK_KINDS[mark.kind];
    try {
      await request(mark.id);
    } catch (error) {
      return !error.isTransient && error.status !== UNAUTHORIZED;
    }
    queryClient.setQueriesData(
      { queryKey },
      data => data && { ...data, pages: applyMarks(data.pages, [mark]) },
    );
    // A response that is in flight may predate the mark.
    queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
    return true;
  };

  const sendMarks = async () => {
    await restoration;
    if (isSending) {
      return;
    }
    isSending = true;
    // After `stop`, the API client may hold another account's token.
    while (isStarted && marks.length > 0 && (await sendMark(marks[0]))) {
      setMarks(marks.slice(1));
      await saveMarks();
    }
    isSending = false;
  };

  return {
    getMarks: () => marks,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** @param {import('./readMarks').ReadMark} mark */
    addMark: async mark => {
      if (!marks.some(({ kind, id }) => kind === mark.kind && id === mark.id)) {
        setMarks([...marks, mark]);
        await saveMarks();
      }
      await sendMarks();
    },
    /** Sends marks now, and again whenever a successful fetch shows that the server is reachable. Returns `stop`. */
    start: () => {
      isStarted = true;
      sendMarks();
      const unsubscribe = queryClient
        .getQueryCache()
        .subscribe(({ action }) => {
          if (action?.type === 'success' && !action.manual) {
            sendMarks();
          }
        });
      return () => {
        isStarted = false;
        unsubscribe();
      };
    },
  };
};
