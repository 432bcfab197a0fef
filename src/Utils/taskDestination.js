import { ROUTES } from '../Navigation/routes';

/**
 * Returns the route name and params where task is done, or where its upload's receipt is.
 *
 * @param {import('./tasks').Task} task
 */
export const getTaskDestination = ({
  type,
  caseNumber,
  docType,
  requestId,
  uploadId,
  queueItemId,
}) => {
  if (type !== 'document') {
    return [
      type === 'renewal' ? ROUTES.HowToRenew : ROUTES.Interview,
      { caseNumber },
    ];
  }
  return queueItemId || uploadId
    ? [ROUTES.Receipt, { kind: 'upload', id: uploadId, queueItemId }]
    : [ROUTES.Upload, { caseNumber, docType, requestId }];
};
