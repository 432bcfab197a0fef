import { listAlertPreferences } from '../../API/alerts';
import { findCachedItem } from './queryData';
import { ALL_ALERTS_QUERY_KEY } from './queryKeys';

/** Resolves to whether push is on for any of alertIds. It counts as on when the type or the preferences are unknown. */
export const hasPushEnabled = async (queryClient, alertIds) => {
  const preferences = await listAlertPreferences().catch(() => null);
  return alertIds.some(id => {
    const alert = findCachedItem(
      queryClient,
      ALL_ALERTS_QUERY_KEY,
      item => item.id === id,
    );
    return (
      preferences?.items.find(({ type }) => type === alert?.type)?.push ?? true
    );
  });
};
