import { buildTaskList } from './tasks';

const documentTask = {
  id: 'a',
  type: 'document',
  caseNumber: '104382917',
  requestId: 'request',
  state: 'open',
  dueDate: '2027-01-20',
};

const getState = item =>
  buildTaskList({
    tasks: [documentTask],
    cases: [],
    unsentItems: [
      {
        id: 'item',
        content: { caseNumber: '104382917', requestId: 'request' },
        ...item,
      },
    ],
  })[0].state;

beforeAll(() =>
  jest.useFakeTimers({ now: new Date('2027-01-18T12:00:00-06:00') }),
);

test('a queued upload makes its request waiting', () => {
  expect(getState({ status: 'queued' })).toBe('waiting');
});

test('an upload that will be retried keeps its request waiting', () => {
  expect(getState({ status: 'failed', error: { isTransient: true } })).toBe(
    'waiting',
  );
});

test('a refused upload makes its request failed', () => {
  expect(getState({ status: 'failed', error: { isTransient: false } })).toBe(
    'failed',
  );
});

test('an upload without a requestId leaves the request open', () => {
  expect(getState({ status: 'queued', content: {} })).toBe('open');
});

test('an upload for the same requestId on another case leaves the request open', () => {
  const content = { caseNumber: '205493028', requestId: 'request' };

  expect(getState({ status: 'queued', content })).toBe('open');
});

test('a renewal past its early due date is ordered by the end of the certification', () => {
  const renewalTask = {
    id: 'b',
    type: 'renewal',
    caseNumber: '104382917',
    state: 'open',
    dueDate: '2027-01-15',
  };
  const cases = [
    {
      caseNumber: '104382917',
      status: 'active',
      renewalDueDate: '2027-01-15',
      certEndDate: '2027-01-31',
    },
  ];

  const tasks = buildTaskList({
    tasks: [renewalTask, documentTask],
    cases,
    unsentItems: [],
  });

  expect(tasks.map(task => task.dueDate)).toEqual(['2027-01-20', '2027-01-31']);
});
