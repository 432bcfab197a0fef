const NO_BREAK_SPACE = '\u00A0';
const WORD_JOINER = '\u2060';

/** Keeps a number that contains spaces or hyphens on one line. */
export const preventLineBreaks = text =>
  text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', `-${WORD_JOINER}`);

export const formatCaseNumber = caseNumber =>
  preventLineBreaks(caseNumber.replace(/^(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3'));

/** Formats phone for a text input, where formatPhone's invisible characters would each need a Backspace. */
export const formatTypedPhone = phone =>
  phone
    .replace(/^(\d)(1)(1)$/, '$1-$2-$3')
    .replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');

export const formatPhone = phone => preventLineBreaks(formatTypedPhone(phone));

/** Formats cents as dollars, omitting ".00". */
export const formatMoney = amountCents =>
  `$${(amountCents / 100)
    .toFixed(2)
    .replace(/\.00$/, '')
    .replace(/\B(?=(\d{3})+(?!\d))/g, ',')}`;
