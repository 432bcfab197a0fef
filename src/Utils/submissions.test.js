import { mergeSubmissions } from './submissions';

const ITEM = {
  id: 'item',
  kind: 'upload',
  savedAt: '2027-01-10T15:12:00.120Z',
  content: { caseNumber: '104382917', pages: ['a.jpg'] },
};

const listIds = options =>
  mergeSubmissions({
    kind: 'upload',
    queueItems: [ITEM],
    records: [{ id: 'record' }],
    ...options,
  }).map(({ id }) => id);

test('lists queued items before records', () => {
  expect(listIds()).toEqual(['item', 'record']);
});

test.each([{ kind: 'report' }, { caseNumber: '287650114' }])(
  'omits queued items outside the filter %j',
  filter => {
    expect(listIds(filter)).toEqual(['record']);
  },
);

test('lists an item once while its response is lost', () => {
  const records = [
    { id: 'record', isSender: true, savedAt: '2027-01-10T15:12:00.12Z' },
  ];
  expect(listIds({ records })).toEqual(['item']);
});
