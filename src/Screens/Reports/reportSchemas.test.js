import * as v from 'valibot';
import vectors from '../../../server/testdata/vectors/report.json';
import { BLANK_VALUES, convertToFormValues } from './formValues';
import { REPORT_SCHEMAS } from './reportSchemas';

const getValidPayload = category =>
  vectors.find(vector => vector.category === category).payload;

/** Returns the value that a user would enter for a payload's field, which may be invalid. */
const convertToTypedValue = (name, value) => {
  if (typeof value === 'number') {
    return String(name.endsWith('Cents') ? value / 100 : value);
  }
  if (typeof value === 'string') {
    return value.replace(/^(\d{4})-(\d{2})-(\d{2})$/, '$2/$3/$1');
  }
  return value.street === undefined ? value : { unit: '', ...value };
};

const parseValues = (category, values) =>
  v.safeParse(REPORT_SCHEMAS[category], values, { abortPipeEarly: true });

const parseField = (category, name, text) =>
  parseValues(category, {
    ...convertToFormValues(category, getValidPayload(category)),
    [name]: text,
  });

const getFieldErrors = ({ issues = [] }) =>
  Object.fromEntries(issues.map(issue => [v.getDotPath(issue), issue.message]));

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T22:00:00-06:00') });
});

afterEach(() => {
  jest.useRealTimers();
});

test.each(vectors)(
  '$description',
  ({ category, today, payload, expectedFields }) => {
    jest.setSystemTime(new Date(`${today}T22:00:00-06:00`));
    const values = { ...BLANK_VALUES[category] };
    for (const [name, value] of Object.entries(payload)) {
      values[name] = convertToTypedValue(name, value);
    }

    const errors = Object.entries(
      getFieldErrors(parseValues(category, values)),
    );

    // The app words the server's `required` differently for a choice.
    expect(
      errors.map(([name, code]) => [name, code.replace('choice_', '')]),
    ).toEqual(Object.entries(expectedFields));
  },
);

test.each(Object.keys(REPORT_SCHEMAS))(
  'an unchanged edit of a %s report has the same payload',
  category => {
    const payload = getValidPayload(category);
    const values = convertToFormValues(category, payload);
    expect(parseValues(category, values).output).toEqual(payload);
  },
);

test.each([
  ['phone', 'number', '+1 (512) 555-0142', '+15125550142'],
  ['phone', 'number', '512.555.0142', '+15125550142'],
  ['housing', 'amountCents', '$1,140.5', 114050],
  ['housing', 'amountCents', '1,140', 114000],
  ['housing', 'amountCents', ' $ 1140. ', 114000],
  ['housing', 'amountCents', '19.99', 1999],
  ['housing', 'amountCents', '.5', 50],
  ['job', 'effectiveDate', '1/4/2027', '2027-01-04'],
  ['job', 'effectiveDate', '01042027', '2027-01-04'],
  ['household', 'dateOfBirth', '10/14/1947', '1947-10-14'],
  ['household', 'lastName', 'Peña', 'Peña'],
  ['household', 'lastName', 'D’León', 'D’León'],
  ['household', 'firstName', 'O', 'O'],
])('%s.%s reads %j as %j', (category, name, text, expectedValue) => {
  const { success, output } = parseField(category, name, text);
  expect([success, output[name]]).toEqual([true, expectedValue]);
});

test.each(['1.140,50', '1.140', '12,50', '0,500', '11 40', '1e3', '.', '$'])(
  'rejects the amount %j',
  text => {
    expect(getFieldErrors(parseField('housing', 'amountCents', text))).toEqual({
      amountCents: 'invalid_amount',
    });
  },
);

test.each([
  ['zip', '78711-3247', '78711'],
  ['state', 'tx', 'TX'],
  ['state', 'Texas', 'TX'],
])('an address reads the %s %j as %j', (name, text, expectedValue) => {
  const home = { ...getValidPayload('address').home, [name]: text };
  expect(parseField('address', 'home', home).output.home[name]).toBe(
    expectedValue,
  );
});

test('rejects pasted text that contains a control character', () => {
  expect(getFieldErrors(parseField('job', 'employer', 'Río\tVerde'))).toEqual({
    employer: 'invalid',
  });
});
