import { useContext, useEffect } from 'react';
import { useSelector } from 'react-redux';
import { QueueContext } from '../Context/QueueContext';
import { selectUnsentItem } from '../Redux/queueSlice';

/** @returns {ReturnType<typeof import('../Controllers/Queue/submissionQueue').createSubmissionQueue>} */
export const useSubmissionQueue = () => useContext(QueueContext);

/** @returns {import('../Controllers/Queue/submissionQueue').QueueItem | undefined} */
export const useQueueItem = id =>
  useSelector(state => selectUnsentItem(state, id));

/** Keeps a queued item from being sent while its editor is open. id may be undefined. */
export const useQueueHold = id => {
  const { hold } = useSubmissionQueue();
  useEffect(() => (id ? hold(id) : undefined), [hold, id]);
};
