const TASK_TYPES = {
  information_request: 'document',
  renewal: 'renewal',
  interview: 'interview',
};

/**
 * Returns the task that letter is about, if it still exists. A letter that names no request is
 * related to its case's earliest open task of the matching type.
 */
export const findRelatedTask = (letter, tasks) => {
  const caseTasks = tasks.filter(task => task.caseNumber === letter.caseNumber);
  if (letter.requestId) {
    return caseTasks.find(task => task.requestId === letter.requestId);
  }
  const matchingTasks = caseTasks.filter(
    task => task.type === TASK_TYPES[letter.noticeType],
  );
  return matchingTasks.find(task => task.state === 'open') ?? matchingTasks[0];
};
