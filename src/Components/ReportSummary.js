import { useTranslation } from 'react-i18next';
import { formatDate } from '../Utils/dates';
import { formatMoney, formatPhone } from '../Utils/formatting';
import { Card } from './Card';
import { LabeledValue } from './LabeledValue';

const formatAddress = ({ street, unit, city, state, zip }) =>
  `${unit ? `${street}, ${unit}` : street}\n${city}, ${state} ${zip}`;

// Each function returns the [label, value] rows of one category's payload.
const ROW_BUILDERS = {
  phone: ({ number, type }, t) => [
    [t('report.phone.number'), formatPhone(number)],
    ...(type
      ? [[t('report.phone.type'), t(`report.phone.types.${type}`)]]
      : []),
  ],
  address: ({ home, mailingSameAsHome, mailing }, t) => [
    [t('report.address.home'), formatAddress(home)],
    [
      t('report.address.mailing'),
      mailingSameAsHome
        ? t('report.address.sameAsHome')
        : formatAddress(mailing),
    ],
  ],
  household: (payload, t) => [
    [t('report.action'), t(`report.household.actions.${payload.action}`)],
    [t('report.household.name'), `${payload.firstName} ${payload.lastName}`],
    [t('fields.dateOfBirth'), formatDate(payload.dateOfBirth, 'long')],
    [
      t('report.household.relationship'),
      t(`relationships.${payload.relationship}`),
    ],
    [
      t(`report.household.dates.${payload.action}`),
      formatDate(payload.moveDate, 'long'),
    ],
  ],
  housing: ({ costType, amountCents, utilities }, t) => [
    [t(`report.housing.amounts.${costType}`), formatMoney(amountCents)],
    [
      t('report.housing.utilities'),
      utilities
        .map(utility => t(`report.housing.utilityTypes.${utility}`))
        .join('\n') || t('report.housing.noUtilities'),
    ],
  ],
  job: (payload, t) => [
    [t('report.action'), t(`report.job.actions.${payload.action}`)],
    [t('report.job.employer'), payload.employer],
    [
      t(`report.job.dates.${payload.action}`),
      formatDate(payload.effectiveDate, 'long'),
    ],
    [t('report.job.hours'), String(payload.hoursPerWeek)],
    [t('report.job.pay'), formatMoney(payload.payAmountCents)],
    [
      t('report.job.frequency'),
      t(`report.job.frequencies.${payload.payFrequency}`),
    ],
  ],
};

/** A card with the answers of a change report. children follow them inside the card. */
export const ReportSummary = ({ category, payload, children }) => {
  const { t } = useTranslation();
  return (
    <Card>
      {ROW_BUILDERS[category](payload, t).map(([label, value]) => (
        <LabeledValue key={label} label={label} value={value} />
      ))}
      {children}
    </Card>
  );
};
