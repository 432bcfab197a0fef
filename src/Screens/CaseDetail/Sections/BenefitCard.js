import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { Card, CardDivider } from '../../../Components/Card';
import { CaseStatusChip } from '../../../Components/CaseStatusChip';
import { IconCircle } from '../../../Components/IconCircle';
import { LabeledValue } from '../../../Components/LabeledValue';
import { Column, EqualColumns, Row } from '../../../Components/Layout';
import {
  getCaseAppearance,
  getCaseNumberLabel,
  getNextDepositDate,
  hasAmount,
  isApproved,
  isHealthProgram,
} from '../../../Utils/cases';
import {
  formatDate,
  formatRelativeDays,
  formatShortDate,
} from '../../../Utils/dates';
import { formatMoney } from '../../../Utils/formatting';

const describeBenefit = (linkedCase, t) => {
  if (!hasAmount(linkedCase)) {
    return isHealthProgram(linkedCase)
      ? t('caseDetail.healthCoverage')
      : t('cases.noAmountYet');
  }
  const amount = formatMoney(linkedCase.benefitAmountCents);
  return linkedCase.period === 'monthly'
    ? t('caseDetail.monthlyAmount', { amount })
    : amount;
};

export const BenefitCard = ({ linkedCase }) => {
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  const { caseNumber, certEndDate } = linkedCase;
  const depositDate = getNextDepositDate(linkedCase);
  return (
    <Card>
      <Row>
        {!isLargeText && <IconCircle {...getCaseAppearance(linkedCase)} />}
        <Column gap="xs" isFlexible>
          <AppText variant="bodyStrong">
            {getCaseNumberLabel(caseNumber)}
          </AppText>
          <CaseStatusChip linkedCase={linkedCase} />
        </Column>
      </Row>
      {isApproved(linkedCase) && (
        <>
          <CardDivider />
          <EqualColumns>
            <LabeledValue
              label={t('caseDetail.benefit')}
              value={describeBenefit(linkedCase, t)}
            />
            {certEndDate && (
              <LabeledValue
                label={t('caseDetail.approvedThrough')}
                value={formatDate(certEndDate)}
              />
            )}
          </EqualColumns>
        </>
      )}
      {depositDate && (
        <LabeledValue
          label={t('caseDetail.nextDeposit')}
          value={`${formatShortDate(depositDate)} · ${formatRelativeDays(depositDate)}`}
        />
      )}
      {hasAmount(linkedCase) && (
        <AppText variant="caption" color="secondaryText">
          {t('caseDetail.notBalance')}
        </AppText>
      )}
    </Card>
  );
};
