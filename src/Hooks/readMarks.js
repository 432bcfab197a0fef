import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useNotices } from '../Context/NoticesContext';
import { trimToFirstPage } from '../Controllers/Notices/queryData';
import { usePagedQuery } from './queries';

/** usePagedQuery whose `items` and `firstPage` include the read marks that the server does not have yet. */
export const useMarkedPagedQuery = ({ applyMarks, ...options }) => {
  const query = usePagedQuery(options);
  const { subscribe, getMarks } = useNotices().readMarkQueue;
  const marks = useSyncExternalStore(subscribe, getMarks);
  const markedList = useMemo(() => {
    if (!query.data || marks.length === 0) {
      return null;
    }
    const pages = applyMarks(query.data.pages, marks);
    return { items: pages.flatMap(page => page.items), firstPage: pages[0] };
  }, [applyMarks, marks, query.data]);
  return { ...query, ...markedList };
};

export const useTrimOnUnmount = queryKey => {
  const queryClient = useQueryClient();
  useEffect(
    () => () => trimToFirstPage(queryClient, queryKey),
    [queryClient, queryKey],
  );
};
