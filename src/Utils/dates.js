import moment from 'moment';
import { i18n } from '../Locales/i18n';
import { DAY_MS } from './durations';

const API_DATE_FORMAT = 'YYYY-MM-DD';
const TYPED_DATE_PATTERNS = [
  /^(\d{1,2})[/.\-\s](\d{1,2})[/.\-\s](\d{4})$/,
  /^(\d{2})(\d{2})(\d{4})$/,
];

/** Returns the phone's current date as YYYY-MM-DD. */
export const getToday = () => moment().format(API_DATE_FORMAT);

export const isToday = value => moment().isSame(value, 'day');

export const isCurrentYear = value => moment(value).year() === moment().year();

/** Returns the calendar days from today to date; negative for a past date. Both are YYYY-MM-DD, which parses as UTC. */
export const countDaysUntil = (date, today = getToday()) =>
  (Date.parse(date) - Date.parse(today)) / DAY_MS;

/** Returns month/day/year text as YYYY-MM-DD, or null if it is not a real date. */
export const parseTypedDate = text => {
  const match = TYPED_DATE_PATTERNS.map(pattern =>
    pattern.exec(text.trim()),
  ).find(Boolean);
  if (!match) {
    return null;
  }
  const [month, day, year] = match.slice(1).map(Number);
  const date = moment.utc([year, month - 1, day]);
  return date.isValid() ? date.format(API_DATE_FORMAT) : null;
};

/** Inserts the slashes of MM/DD/YYYY, which a number pad lacks. Other spellings stay as typed. */
export const insertDateSlashes = text =>
  text
    .replace(/^(\d{2})(\d{1,6})$/, '$1/$2')
    .replace(/^(\d{2}\/\d{2})(\d{1,4})$/, '$1/$2');

/** Formats a YYYY-MM-DD date, or a time in the phone's zone, with a `dateFormats` key. */
export const formatDate = (value, format = 'medium', options) =>
  moment(value)
    .locale(i18n.language)
    .format(i18n.t(`dateFormats.${format}`, options));

/** Formats a month and day, with the year when it is not the current one. */
export const formatShortDate = value =>
  formatDate(value, isCurrentYear(value) ? 'short' : 'medium');

/** Returns "at 3:15 PM", with the date when it is not today. The time is rounded up to a minute. */
export const formatRetryTime = time => {
  const retryTime = moment(time).add(59, 'seconds');
  // Spanish agrees with the hour: "a la 1:15", but "a las 2:15".
  return formatDate(retryTime, isToday(retryTime) ? 'atTime' : 'onDateAtTime', {
    count: Number(retryTime.format('h')),
  });
};

/** Returns "today", "tomorrow", "in 8 days" or "3 days ago". */
export const formatRelativeDays = date => {
  const dayCount = countDaysUntil(date);
  if (dayCount === 0) {
    return i18n.t('relativeDays.today');
  }
  return dayCount > 0
    ? i18n.t('relativeDays.future', { count: dayCount })
    : i18n.t('relativeDays.past', { count: -dayCount });
};
