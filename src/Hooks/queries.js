import {
  onlineManager,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useMemo, useSyncExternalStore } from 'react';

/**
 * Reads one resource with its ETag, and keeps it in the encrypted offline cache.
 *
 * @param {object} options Any useQuery option, and:
 * @param {(options: object) => Promise<object>} options.request An API function that takes getJson's options.
 */
export const useCachedQuery = ({ queryKey, request, ...options }) =>
  useQuery({
    queryKey,
    queryFn: ({ client }) =>
      request({ previous: client.getQueryData(queryKey) }),
    meta: { isPersisted: true },
    ...options,
  });

/**
 * useCachedQuery for a list with `nextCursor`. The result adds `items` and `firstPage`.
 *
 * @param {object} options Any useInfiniteQuery option, and:
 * @param {object} [options.params] Query parameters, which queryKey must also contain.
 */
export const usePagedQuery = ({ queryKey, request, params, ...options }) => {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ client, pageParam: cursor }) =>
      request({
        params: { ...params, cursor },
        previous: cursor ? undefined : client.getQueryData(queryKey)?.pages[0],
      }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    meta: { isPersisted: true },
    ...options,
  });
  const items = useMemo(
    () => query.data?.pages.flatMap(page => page.items) ?? [],
    [query.data],
  );
  return { ...query, items, firstPage: query.data?.pages[0] };
};

const subscribeToConnection = listener => onlineManager.subscribe(listener);
const getIsConnected = () => onlineManager.isOnline();

/** Whether the phone reports a connection, which may still carry no data. */
export const useIsConnected = () =>
  useSyncExternalStore(subscribeToConnection, getIsConnected);
