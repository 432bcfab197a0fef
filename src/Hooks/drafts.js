import { useCallback, useSyncExternalStore } from 'react';
import { showToast } from '../Components/Toasts';
import { i18n } from '../Locales/i18n';
import { useSubmissionQueue } from './queue';

/** Returns every draft by name, or undefined while they load. */
export const useAllDrafts = () => {
  const { drafts } = useSubmissionQueue();
  return useSyncExternalStore(drafts.subscribe, drafts.getAll);
};

const reportFailedWrite = isStored => {
  if (!isStored) {
    showToast(i18n.t('errors.storage_failed'), 'error');
  }
  return isStored;
};

/**
 * One encrypted draft of the account; `draft` is null when there is none. saveDraft and clearDraft
 * are stable, take effect at once, show a failed write, and resolve to whether it was stored.
 * Pass name to enqueue as `draftName`, so that a crash cannot leave both the draft and its item.
 */
export const useDraft = name => {
  const { drafts } = useSubmissionQueue();
  const allDrafts = useAllDrafts();
  return {
    isLoading: allDrafts === undefined,
    draft: allDrafts?.[name] ?? null,
    saveDraft: useCallback(
      draft => drafts.save(name, draft).then(reportFailedWrite),
      [drafts, name],
    ),
    clearDraft: useCallback(
      () => drafts.remove(name).then(reportFailedWrite),
      [drafts, name],
    ),
  };
};
