import { listAlerts } from '../API/alerts';
import { usePagedQuery } from './queries';

export const useUnreadAlertCount = () =>
  usePagedQuery({ queryKey: ['alerts'], request: listAlerts }).firstPage
    ?.unreadCount ?? 0;
