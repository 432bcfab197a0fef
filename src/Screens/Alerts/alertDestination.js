import { ROUTES } from '../../Navigation/routes';
import { getTaskDestination } from '../../Utils/taskDestination';

const isTaskOfAlert = (task, { type, caseNumber, requestId }) =>
  task.caseNumber === caseNumber &&
  (requestId
    ? task.requestId === requestId
    : type === 'interview' && task.type === 'interview');

/** Returns the route name and params that alert opens. An alert whose task has ended opens its case. */
export const getAlertDestination = (alert, tasks) => {
  const { caseNumber, letterId, uploadId, reportId } = alert;
  if (letterId) {
    return [ROUTES.Letter, { letterId }];
  }
  if (uploadId) {
    return [ROUTES.Receipt, { kind: 'upload', id: uploadId }];
  }
  if (reportId) {
    return [ROUTES.Receipt, { kind: 'report', id: reportId }];
  }
  const task = tasks.find(item => isTaskOfAlert(item, alert));
  return task ? getTaskDestination(task) : [ROUTES.CaseDetail, { caseNumber }];
};
