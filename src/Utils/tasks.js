import { getRenewal } from './cases';

/**
 * @typedef {Omit<import('../API/schema').components['schemas']['Task'], 'state'> & {
 *   state: 'open' | 'waiting' | 'failed' | 'sent' | 'received',
 *   queueItemId?: string,
 * }} Task
 */

/** A requestId is unique only within its case. */
export const isAnswerToTask = ({ caseNumber, requestId }, task) =>
  Boolean(requestId) &&
  requestId === task.requestId &&
  caseNumber === task.caseNumber;

const applyQueue = (task, unsentItems) => {
  const item = unsentItems.find(({ content }) => isAnswerToTask(content, task));
  if (!item || task.state !== 'open') {
    return task;
  }
  // An item that the queue retries by itself is still on its way.
  const needsUser = item.status === 'failed' && !item.error?.isTransient;
  return {
    ...task,
    state: needsUser ? 'failed' : 'waiting',
    queueItemId: item.id,
  };
};

const applyRenewalDeadline = (task, cases) => {
  const linkedCase = cases.find(
    ({ caseNumber }) => caseNumber === task.caseNumber,
  );
  const renewal =
    task.type === 'renewal' && linkedCase && getRenewal(linkedCase);
  return renewal ? { ...task, dueDate: renewal.dueDate } : task;
};

/**
 * Combines the server's tasks with what only the phone knows: its unsent uploads and today's date.
 *
 * @returns {Task[]} Earliest first.
 */
export const buildTaskList = ({ tasks, cases, unsentItems }) =>
  tasks
    .map(task => applyRenewalDeadline(applyQueue(task, unsentItems), cases))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));
