import moment from 'moment';
import * as v from 'valibot';
import {
  dateOfBirthSchema,
  PHONE_TYPES,
  phoneSchema,
  requiredChoiceSchema,
  requiredTextSchema,
  typedDateSchema,
  zipSchema,
} from '../../Utils/inputSchemas';

// Each schema takes a form's values as typed and outputs the API's payload.
// server/testdata/vectors/report.json specifies the rules for both the app and the server.

export const HOUSEHOLD_ACTIONS = ['add', 'remove'];
export const RELATIONSHIPS = [
  'spouse',
  'child',
  'stepchild',
  'parent',
  'sibling',
  'grandchild',
  'grandparent',
  'other_relative',
  'unrelated',
];
export const COST_TYPES = ['rent', 'mortgage'];
export const UTILITY_TYPES = ['electricity', 'gas', 'water', 'trash', 'phone'];
export const JOB_ACTIONS = ['start', 'end'];
export const PAY_FREQUENCIES = [
  'daily',
  'weekly',
  'biweekly',
  'semimonthly',
  'monthly',
  'other',
];

const MAX_TEXT_LENGTH = 100;
const MAX_AMOUNT_CENTS = 99_999_999;
const MAX_HOURS_PER_WEEK = 168;

// A comma may only group thousands, so that 1.140,50 and 12,50 never become a different amount.
const DOLLARS_PATTERN =
  /^\$?\s*(([1-9]\d{0,2}(,\d{3})+|\d+)(\.\d{0,2})?|\.\d{1,2})$/;
const HOURS_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

const STATE_CODES =
  `AL AK AZ AR CA CO CT DE FL GA HI ID IL IN IA KS KY LA ME MD MA MI MN MS MO MT NE NV NH NJ NM NY
  NC ND OH OK OR PA RI SC SD TN TX UT VT VA WA WV WI WY DC AS GU MP PR VI AA AE AP`.split(
    /\s+/,
  );

/** Returns the earliest and the latest date that a change may have, as YYYY-MM-DD. */
export const getChangeDateRange = () => ({
  minimumDate: moment().subtract(1, 'year').format('YYYY-MM-DD'),
  maximumDate: moment().add(1, 'year').format('YYYY-MM-DD'),
});

const createChoiceSchema = choices =>
  v.pipe(requiredChoiceSchema, v.picklist(choices, 'invalid'));

const optionalTextSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check(text => [...text].length <= MAX_TEXT_LENGTH, 'too_long'),
  v.regex(/^\P{Cc}*$/u, 'invalid'),
);

const textSchema = v.pipe(optionalTextSchema, v.nonEmpty('required'));

const amountCentsSchema = v.pipe(
  requiredTextSchema,
  v.regex(DOLLARS_PATTERN, 'invalid_amount'),
  v.transform(text => Math.round(Number(text.replace(/[$,]/g, '')) * 100)),
  v.maxValue(MAX_AMOUNT_CENTS, 'invalid_amount'),
);

const hoursSchema = v.pipe(
  requiredTextSchema,
  v.regex(HOURS_PATTERN, 'invalid_hours'),
  v.transform(Number),
  v.maxValue(MAX_HOURS_PER_WEEK, 'invalid_hours'),
);

const changeDateSchema = v.pipe(
  typedDateSchema,
  v.check(date => {
    const { minimumDate, maximumDate } = getChangeDateRange();
    return date >= minimumDate && date <= maximumDate;
  }, 'date_out_of_range'),
);

const addressSchema = v.object({
  street: textSchema,
  unit: v.pipe(
    optionalTextSchema,
    v.transform(unit => unit || undefined),
  ),
  city: textSchema,
  state: v.pipe(
    requiredTextSchema,
    v.toUpperCase(),
    // Address autofill may supply the state's name.
    v.transform(state => (state === 'TEXAS' ? 'TX' : state)),
    v.picklist(STATE_CODES, 'invalid_state'),
  ),
  zip: zipSchema,
});

export const REPORT_SCHEMAS = {
  phone: v.object({
    number: phoneSchema,
    type: createChoiceSchema(PHONE_TYPES),
  }),
  address: v.variant('mailingSameAsHome', [
    v.object({ home: addressSchema, mailingSameAsHome: v.literal(true) }),
    v.object({
      home: addressSchema,
      mailingSameAsHome: v.literal(false),
      mailing: addressSchema,
    }),
  ]),
  household: v.object({
    action: createChoiceSchema(HOUSEHOLD_ACTIONS),
    firstName: textSchema,
    lastName: textSchema,
    dateOfBirth: dateOfBirthSchema,
    relationship: createChoiceSchema(RELATIONSHIPS),
    moveDate: changeDateSchema,
  }),
  housing: v.object({
    costType: createChoiceSchema(COST_TYPES),
    amountCents: amountCentsSchema,
    utilities: v.pipe(
      v.array(v.string()),
      v.everyItem(utility => UTILITY_TYPES.includes(utility), 'invalid'),
    ),
  }),
  job: v.object({
    action: createChoiceSchema(JOB_ACTIONS),
    employer: textSchema,
    effectiveDate: changeDateSchema,
    hoursPerWeek: hoursSchema,
    payAmountCents: amountCentsSchema,
    payFrequency: createChoiceSchema(PAY_FREQUENCIES),
  }),
};
