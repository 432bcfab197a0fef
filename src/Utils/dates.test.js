import { i18n } from '../Locales/i18n';
import {
  countDaysUntil,
  formatDate,
  formatRetryTime,
  insertDateSlashes,
  parseTypedDate,
} from './dates';

afterEach(() => i18n.changeLanguage('en'));

test.each(['1/4/2027', '01042027', ' 01-04-2027 '])(
  'parses %j as January 4',
  text => {
    expect(parseTypedDate(text)).toBe('2027-01-04');
  },
);

test.each(['02/30/2027', '13/01/2027', '1/4/27', '142027'])(
  'rejects %j',
  text => {
    expect(parseTypedDate(text)).toBeNull();
  },
);

test.each([
  ['01', '01'],
  ['010', '01/0'],
  ['01/042', '01/04/2'],
  ['01042027', '01/04/2027'],
  ['1/4/2027', '1/4/2027'],
])('shows typed %j as %j', (text, expectedText) => {
  expect(insertDateSlashes(text)).toBe(expectedText);
});

test('counts 30 days across the DST change', () => {
  expect(countDaysUntil('2027-03-31', '2027-03-01')).toBe(30);
});

test('formats a date without shifting it into the previous day', () => {
  expect(formatDate('1947-10-14', 'long')).toBe('October 14, 1947');
});

test('formats a date in Spanish', async () => {
  await i18n.changeLanguage('es');
  expect(formatDate('2027-02-24', 'long')).toBe('24 de febrero de 2027');
});

test.each([
  ['2020-03-05T13:15', 'el 5 de marzo a la 1:15'],
  ['2020-03-05T14:15', 'el 5 de marzo a las 2:15'],
])(
  'makes the Spanish article of %s agree with its hour',
  async (time, expectedText) => {
    await i18n.changeLanguage('es');
    expect(formatRetryTime(time)).toContain(expectedText);
  },
);
