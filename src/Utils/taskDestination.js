import { ROUTES } from '../Navigation/routes';

/** Returns the queued upload that answers task, if any. */
export const findUnsentUpload = (task, unsentItems) =>
  task.state === 'open' && task.requestId
    ? unsentItems.find(item => item.content.requestId === task.requestId)
    : undefined;

/** Returns the route name and params where task is done, or where its upload's receipt is. */
export const getTaskDestination = (task, unsentItems) => {
  const { type, state, caseNumber, requestId, docType, uploadId } = task;
  if (type === 'interview') {
    return [ROUTES.Interview, { caseNumber }];
  }
  if (type === 'renewal') {
    return [ROUTES.HowToRenew, { caseNumber }];
  }
  const unsentUpload = findUnsentUpload(task, unsentItems);
  if (unsentUpload) {
    return [ROUTES.Receipt, { kind: 'upload', queueItemId: unsentUpload.id }];
  }
  if (state === 'open') {
    return [ROUTES.Upload, { caseNumber, requestId, docType }];
  }
  return uploadId
    ? [ROUTES.Receipt, { kind: 'upload', id: uploadId }]
    : [ROUTES.CaseDetail, { caseNumber }];
};
