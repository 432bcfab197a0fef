import { getEventsUrl, registerPushToken } from '../../API/alerts';

const COALESCE_WINDOW_MS = 150;
const REFRESH_INTERVAL_MS = 1000;

const refetchAllQueries = async queryClient => {
  // Invalidation restarts a refetch but joins a first fetch, whose response may predate the event.
  const firstFetches = queryClient.getQueryCache().findAll({
    fetchStatus: 'fetching',
    predicate: query => query.state.data === undefined,
  });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({
    predicate: query => firstFetches.includes(query),
  });
};

/**
 * Refetches the account's queries when pushService reports a change. A burst of events causes one
 * refetch, and events during a refetch cause one more.
 *
 * @param {object} options
 * @param {import('./socketPushService').PushService} options.pushService
 * @param {(alertIds: string[]) => void} options.onAlerts Runs after the refetch that followed new alerts.
 * @returns {() => void} Stops the updates.
 */
export const startLiveUpdates = ({
  pushService,
  queryClient,
  token,
  onAlerts,
}) => {
  let pendingEvents = [];
  let timer = null;
  let isStopped = false;
  let unsentDeviceToken = null;

  const sendDeviceToken = async () => {
    const deviceToken = unsentDeviceToken;
    unsentDeviceToken = null;
    if (deviceToken) {
      await registerPushToken(deviceToken).catch(() => {
        // The next refresh retries.
        unsentDeviceToken = deviceToken;
      });
    }
  };

  const refresh = async () => {
    if (pendingEvents.length === 0) {
      timer = null;
      return;
    }
    const alertIds = pendingEvents
      .filter(event => event.type === 'alert')
      .map(event => event.id);
    pendingEvents = [];
    sendDeviceToken();
    await refetchAllQueries(queryClient);
    if (isStopped) {
      return;
    }
    if (alertIds.length > 0) {
      onAlerts(alertIds);
    }
    timer = setTimeout(refresh, REFRESH_INTERVAL_MS);
  };

  const unsubscribe = pushService.onMessage(event => {
    pendingEvents.push(event);
    timer ??= setTimeout(refresh, COALESCE_WINDOW_MS);
  });
  pushService.register({ url: getEventsUrl(), token }).then(deviceToken => {
    unsentDeviceToken = isStopped ? null : deviceToken;
    sendDeviceToken();
  });

  return () => {
    isStopped = true;
    clearTimeout(timer);
    unsubscribe();
    pushService.unregister();
  };
};
