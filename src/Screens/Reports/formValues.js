import moment from 'moment';
import { formatMoney, formatTypedPhone } from '../../Utils/formatting';

// A form's fields have the names of the payload's, so that the server's field errors find them.
// They hold text as typed: `amountCents` holds dollars until the schema converts it.

const BLANK_ADDRESS = { street: '', unit: '', city: '', state: 'TX', zip: '' };

export const BLANK_VALUES = {
  phone: { number: '', type: 'mobile' },
  address: {
    home: BLANK_ADDRESS,
    mailingSameAsHome: true,
    mailing: BLANK_ADDRESS,
  },
  household: {
    action: 'add',
    firstName: '',
    lastName: '',
    dateOfBirth: '',
    relationship: '',
    moveDate: '',
  },
  housing: { costType: 'rent', amountCents: '', utilities: [] },
  job: {
    action: 'start',
    employer: '',
    effectiveDate: '',
    hoursPerWeek: '',
    payAmountCents: '',
    payFrequency: '',
  },
};

export const formatTypedDate = date => moment(date).format('MM/DD/YYYY');

const formatTypedAmount = amountCents =>
  formatMoney(amountCents).replace('$', '');

const formatTypedAddress = address => ({
  ...address,
  unit: address.unit ?? '',
});

const PAYLOAD_FORMATTERS = {
  number: formatTypedPhone,
  home: formatTypedAddress,
  mailing: formatTypedAddress,
  dateOfBirth: formatTypedDate,
  moveDate: formatTypedDate,
  effectiveDate: formatTypedDate,
  amountCents: formatTypedAmount,
  payAmountCents: formatTypedAmount,
  hoursPerWeek: String,
};

/** Returns the form values from which the category's schema outputs payload. */
export const convertToFormValues = (category, payload) => ({
  ...BLANK_VALUES[category],
  ...Object.fromEntries(
    Object.entries(payload).map(([name, value]) => [
      name,
      PAYLOAD_FORMATTERS[name]?.(value) ?? value,
    ]),
  ),
});
