import { createReport } from '../../API/reports';
import { createUpload } from '../../API/uploads';
import { createDeviceError } from '../../Utils/deviceErrors';
import { getStallTimeoutMs } from './retryPolicy';

const postItem = async ({ kind, content, savedAt }, getPagePart, options) => {
  if (kind === 'report') {
    return createReport({ ...content, savedAt }, options);
  }
  const pageParts = await Promise.all(content.pages.map(getPagePart));
  if (pageParts.includes(null)) {
    throw createDeviceError('page_missing');
  }
  return createUpload({ ...content, savedAt, pageParts }, options);
};

/** Makes one attempt, and resolves to the server's record. It aborts when no byte moves for the stall timeout. */
export const sendItem = async (
  item,
  { token, abortController, getPagePart, onProgress },
) => {
  let stallTimer;
  let isSettled = false;
  const restartStallTimer = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(
      () => abortController.abort(),
      getStallTimeoutMs(item.failureCount),
    );
  };
  restartStallTimer();
  try {
    return await postItem(item, getPagePart, {
      idempotencyKey: item.id,
      token,
      signal: abortController.signal,
      onProgress: fraction => {
        // axios throttles progress events, so one can arrive after the response.
        if (!isSettled) {
          restartStallTimer();
          onProgress(fraction);
        }
      },
    });
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
  }
};
