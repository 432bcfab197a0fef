import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { NoticesProvider } from '../Components/Providers/NoticesProvider';
import { QueueProvider } from '../Components/Providers/QueueProvider';
import { SessionGuard } from '../Components/Providers/SessionGuard';
import { AccountContext } from '../Context/AccountContext';
import { useSessionController } from '../Context/SessionContext';
import { createQueryClient } from '../Controllers/queryClient';
import { selectIsRestoring, selectUserId } from '../Redux/sessionSlice';

const SignedOutScope = ({ children }) => {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
};

const SignedInScope = ({ children }) => {
  const [account] = useState(useSessionController().getAccount);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <SessionGuard>
          <QueueProvider>
            <NoticesProvider>{children}</NoticesProvider>
          </QueueProvider>
        </SessionGuard>
      </QueryClientProvider>
    </AccountContext>
  );
};

/** Remounts children for each account, so that no state of one account reaches the next. */
export const AccountScope = ({ children }) => {
  const isRestoring = useSelector(selectIsRestoring);
  const userId = useSelector(selectUserId);
  if (isRestoring) {
    return null;
  }
  return userId ? (
    <SignedInScope key={userId}>{children}</SignedInScope>
  ) : (
    <SignedOutScope>{children}</SignedOutScope>
  );
};
