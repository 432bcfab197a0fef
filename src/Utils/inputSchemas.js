import * as v from 'valibot';
import { getToday, parseTypedDate } from './dates';

// Each message is a field error code, as in the API; `fieldErrors` in the locale files translates it.

const EARLIEST_DATE_OF_BIRTH = '1900-01-01';
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 64;
const PHONE_PATTERN = /^(?:\+?1)?([2-9]\d{2}[2-9]\d{6})$/;

/** Removes the spaces, dashes, dots, parentheses and invisible marks that people type or paste between digits. */
const removeSeparators = text => text.replace(/[\s\p{Pd}\p{Cf}.()]/gu, '');

export const requiredTextSchema = v.pipe(
  v.string('required'),
  v.trim(),
  v.nonEmpty('required'),
);

export const requiredChoiceSchema = v.pipe(
  v.string(),
  v.nonEmpty('choice_required'),
);

const digitsSchema = v.pipe(
  v.string('required'),
  v.transform(removeSeparators),
  v.nonEmpty('required'),
);

export const PHONE_TYPES = ['mobile', 'home', 'work'];

/** Outputs E.164. */
export const phoneSchema = v.pipe(
  digitsSchema,
  v.regex(PHONE_PATTERN, 'invalid_phone'),
  v.transform(digits => digits.replace(PHONE_PATTERN, '+1$1')),
);

export const caseNumberSchema = v.pipe(
  digitsSchema,
  v.check(digits => !/^(\d{10}|T\d+)$/i.test(digits), 'not_edg_number'),
  v.regex(/^\d{9}$/, 'invalid_case_number'),
);

/** Accepts a ZIP or a ZIP+4, and outputs its first five digits. */
export const zipSchema = v.pipe(
  digitsSchema,
  v.regex(/^\d{5}(\d{4})?$/, 'invalid_zip'),
  v.transform(digits => digits.slice(0, 5)),
);

export const ssnLast4Schema = v.pipe(
  digitsSchema,
  v.regex(/^\d{4}$/, 'invalid_ssn_last4'),
);

export const codeSchema = v.pipe(
  v.string(),
  v.regex(/^\d{6}$/, 'incomplete_code'),
);

export const emailSchema = v.pipe(
  requiredTextSchema,
  v.regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/, 'invalid_email'),
);

export const usernameSchema = v.pipe(
  requiredTextSchema,
  v.regex(/^[A-Za-z0-9._@+-]{3,64}$/, 'invalid_username'),
);

/** Outputs YYYY-MM-DD. */
export const typedDateSchema = v.pipe(
  requiredTextSchema,
  v.transform(parseTypedDate),
  v.string('invalid_date'),
);

export const dateOfBirthSchema = v.pipe(
  typedDateSchema,
  v.check(
    date => date >= EARLIEST_DATE_OF_BIRTH && date <= getToday(),
    'invalid_date_of_birth',
  ),
);

/** Returns whether password meets each rule. */
export const checkPasswordRules = password => {
  const normalizedPassword = password.normalize('NFC');
  const length = [...normalizedPassword].length;
  return {
    length: length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH,
    letter: /\p{L}/u.test(normalizedPassword),
    digit: /\d/.test(normalizedPassword),
    symbol: /[\p{P}\p{S}]/u.test(normalizedPassword),
  };
};

export const currentPasswordSchema = v.pipe(v.string(), v.nonEmpty('required'));

export const newPasswordSchema = v.pipe(
  currentPasswordSchema,
  v.check(
    password => Object.values(checkPasswordRules(password)).every(Boolean),
    'weak_password',
  ),
);
