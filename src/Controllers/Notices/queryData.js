import { hashKey } from '@tanstack/react-query';

/** Finds an item in the cached pages of a usePagedQuery. */
export const findCachedItem = (queryClient, queryKey, predicate) =>
  queryClient
    .getQueryData(queryKey)
    ?.pages.flatMap(page => page.items)
    .find(predicate);

/** Calls listener(data, previousData) when a query's existing data is replaced. Returns the unsubscribe function. */
export const subscribeToQueryData = (queryClient, queryKey, listener) => {
  const queryHash = hashKey(queryKey);
  let currentData = queryClient.getQueryData(queryKey);
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryHash !== queryHash || !query.state.data) {
      return;
    }
    const previousData = currentData;
    currentData = query.state.data;
    if (previousData && previousData !== currentData) {
      listener(currentData, previousData);
    }
  });
};

/** Drops a list's later pages, because a refetch requests every cached page in sequence. */
export const trimToFirstPage = (queryClient, queryKey) => {
  const state = queryClient.getQueryState(queryKey);
  if (state?.data?.pages.length > 1) {
    queryClient.setQueryData(
      queryKey,
      {
        pages: state.data.pages.slice(0, 1),
        pageParams: state.data.pageParams.slice(0, 1),
      },
      { updatedAt: state.dataUpdatedAt },
    );
  }
};
