import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '../../../Components/AppButton';
import { RadioList } from '../../../Components/Form/ChoiceFields';
import { IconButton } from '../../../Components/IconButton';
import { Notice } from '../../../Components/Notice';
import { Screen } from '../../../Components/Screen/Screen';
import { SectionTitle } from '../../../Components/SectionTitle';
import { ROUTES } from '../../../Navigation/routes';
import { REPORT_CATEGORY_APPEARANCES } from '../../../Utils/submissions';
import { CaseChoices } from '../Items/CaseChoices';
import { findOrCreateDraft, listReportDrafts } from '../reportDrafts';
import { DraftList } from './DraftList';
import { ReportStepper } from './ReportStepper';

export const ChooseStep = ({
  cases,
  allDrafts,
  initialChoice,
  onOpenDraft,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosenNumber, setChosenNumber] = useState(initialChoice.caseNumber);
  const [category, setCategory] = useState(initialChoice.category);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const chosenCase =
    cases.length === 1
      ? cases[0]
      : cases.find(linkedCase => linkedCase.caseNumber === chosenNumber);
  const caseNumber = chosenCase?.caseNumber;
  const isComplete = Boolean(caseNumber && category);

  const submitChoice = () => {
    setHasSubmitted(true);
    if (isComplete) {
      onOpenDraft(findOrCreateDraft(allDrafts, { caseNumber, category }));
    }
  };

  return (
    <Screen
      title={t('report.title')}
      action={
        <IconButton
          icon="history"
          label={t('reports.title')}
          onPress={() => navigation.navigate(ROUTES.Reports)}
        />
      }
      subheader={<ReportStepper step="choose" />}
      footer={
        <>
          {hasSubmitted && !isComplete && (
            <Notice
              tone="error"
              message={
                caseNumber ? t('report.chooseCategory') : t('report.chooseCase')
              }
              isAnnounced
            />
          )}
          <AppButton title={t('common.continue')} onPress={submitChoice} />
        </>
      }
    >
      <DraftList drafts={listReportDrafts(allDrafts)} onOpen={onOpenDraft} />
      <SectionTitle>{t('report.caseQuestion')}</SectionTitle>
      <CaseChoices
        cases={cases}
        value={caseNumber}
        onChange={setChosenNumber}
      />
      <SectionTitle>{t('report.action')}</SectionTitle>
      <RadioList
        label={t('report.action')}
        options={Object.entries(REPORT_CATEGORY_APPEARANCES).map(
          ([value, appearance]) => ({
            ...appearance,
            value,
            label: t(`report.categories.${value}`),
            description: t(`report.examples.${value}`),
          }),
        )}
        value={category}
        onChange={setCategory}
      />
    </Screen>
  );
};
