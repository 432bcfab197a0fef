import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useAccount } from '../../Context/AccountContext';
import { useDevice } from '../../Context/DeviceContext';
import { capturePages, MAX_PAGE_COUNT } from '../../Controllers/pageCapture';
import { useDraft } from '../../Hooks/drafts';
import { useQueueHold, useSubmissionQueue } from '../../Hooks/queue';
import { applyChoice, movePage } from './uploadDrafts';

/**
 * Edits one upload draft, and stores each change.
 *
 * @param {import('./uploadDrafts').UploadDraft} initialDraft
 */
export const useUploadDraft = initialDraft => {
  const { name, replacesId } = initialDraft;
  const navigation = useNavigation();
  const device = useDevice();
  const { userId } = useAccount();
  const { drafts, enqueue, releasePages } = useSubmissionQueue();
  const { draft: storedDraft, saveDraft } = useDraft(name);
  // Shown while nothing is stored: before the first change, and after Send.
  const [fallbackDraft, setFallbackDraft] = useState(initialDraft);
  const draft = storedDraft ?? fallbackDraft;
  useQueueHold(replacesId);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (drafts.getAll()[name]?.pages.length === 0) {
          drafts.remove(name);
        }
      }),
    [navigation, drafts, name],
  );

  const updateDraft = async update => {
    const previousDraft = drafts.getAll()[name] ?? draft;
    if (await saveDraft(update(previousDraft))) {
      await releasePages(previousDraft.pages);
    }
  };

  const updatePages = update =>
    updateDraft(current => ({ ...current, pages: update(current.pages) }));

  const capture = useMutation({
    mutationFn: async ({ source, replacedPage }) => {
      // Android may end the process while the camera is open. An edit's item is stored already.
      if (!replacesId) {
        await updateDraft(current => current);
      }
      await capturePages({
        device,
        userId,
        source,
        maxCount: replacedPage ? 1 : MAX_PAGE_COUNT - draft.pages.length,
        onPage: page =>
          updatePages(pages =>
            replacedPage
              ? pages.map(other => (other === replacedPage ? page : other))
              : [...pages, page],
          ),
      });
    },
  });

  const submission = useMutation({
    mutationFn: () => {
      const { caseNumber, docType, requestId, pages } = draft;
      setFallbackDraft(draft);
      return enqueue({
        kind: 'upload',
        content: { caseNumber, docType, requestId, pages },
        replacesId,
        draftName: name,
      });
    },
  });

  // isPending lags a tap by one render, in which a second tap would enqueue the draft again.
  const isBusy = useRef(false);
  const runExclusively = (mutation, variables, options) => {
    if (!isBusy.current) {
      isBusy.current = true;
      mutation.mutate(variables, {
        ...options,
        onSettled: () => {
          isBusy.current = false;
        },
      });
    }
  };

  return {
    draft,
    isCapturing: capture.isPending,
    captureError: capture.error,
    isSending: submission.isPending || submission.isSuccess,
    sendError: submission.error,
    addPages: source => runExclusively(capture, { source }),
    retakePage: (replacedPage, source) =>
      runExclusively(capture, { source, replacedPage }),
    send: onSuccess => runExclusively(submission, undefined, { onSuccess }),
    saveChoice: choice => updateDraft(current => applyChoice(current, choice)),
    movePage: (page, index) =>
      updatePages(pages => movePage(pages, page, index)),
    removePage: page => {
      if (capture.isError) {
        capture.reset();
      }
      return updatePages(pages => pages.filter(other => other !== page));
    },
  };
};
