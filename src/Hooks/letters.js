import { useQuery, useQueryClient } from '@tanstack/react-query';
import { getLetter, getLetterPdfPath, listLetters } from '../API/letters';
import { useNotices } from '../Context/NoticesContext';
import { findCachedItem } from '../Controllers/Notices/queryData';
import {
  ALL_ALERTS_QUERY_KEY,
  LETTERS_QUERY_KEY,
} from '../Controllers/Notices/queryKeys';
import { applyLetterMarks } from '../Controllers/Notices/readMarks';
import { useDownload } from './downloads';
import { usePagedQuery } from './queries';
import { useMarkedPagedQuery, useTrimOnUnmount } from './readMarks';
import { useHasFullAccess } from './user';

/** Keeps the list of letters in the offline cache, even if Letters is never opened. It causes no render. */
export const useLettersPrefetch = () => {
  usePagedQuery({
    queryKey: LETTERS_QUERY_KEY,
    request: listLetters,
    enabled: useHasFullAccess(),
    notifyOnChangeProps: [],
  });
};

export const useLettersQuery = () => {
  useTrimOnUnmount(LETTERS_QUERY_KEY);
  return useMarkedPagedQuery({
    queryKey: LETTERS_QUERY_KEY,
    request: listLetters,
    applyMarks: applyLetterMarks,
  });
};

/** The result adds `letter`, which falls back to the cached list unless the server has refused the letter. */
export const useLetterQuery = id => {
  const queryClient = useQueryClient();
  const query = useQuery({
    queryKey: ['letter', id],
    queryFn: () => getLetter(id),
    gcTime: 0,
  });
  const isRefused = query.error && !query.error.isTransient;
  const letter =
    query.data ??
    findCachedItem(queryClient, LETTERS_QUERY_KEY, item => item.id === id);
  return { ...query, letter: isRefused ? undefined : letter };
};

export const useLetterPdf = (id, fileName) =>
  useDownload(getLetterPdfPath(id), fileName);

/** Returns a function that marks a letter read, and the alert that announced it. */
export const useMarkLetterRead = () => {
  const queryClient = useQueryClient();
  const { addMark } = useNotices().readMarkQueue;
  return id => {
    addMark({ kind: 'letter', id });
    const alert = findCachedItem(
      queryClient,
      ALL_ALERTS_QUERY_KEY,
      item => item.letterId === id && !item.read,
    );
    if (alert) {
      addMark({ kind: 'alert', id: alert.id });
    }
  };
};
