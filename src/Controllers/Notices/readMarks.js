/**
 * @typedef {object} ReadMark
 * @property {'alert' | 'alertsThrough' | 'letter'} kind
 * @property {string} id
 * @property {string} [createdAt] Of the alert `id`, for `alertsThrough`, which also covers every older alert.
 */

const listIds = (marks, kind) =>
  new Set(marks.filter(mark => mark.kind === kind).map(mark => mark.id));

const markPages = (pages, isMarked) =>
  pages.map(page => ({
    ...page,
    items: page.items.map(item =>
      !item.read && isMarked(item) ? { ...item, read: true } : item,
    ),
  }));

const countUnread = pages =>
  pages.flatMap(page => page.items).filter(item => !item.read).length;

/** Returns pages of letters as they are once the server has marks. */
export const applyLetterMarks = (pages, marks) => {
  const ids = listIds(marks, 'letter');
  return markPages(pages, letter => ids.has(letter.id));
};

/** Returns pages of alerts, with `unreadCount`, as they are once the server has marks. */
export const applyAlertMarks = (pages, marks) => {
  const ids = listIds(marks, 'alert');
  const readThroughTimes = marks
    .filter(mark => mark.kind === 'alertsThrough')
    .map(mark => Date.parse(mark.createdAt));
  const markedPages = markPages(
    pages,
    alert =>
      ids.has(alert.id) ||
      readThroughTimes.some(time => Date.parse(alert.createdAt) <= time),
  );
  const loadedUnreadCount = countUnread(markedPages);
  // An `alertsThrough` mark also covers the pages that are not loaded, which are older.
  const unloadedUnreadCount =
    readThroughTimes.length > 0
      ? 0
      : Math.max(0, pages[0].unreadCount - countUnread(pages));
  return markedPages.map(page => ({
    ...page,
    unreadCount: loadedUnreadCount + unloadedUnreadCount,
  }));
};
