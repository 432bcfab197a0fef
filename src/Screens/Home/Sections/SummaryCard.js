import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { Card, CardDivider } from '../../../Components/Card';
import { LabeledValue } from '../../../Components/LabeledValue';
import { Column, EqualColumns } from '../../../Components/Layout';
import { ErrorState } from '../../../Components/States/ErrorState';
import { LoadingState } from '../../../Components/States/LoadingState';
import { useHasFullAccess } from '../../../Hooks/user';
import { ROUTES } from '../../../Navigation/routes';
import {
  formatRelativeDays,
  formatShortDate,
  getToday,
} from '../../../Utils/dates';
import { FeaturedCase } from '../Items/FeaturedCase';
import { buildSummary } from '../summary';

const NextStepCard = ({ title, message, actionTitle, route, children }) => {
  const navigation = useNavigation();
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="subtitle" isHeading>
          {title}
        </AppText>
        <AppText color="secondaryText">{message}</AppText>
      </Column>
      <AppButton
        title={actionTitle}
        onPress={() => navigation.navigate(route)}
      />
      {children}
    </Card>
  );
};

const BenefitsCard = ({ verifiedCases }) => {
  const { t } = useTranslation();
  const { featuredCases, nextDeposit, nextRenewal } =
    buildSummary(verifiedCases);
  const describeDeposit = ({ date, program }) =>
    featuredCases.length > 1
      ? t(`programs.short.${program}`)
      : formatRelativeDays(date);
  return (
    <Card>
      {featuredCases.map((linkedCase, index) => (
        <Fragment key={linkedCase.caseNumber}>
          {index > 0 && <CardDivider />}
          <FeaturedCase linkedCase={linkedCase} />
        </Fragment>
      ))}
      {(nextDeposit || nextRenewal) && (
        <>
          <CardDivider />
          <EqualColumns>
            {nextDeposit && (
              <LabeledValue
                label={t('caseDetail.nextDeposit')}
                value={`${formatShortDate(nextDeposit.date)} · ${describeDeposit(nextDeposit)}`}
              />
            )}
            {nextRenewal && (
              <LabeledValue
                label={
                  nextRenewal.date < getToday()
                    ? t('home.missedRenewal')
                    : t('home.nextRenewal')
                }
                value={`${formatShortDate(nextRenewal.date)} · ${t(`programs.short.${nextRenewal.program}`)}`}
              />
            )}
          </EqualColumns>
        </>
      )}
    </Card>
  );
};

/** Home's first card: the household's benefits, or the step that will show them. */
export const SummaryCard = ({ casesQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasFullAccess = useHasFullAccess();
  const cases = casesQuery.data?.items;

  if (!hasFullAccess) {
    return (
      <NextStepCard
        title={t('home.upgradeTitle')}
        message={t('home.upgradeMessage')}
        actionTitle={t('upgradeCard.action')}
        route={ROUTES.Upgrade}
      >
        {cases?.length === 0 && (
          <AppButton
            title={t('cases.link')}
            variant="outline"
            onPress={() => navigation.navigate(ROUTES.LinkCase)}
          />
        )}
      </NextStepCard>
    );
  }
  if (!cases) {
    return casesQuery.error && !casesQuery.isFetching ? (
      <Card>
        <ErrorState error={casesQuery.error} onRetry={casesQuery.refetch} />
      </Card>
    ) : (
      <LoadingState cardCount={2} />
    );
  }
  if (cases.length === 0) {
    return (
      <NextStepCard
        title={t('cases.emptyTitle')}
        message={t('cases.emptyMessage')}
        actionTitle={t('cases.link')}
        route={ROUTES.LinkCase}
      />
    );
  }
  const verifiedCases = cases.filter(linkedCase => linkedCase.verified);
  return verifiedCases.length > 0 ? (
    <BenefitsCard verifiedCases={verifiedCases} />
  ) : (
    <NextStepCard
      title={t('home.unverifiedTitle')}
      message={t('home.unverifiedMessage')}
      actionTitle={t('home.unverifiedAction')}
      route={ROUTES.Cases}
    />
  );
};
