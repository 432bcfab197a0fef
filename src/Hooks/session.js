import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';
import { keepSessionAlive } from '../API/auth';
import { useAccount } from '../Context/AccountContext';
import { useSessionController } from '../Context/SessionContext';
import { syncLanguage } from '../Controllers/language';
import { startIdleTimer } from '../Controllers/Session/idleTimer';
import { selectUnsentItems } from '../Redux/queueSlice';
import { selectToken } from '../Redux/sessionSlice';
import { useIsConnected } from './queries';
import { useUser } from './user';

const SIGN_IN_RETRY_DELAY_MS = 10_000;

/** Runs the idle timer while mounted. `timeoutAt` is null until the warning starts. */
export const useIdleTimer = () => {
  const { endSession, getLastActivityAt, saveActivity } =
    useSessionController();
  const hasUnsentItems = useSelector(
    state => selectUnsentItems(state).length > 0,
  );
  const timerRef = useRef(null);
  const [timeoutAt, setTimeoutAt] = useState(null);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => {
    const timer = startIdleTimer({
      initialActivityAt: getLastActivityAt(),
      onActivity: saveActivity,
      // The client handles an expired session, and the next activity repeats a failed request.
      onKeepAlive: () => Promise.allSettled([keepSessionAlive()]),
      onWarningChange: setTimeoutAt,
      onTimeout: () => endSession('timeout'),
    });
    timerRef.current = timer;
    const subscription = AppState.addEventListener('change', appState => {
      timer.checkIdleTime();
      setIsInBackground(appState === 'background');
    });
    return () => {
      timer.stop();
      subscription?.remove();
    };
  }, [endSession, getLastActivityAt, saveActivity]);

  useEffect(() => {
    saveActivity();
  }, [hasUnsentItems, saveActivity]);

  const recordActivity = useCallback(
    () => timerRef.current?.recordActivity(),
    [],
  );
  return { isInBackground, recordActivity, timeoutAt };
};

/** After an offline sign-in, asks the server for a token on each reconnect and at intervals. */
export const useOfflineSignInCompletion = () => {
  const { completeOfflineSignIn } = useSessionController();
  const hasToken = useSelector(selectToken) !== null;
  const isConnected = useIsConnected();
  useEffect(() => {
    let isActive = !hasToken && isConnected;
    let timerId;
    const attemptSignIn = async () => {
      if (isActive) {
        await Promise.allSettled([completeOfflineSignIn()]);
        timerId = setTimeout(attemptSignIn, SIGN_IN_RETRY_DELAY_MS);
      }
    };
    attemptSignIn();
    return () => {
      isActive = false;
      clearTimeout(timerId);
    };
  }, [completeOfflineSignIn, hasToken, isConnected]);
};

/** Keeps the app's language and the account's equal. As a query, it repeats after a failure and on reconnect. */
export const useLanguageSync = () => {
  const account = useAccount();
  const { i18n } = useTranslation();
  useQuery({
    queryKey: ['languageSync', i18n.language, useUser().language],
    queryFn: () => syncLanguage(account).then(() => null),
    staleTime: 0,
  });
};
