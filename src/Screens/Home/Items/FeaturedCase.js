import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../Components/AppText';
import { CaseStatusChip } from '../../../Components/CaseStatusChip';
import { Row } from '../../../Components/Layout';
import { Touchable } from '../../../Components/Touchable';
import { ROUTES } from '../../../Navigation/routes';
import {
  getCaseTitle,
  getRenewal,
  hasAmount,
  isApproved,
  isHealthProgram,
} from '../../../Utils/cases';
import { formatMoney } from '../../../Utils/formatting';

const getHeadline = (linkedCase, t) => {
  if (!isApproved(linkedCase)) {
    return t(`home.headline.${linkedCase.status}`);
  }
  if (getRenewal(linkedCase)?.status === 'overdue') {
    return t('home.coverageEnded');
  }
  return isHealthProgram(linkedCase)
    ? t('home.covered')
    : t('home.headline.approved');
};

export const FeaturedCase = ({ linkedCase }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.container}
      onPress={() =>
        navigation.navigate(ROUTES.CaseDetail, {
          caseNumber: linkedCase.caseNumber,
        })
      }
    >
      <Row isSpread>
        <AppText variant="label">{getCaseTitle(linkedCase)}</AppText>
        <CaseStatusChip linkedCase={linkedCase} />
      </Row>
      {hasAmount(linkedCase) ? (
        <Row gap="xs" isWrapping style={styles.amount}>
          <AppText variant="amount">
            {formatMoney(linkedCase.benefitAmountCents)}
          </AppText>
          {linkedCase.period === 'monthly' && (
            <AppText variant="secondary" color="secondaryText">
              {t('home.eachMonth')}
            </AppText>
          )}
        </Row>
      ) : (
        <AppText variant="title">{getHeadline(linkedCase, t)}</AppText>
      )}
      {!isApproved(linkedCase) && (
        <AppText variant="secondary" color="secondaryText">
          {t('home.seeOptions')}
        </AppText>
      )}
    </Touchable>
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
  amount: { alignItems: 'baseline' },
}));
