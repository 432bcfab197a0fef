import { useEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useAccount } from '../../Context/AccountContext';
import { useDevice } from '../../Context/DeviceContext';
import { NoticesContext } from '../../Context/NoticesContext';
import { startLiveUpdates } from '../../Controllers/Notices/liveUpdates';
import { hasPushEnabled } from '../../Controllers/Notices/pushPreference';
import { subscribeToQueryData } from '../../Controllers/Notices/queryData';
import { createReadMarkQueue } from '../../Controllers/Notices/readMarkQueue';
import { observeRevokedCases } from '../../Controllers/Notices/revokedCases';
import { USER_QUERY_KEY } from '../../Controllers/Session/account';
import { CASES_QUERY_KEY } from '../../Hooks/cases';
import { i18n } from '../../Locales/i18n';
import { selectToken } from '../../Redux/sessionSlice';
import { showToast } from '../Toasts';

const observeUserChanges = queryClient =>
  subscribeToQueryData(queryClient, USER_QUERY_KEY, (user, previousUser) => {
    if (previousUser.paperless && !user.paperless) {
      showToast(i18n.t('paperless.mailRestored'), 'primary');
    }
    // The server renders alerts and the titles of letters in the user's language.
    if (previousUser.language !== user.language) {
      queryClient.invalidateQueries();
    }
  });

/** Keeps the account's letters and alerts current: live updates, read marks and revoked cases. */
export const NoticesProvider = ({ children }) => {
  const account = useAccount();
  const { queryClient } = account;
  const { pushService } = useDevice();
  const token = useSelector(selectToken);
  const showsAlertToasts = useRef(true);
  const notices = useMemo(
    () => ({
      readMarkQueue: createReadMarkQueue(account),
      suppressAlertToasts: () => {
        showsAlertToasts.current = false;
        return () => {
          showsAlertToasts.current = true;
        };
      },
    }),
    [account],
  );

  useEffect(() => notices.readMarkQueue.start(), [notices]);
  useEffect(() => observeUserChanges(queryClient), [queryClient]);
  useEffect(
    () => observeRevokedCases(queryClient, CASES_QUERY_KEY),
    [queryClient],
  );
  useEffect(() => {
    if (!token) {
      return undefined;
    }
    const onAlerts = async alertIds => {
      if (
        showsAlertToasts.current &&
        (await hasPushEnabled(queryClient, alertIds))
      ) {
        showToast(
          i18n.t('alerts.arrived', { count: alertIds.length }),
          'primary',
        );
      }
    };
    return startLiveUpdates({ pushService, queryClient, token, onAlerts });
  }, [pushService, queryClient, token]);

  return <NoticesContext value={notices}>{children}</NoticesContext>;
};
