import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { useAccount } from '../../Context/AccountContext';
import { useDevice } from '../../Context/DeviceContext';
import { QueueContext } from '../../Context/QueueContext';
import { cacheSentRecord } from '../../Controllers/Queue/submissionCache';
import { createSubmissionQueue } from '../../Controllers/Queue/submissionQueue';

/** Runs the submission queue while its account is signed in. */
export const QueueProvider = ({ children }) => {
  const account = useAccount();
  const device = useDevice();
  const store = useStore();
  const [queue] = useState(() =>
    createSubmissionQueue({
      account,
      store,
      device,
      onSent: (kind, record) =>
        cacheSentRecord(account.queryClient, kind, record),
    }),
  );
  useEffect(() => queue.start(), [queue]);
  useEffect(
    () => focusManager.subscribe(isFocused => isFocused && queue.resume()),
    [queue],
  );
  return <QueueContext value={queue}>{children}</QueueContext>;
};
