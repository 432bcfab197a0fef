import { useNavigation } from '@react-navigation/native';
import { makeStyles, useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '../../../Components/AppIcon';
import { AppText } from '../../../Components/AppText';
import { Card } from '../../../Components/Card';
import { CaseStatusChip } from '../../../Components/CaseStatusChip';
import { IconCircle } from '../../../Components/IconCircle';
import { Column, Row } from '../../../Components/Layout';
import { StatusChip } from '../../../Components/StatusChip';
import { useHasFullAccess } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';
import {
  getCaseAppearance,
  getCaseNumberLabel,
  getCaseTitle,
  getRenewal,
  hasAmount,
  isApproved,
  isHealthProgram,
} from '../../../Utils/cases';
import { formatShortDate, getToday } from '../../../Utils/dates';
import { formatMoney } from '../../../Utils/formatting';

const describeBenefit = (linkedCase, t) => {
  const { status, certEndDate } = linkedCase;
  if (status === 'pending' && !isHealthProgram(linkedCase)) {
    return t('cases.noAmountYet');
  }
  if (!certEndDate) {
    return '';
  }
  const date = formatShortDate(certEndDate);
  if (certEndDate < getToday()) {
    return t('cases.ended', { date });
  }
  if (!isApproved(linkedCase)) {
    return '';
  }
  return getRenewal(linkedCase).status === 'due'
    ? t('cases.ends', { date })
    : t('cases.through', { date });
};

const Benefit = ({ linkedCase }) => {
  const { t } = useTranslation();
  if (!hasAmount(linkedCase)) {
    return (
      <AppText variant="secondary" color="secondaryText">
        {describeBenefit(linkedCase, t)}
      </AppText>
    );
  }
  return (
    <AppText variant="caption" color="secondaryText">
      <AppText variant="subtitle">
        {formatMoney(linkedCase.benefitAmountCents)}
      </AppText>
      {linkedCase.period === 'monthly' && ` ${t('cases.perMonth')}`}
    </AppText>
  );
};

export const CaseItem = ({ linkedCase }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isLargeText } = useTheme().theme;
  const navigation = useNavigation();
  const hasFullAccess = useHasFullAccess();
  const { caseNumber, verified } = linkedCase;
  return (
    <Card
      style={styles.card}
      onPress={() => navigation.navigate(ROUTES.CaseDetail, { caseNumber })}
    >
      {!isLargeText && <IconCircle {...getCaseAppearance(linkedCase)} />}
      <Column gap="sm" isFlexible>
        <Row gap="xs">
          <Column isFlexible>
            <AppText variant="bodyStrong">{getCaseTitle(linkedCase)}</AppText>
            {verified && (
              <AppText variant="secondary" color="secondaryText">
                {getCaseNumberLabel(caseNumber)}
              </AppText>
            )}
          </Column>
          <AppIcon name="chevron-right" color="secondaryText" />
        </Row>
        {verified ? (
          <Row isSpread>
            <CaseStatusChip linkedCase={linkedCase} />
            <Benefit linkedCase={linkedCase} />
          </Row>
        ) : (
          <StatusChip
            icon="shield-lock-outline"
            tone="warning"
            label={
              hasFullAccess ? t('cases.notConfirmed') : t('cases.upgradeToSee')
            }
          />
        )}
      </Column>
    </Card>
  );
};

const useStyles = makeStyles({ card: { flexDirection: 'row' } });
