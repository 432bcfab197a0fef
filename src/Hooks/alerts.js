import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  listAlertPreferences,
  listAlerts,
  updateAlertPreference,
} from '../API/alerts';
import { useNotices } from '../Context/NoticesContext';
import {
  ALERT_PREFERENCES_QUERY_KEY,
  ALL_ALERTS_QUERY_KEY,
  UNREAD_ALERTS_QUERY_KEY,
} from '../Controllers/Notices/queryKeys';
import { applyAlertMarks } from '../Controllers/Notices/readMarks';
import { USER_QUERY_KEY } from '../Controllers/Session/account';
import { useCachedQuery } from './queries';
import { useMarkedPagedQuery, useTrimOnUnmount } from './readMarks';

const ALERT_LIST = { request: listAlerts, applyMarks: applyAlertMarks };

const useAllAlertsQuery = () =>
  useMarkedPagedQuery({ ...ALERT_LIST, queryKey: ALL_ALERTS_QUERY_KEY });

export const useUnreadAlertCount = () =>
  useAllAlertsQuery().firstPage?.unreadCount ?? 0;

const isUnread = alert => !alert.read;

/**
 * Returns the alerts to list and the query that pages them. The unread filter reads the full list,
 * which works offline, and asks the server only when unread alerts lie beyond its loaded pages.
 */
export const useAlertList = ({ isUnreadOnly }) => {
  const allQuery = useAllAlertsQuery();
  useTrimOnUnmount(ALL_ALERTS_QUERY_KEY);
  const unreadCount = allQuery.firstPage?.unreadCount ?? 0;
  const needsUnreadQuery =
    isUnreadOnly && allQuery.items.filter(isUnread).length < unreadCount;
  const unreadQuery = useMarkedPagedQuery({
    ...ALERT_LIST,
    queryKey: UNREAD_ALERTS_QUERY_KEY,
    params: { unread: true },
    enabled: needsUnreadQuery,
    meta: { isPersisted: false },
    gcTime: 0,
  });
  const source = needsUnreadQuery && unreadQuery.data ? unreadQuery : allQuery;
  const alerts = useMemo(
    () => (isUnreadOnly ? source.items.filter(isUnread) : source.items),
    [isUnreadOnly, source.items],
  );

  let query = source;
  if (needsUnreadQuery && alerts.length === 0) {
    query = unreadQuery;
  } else if (isUnreadOnly && source === allQuery) {
    query = { ...allQuery, hasNextPage: false };
  }
  return { query, alerts, unreadCount, newestAlert: allQuery.items[0] };
};

export const useAlertReadMarks = () => {
  const { addMark } = useNotices().readMarkQueue;
  return {
    markRead: ({ id, read }) => !read && addMark({ kind: 'alert', id }),
    markReadThrough: ({ id, createdAt }) =>
      addMark({ kind: 'alertsThrough', id, createdAt }),
  };
};

/** The result adds `preferences`, which include the changes that are being saved. */
export const useAlertPreferencesQuery = () => {
  const query = useCachedQuery({
    queryKey: ALERT_PREFERENCES_QUERY_KEY,
    request: listAlertPreferences,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: ALERT_PREFERENCES_QUERY_KEY, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  const preferences = (query.data?.items ?? []).map(preference =>
    Object.assign(
      { ...preference },
      ...pendingChanges.filter(({ type }) => type === preference.type),
    ),
  );
  return { ...query, preferences };
};

/** A mutation whose variables are a `type` and the channels to change. Changes are sent one at a time, in order. */
export const useUpdateAlertPreference = ({ onError }) => {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: ALERT_PREFERENCES_QUERY_KEY,
    scope: { id: 'alertPreferences' },
    mutationFn: change => {
      const { items } = queryClient.getQueryData(ALERT_PREFERENCES_QUERY_KEY);
      const saved = items.find(({ type }) => type === change.type);
      return updateAlertPreference({ ...saved, ...change });
    },
    onSuccess: async response => {
      await queryClient.cancelQueries({
        queryKey: ALERT_PREFERENCES_QUERY_KEY,
      });
      queryClient.setQueryData(ALERT_PREFERENCES_QUERY_KEY, response);
      queryClient.setQueryData(USER_QUERY_KEY, user =>
        user.paperless === response.paperless
          ? user
          : { ...user, paperless: response.paperless, etag: undefined },
      );
    },
    onError,
  });
};
