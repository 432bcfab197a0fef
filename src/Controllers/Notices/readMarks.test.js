import { applyAlertMarks, applyLetterMarks } from './readMarks';

const buildAlert = (id, day, read = false) => ({
  id,
  read,
  createdAt: `2027-01-0${day}T08:00:00-06:00`,
});

// Seven more unread alerts are on pages that are not loaded.
const PAGES = [
  { items: [buildAlert('c', 3), buildAlert('b', 2)], unreadCount: 9 },
  { items: [buildAlert('a', 1, true)], unreadCount: 9 },
];

const listUnreadIds = pages =>
  pages.flatMap(page => page.items).flatMap(item => (item.read ? [] : item.id));

test('marks one alert and lowers the count', () => {
  const pages = applyAlertMarks(PAGES, [{ kind: 'alert', id: 'b' }]);
  expect(listUnreadIds(pages)).toEqual(['c']);
  expect(pages[0].unreadCount).toBe(8);
});

test('keeps the count for an alert that is already read', () => {
  const pages = applyAlertMarks(PAGES, [{ kind: 'alert', id: 'a' }]);
  expect(pages[0].unreadCount).toBe(9);
});

test('leaves an alert unread that arrived after "mark all read"', () => {
  const pages = applyAlertMarks(PAGES, [
    { kind: 'alertsThrough', id: 'b', createdAt: '2027-01-02T14:00:00Z' },
  ]);
  expect(listUnreadIds(pages)).toEqual(['c']);
  expect(pages[0].unreadCount).toBe(1);
});

test('applies only letter marks to letters', () => {
  const pages = applyLetterMarks(PAGES, [
    { kind: 'letter', id: 'c' },
    { kind: 'alert', id: 'b' },
  ]);
  expect(listUnreadIds(pages)).toEqual(['b']);
});
