import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { useIsConnected } from '../../Hooks/queries';
import { useCurrentTime } from '../../Hooks/useCurrentTime';
import { formatDate, isToday } from '../../Utils/dates';
import { MINUTE_MS } from '../../Utils/durations';
import { AppText } from '../AppText';
import { Notice } from '../Notice';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

const getResponse = query => query.firstPage ?? query.data;

/** Stands in for a query that has no data yet: a skeleton, or its error with Retry. */
export const QueryPlaceholder = ({ query }) =>
  query.error && !query.isFetching ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );

/** Explains why the data on screen may be old. It renders nothing while the data is current. */
export const ConnectionBanner = ({ query }) => {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  if (!isConnected || query.error?.isUnreachable) {
    return (
      <Notice
        tone="warning"
        icon="cloud-off-outline"
        title={t('states.offlineTitle')}
        message={t('states.savedData')}
        isAnnounced
      />
    );
  }
  if (getResponse(query)?.stale || query.error?.code === 'agency_unavailable') {
    return (
      <Notice
        tone="warning"
        icon="cloud-alert-outline"
        title={t('states.agencyDownTitle')}
        message={t('states.agencyDown')}
        isAnnounced
      />
    );
  }
  return query.error ? (
    <Notice
      tone="warning"
      title={t('states.refreshFailedTitle')}
      message={t('states.savedData')}
      isAnnounced
    />
  ) : null;
};

export const LastUpdated = ({ query }) => {
  const { t } = useTranslation();
  const now = useCurrentTime(MINUTE_MS);
  const { stale, syncedAt } = getResponse(query);
  const updatedAt = moment(stale ? syncedAt : query.dataUpdatedAt);
  const minuteCount = moment(now).diff(updatedAt, 'minutes');
  let text = t('states.updatedAt', {
    when: formatDate(
      updatedAt,
      isToday(updatedAt) ? 'todayAtTime' : 'dateAtTime',
    ),
  });
  if (minuteCount < 1) {
    text = t('states.updatedJustNow');
  } else if (minuteCount < 60) {
    text = t('states.updatedMinutesAgo', { count: minuteCount });
  }
  return (
    <AppText variant="caption" color="secondaryText" isCentered>
      {text}
    </AppText>
  );
};

/** Surrounds children with the states of query. children render only when it has data. */
export const QueryContent = ({ query, children }) =>
  query.data ? (
    <>
      <ConnectionBanner query={query} />
      {children}
      <LastUpdated query={query} />
    </>
  ) : (
    <QueryPlaceholder query={query} />
  );
