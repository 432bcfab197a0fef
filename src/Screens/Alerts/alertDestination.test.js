import { getAlertDestination } from './alertDestination';

const caseNumber = '104382917';
const buildRequest = (requestId, fields) => ({
  type: 'document',
  state: 'open',
  docType: 'pay_stub',
  caseNumber,
  requestId,
  ...fields,
});
const TASKS = [
  buildRequest('open'),
  buildRequest('queued', { state: 'waiting', queueItemId: 'q' }),
  buildRequest('sent', { state: 'sent', uploadId: 'u' }),
  { type: 'interview', state: 'open', caseNumber },
];

test.each([
  [{ letterId: 'l' }, 'Letter', { letterId: 'l' }],
  [{ uploadId: 'u' }, 'Receipt', { kind: 'upload', id: 'u' }],
  [{ reportId: 'r' }, 'Receipt', { kind: 'report', id: 'r' }],
  [
    { requestId: 'open' },
    'Upload',
    { caseNumber, requestId: 'open', docType: 'pay_stub' },
  ],
  [{ requestId: 'queued' }, 'Receipt', { kind: 'upload', queueItemId: 'q' }],
  [{ requestId: 'sent' }, 'Receipt', { kind: 'upload', id: 'u' }],
  [{ requestId: 'closed' }, 'CaseDetail', { caseNumber }],
  [{ type: 'interview' }, 'Interview', { caseNumber }],
  [{ type: 'interview', caseNumber: '1' }, 'CaseDetail', { caseNumber: '1' }],
  [{ type: 'renewal' }, 'CaseDetail', { caseNumber }],
])('an alert with %j opens %s', (fields, routeName, params) => {
  expect(getAlertDestination({ caseNumber, ...fields }, TASKS)).toEqual([
    routeName,
    params,
  ]);
});
