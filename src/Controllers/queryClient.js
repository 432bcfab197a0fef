import {
  focusManager,
  onlineManager,
  QueryClient,
} from '@tanstack/react-query';
import { AppState } from 'react-native';

const STALE_TIME_MS = 10_000;
const RECOVERY_INTERVAL_MS = 15_000;

const isAwaitingRecovery = ({ state }) =>
  state.error?.isTransient || (state.data?.pages?.[0] ?? state.data)?.stale;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // "Connected" does not mean reachable, so requests always run and their failures drive the offline states.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: 'always',
        refetchInterval: query =>
          isAwaitingRecovery(query) ? RECOVERY_INTERVAL_MS : false,
        retry: false,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
      },
      // gcTime 0 releases a mutation's variables, such as a password, when its screen closes.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Makes queries refetch when the connection returns or the app resumes. */
export const connectQueryTriggers = network => {
  onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', appState =>
      setFocused(appState === 'active'),
    );
    return () => subscription?.remove();
  });
};
