import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { AppText } from '../../../Components/AppText';
import { DoubleTapGuard } from '../../../Components/DoubleTapGuard';
import { ErrorNotice } from '../../../Components/ErrorNotice';
import { RadioList } from '../../../Components/Form/ChoiceFields';
import { LinkCard } from '../../../Components/LinkCard';
import { Notice } from '../../../Components/Notice';
import { ReportSummary } from '../../../Components/ReportSummary';
import { Screen } from '../../../Components/Screen/Screen';
import { SectionTitle } from '../../../Components/SectionTitle';
import { Sheet } from '../../../Components/Sheet';
import { useIsConnected } from '../../../Hooks/queries';
import { useSubmissionQueue } from '../../../Hooks/queue';
import { useCaseSummary } from '../../../Hooks/submissions';
import { ROUTES } from '../../../Navigation/routes';
import { buildCaseOption } from '../../../Utils/cases';
import {
  getSubmissionAppearance,
  getSubmissionTitle,
} from '../../../Utils/submissions';
import { getDraftName } from '../reportDrafts';
import { ReportStepper } from './ReportStepper';

export const ReviewStep = ({ draft, payload, cases, onChangeCase, onEdit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { enqueue } = useSubmissionQueue();
  const isConnected = useIsConnected();
  const [isChoosingCase, setIsChoosingCase] = useState(false);
  const { id, caseNumber, category } = draft;
  const isCaseVerified = cases.some(item => item.caseNumber === caseNumber);
  const submission = useMutation({ mutationFn: enqueue });
  const openCaseSheet = () => setIsChoosingCase(true);

  const submitReport = () =>
    submission.mutate(
      {
        kind: 'report',
        content: { caseNumber, category, payload },
        // The draft's id is the idempotency key, for a new report as for an edit.
        replacesId: id,
        draftName: getDraftName(draft),
      },
      {
        onSuccess: queueItemId =>
          navigation.replace(ROUTES.Receipt, { kind: 'report', queueItemId }),
      },
    );

  return (
    <Screen
      title={getSubmissionTitle(draft)}
      subheader={<ReportStepper step="review" />}
      footer={
        <DoubleTapGuard>
          <ErrorNotice error={submission.error} />
          <AppButton
            title={t('report.submit')}
            isLoading={submission.isPending || submission.isSuccess}
            onPress={isCaseVerified ? submitReport : openCaseSheet}
          />
        </DoubleTapGuard>
      }
    >
      {!isConnected && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={t('states.offlineTitle')}
          message={t('report.offline')}
        />
      )}
      <LinkCard
        {...getSubmissionAppearance(draft)}
        title={getSubmissionTitle(draft)}
        subtitle={useCaseSummary(caseNumber)}
        linkTitle={t('report.changeCase')}
        onPress={
          cases.length > 1 || !isCaseVerified ? openCaseSheet : undefined
        }
      />
      {!isCaseVerified && (
        <Notice tone="error" message={t('report.caseUnlinked')} isAnnounced />
      )}
      <SectionTitle>{t('report.checkAnswers')}</SectionTitle>
      <ReportSummary category={category} payload={payload}>
        <AppButton
          title={t('report.editAnswers')}
          icon="pencil-outline"
          variant="outline"
          onPress={onEdit}
        />
      </ReportSummary>
      <AppText variant="secondary" color="secondaryText">
        {t('report.nextSteps')}
      </AppText>
      {isChoosingCase && (
        <Sheet
          title={t('fields.caseQuestion')}
          onClose={() => setIsChoosingCase(false)}
        >
          <RadioList
            label={t('fields.caseQuestion')}
            options={cases.map(buildCaseOption)}
            value={caseNumber}
            onChange={chosenNumber => {
              setIsChoosingCase(false);
              onChangeCase(chosenNumber);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
};
