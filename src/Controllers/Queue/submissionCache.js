import { isAnswerToTask } from '../../Utils/tasks';

export const TASKS_QUERY_KEY = ['tasks'];

const RESOURCES = { upload: 'uploads', report: 'reports' };

export const getListQueryKey = (kind, caseNumber = null) => [
  RESOURCES[kind],
  'list',
  caseNumber,
];

export const getRecordQueryKey = (kind, id) => [RESOURCES[kind], 'record', id];

/** Returns a record from any cached list, with the time of that list, or undefined. */
export const findListedRecord = (queryClient, kind, id) =>
  queryClient
    .getQueryCache()
    .findAll({ queryKey: [RESOURCES[kind], 'list'] })
    .flatMap(({ state }) =>
      (state.data?.pages ?? [])
        .flatMap(page => page.items)
        .filter(record => record.id === id)
        .map(record => ({ record, updatedAt: state.dataUpdatedAt })),
    )[0];

const hasRecord = (page, record) =>
  page.items.some(({ id }) => id === record.id);

const prependRecord = (list, record) => {
  if (!list || list.pages.some(page => hasRecord(page, record))) {
    return undefined;
  }
  const [firstPage, ...otherPages] = list.pages;
  return {
    ...list,
    pages: [
      { ...firstPage, etag: undefined, items: [record, ...firstPage.items] },
      ...otherPages,
    ],
  };
};

const markTaskSent = (taskList, record) =>
  taskList && {
    ...taskList,
    etag: undefined,
    items: taskList.items.map(task =>
      isAnswerToTask(record, task)
        ? { ...task, state: 'sent', uploadId: record.id }
        : task,
    ),
  };

/**
 * Adds a record that the server has just stored to every cached view of it, then refetches them.
 * The views are right at once, and stay right if the signal is lost before the refetch.
 */
export const cacheSentRecord = (queryClient, kind, record) => {
  queryClient.setQueryData(getRecordQueryKey(kind, record.id), record);
  for (const caseNumber of [null, record.caseNumber]) {
    queryClient.setQueryData(getListQueryKey(kind, caseNumber), list =>
      prependRecord(list, record),
    );
  }
  if (record.requestId) {
    queryClient.setQueryData(TASKS_QUERY_KEY, tasks =>
      markTaskSent(tasks, record),
    );
  }
  queryClient.invalidateQueries();
};
