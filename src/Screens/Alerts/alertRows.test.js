import { buildAlertRows } from './alertRows';

const AFTER_MIDNIGHT = { id: 'a', createdAt: '2027-01-11T06:00:00Z' };
const BEFORE_MIDNIGHT = { id: 'b', createdAt: '2027-01-11T05:59:59Z' };

const listRowIds = alerts =>
  buildAlertRows(alerts, '2027-01-11').map(row => row.id);

test("divides alerts at the phone's midnight", () => {
  expect(listRowIds([AFTER_MIDNIGHT, BEFORE_MIDNIGHT])).toEqual([
    'today',
    'a',
    'earlier',
    'b',
  ]);
});

test.each([
  [[AFTER_MIDNIGHT], ['today', 'a']],
  [[BEFORE_MIDNIGHT], ['earlier', 'b']],
  [[], []],
])('omits an empty section', (alerts, expectedIds) => {
  expect(listRowIds(alerts)).toEqual(expectedIds);
});
