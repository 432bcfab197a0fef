import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../Components/Screen/Screen';
import { LoadingState } from '../../Components/States/LoadingState';
import { QueryContent } from '../../Components/States/QueryStatus';
import { useCasesQuery } from '../../Hooks/cases';
import { useAllDrafts } from '../../Hooks/drafts';
import { useQueueItem } from '../../Hooks/queue';
import { useHasFullAccess } from '../../Hooks/user';
import { findOrCreateDraft, getEditDraft } from './reportDrafts';
import { ChooseStep } from './Sections/ChooseStep';
import { ReportEditor } from './Sections/ReportEditor';
import { NoVerifiedCase, UpgradeRequired } from './Sections/ReportUnavailable';

const ReportFlow = ({ params, cases, allDrafts }) => {
  const queueItem = useQueueItem(params.queueItemId);
  const [choice, setChoice] = useState(null);
  const [draft, setDraft] = useState(() => {
    if (queueItem) {
      return getEditDraft(allDrafts, queueItem);
    }
    return params.caseNumber && params.category
      ? findOrCreateDraft(allDrafts, params)
      : null;
  });
  const openDraft = chosenDraft => {
    setChoice(chosenDraft);
    setDraft(chosenDraft);
  };
  return draft ? (
    <ReportEditor
      initialDraft={draft}
      cases={cases}
      onBack={choice && (() => setDraft(null))}
    />
  ) : (
    <ChooseStep
      cases={cases}
      allDrafts={allDrafts}
      initialChoice={choice ?? params}
      onOpenDraft={openDraft}
    />
  );
};

export const ReportChangeScreen = ({ route: { params = {} } }) => {
  const { t } = useTranslation();
  const hasFullAccess = useHasFullAccess();
  const allDrafts = useAllDrafts();
  const query = useCasesQuery();
  const linkedCases = query.data?.items ?? [];
  const verifiedCases = linkedCases.filter(({ verified }) => verified);

  if (!hasFullAccess) {
    return (
      <Screen title={t('report.title')}>
        <UpgradeRequired caseNumber={params.caseNumber} />
      </Screen>
    );
  }
  if (verifiedCases.length === 0) {
    return (
      <Screen title={t('report.title')} onRefresh={query.refetch}>
        <QueryContent query={query}>
          <NoVerifiedCase hasLinks={linkedCases.length > 0} />
        </QueryContent>
      </Screen>
    );
  }
  if (!allDrafts) {
    return (
      <Screen title={t('report.title')}>
        <LoadingState />
      </Screen>
    );
  }
  return (
    <ReportFlow
      key={JSON.stringify(params)}
      params={params}
      cases={verifiedCases}
      allDrafts={allDrafts}
    />
  );
};
