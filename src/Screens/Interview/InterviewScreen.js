import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card, CardDivider, RowCard } from '../../Components/Card';
import { CheckList } from '../../Components/CheckList';
import { HelpOptions } from '../../Components/HelpOptions';
import { LabeledValue } from '../../Components/LabeledValue';
import { EqualColumns } from '../../Components/Layout';
import { callPhone } from '../../Components/links';
import { ListRow } from '../../Components/ListRow';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { EmptyState } from '../../Components/States/EmptyState';
import { Hero } from '../../Components/States/Hero';
import { QueryContent } from '../../Components/States/QueryStatus';
import { useTasks } from '../../Hooks/tasks';
import { ROUTES } from '../../Navigation/routes';
import { HELP_LINE } from '../../Utils/agencyContacts';
import { getCaseTitle } from '../../Utils/cases';
import { formatDate, formatRelativeDays } from '../../Utils/dates';
import { formatPhone } from '../../Utils/formatting';

const TIPS = ['answer', 'charge', 'papers'];

const InterviewDetails = ({ task }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caseNumber, dueDate, interviewAt, interviewPhone } = task;
  return (
    <>
      <Card>
        <Hero
          icon="phone-in-talk-outline"
          tone="violet"
          title={t('interview.heading')}
          message={getCaseTitle({ ...task, verified: true })}
        />
        <CardDivider />
        <LabeledValue
          label={t('interview.date')}
          value={`${formatDate(interviewAt, 'weekday')} · ${formatRelativeDays(dueDate)}`}
        />
        <EqualColumns>
          <LabeledValue
            label={t('interview.time')}
            value={formatDate(interviewAt, 'time')}
          />
          {interviewPhone && (
            <LabeledValue
              label={t('interview.phone')}
              value={formatPhone(interviewPhone)}
            />
          )}
        </EqualColumns>
      </Card>
      <RowCard>
        <ListRow
          icon="cellphone-cog"
          tone="teal"
          title={t('interview.wrongNumber')}
          subtitle={t('interview.wrongNumberHint')}
          onPress={() =>
            navigation.navigate(ROUTES.ReportChange, {
              caseNumber,
              category: 'phone',
            })
          }
        />
        <ListRow
          icon="calendar-clock-outline"
          tone="warning"
          title={t('interview.reschedule')}
          subtitle={t('interview.rescheduleHint')}
          onPress={() => callPhone(HELP_LINE)}
        />
      </RowCard>
      <SectionTitle>{t('interview.tipsTitle')}</SectionTitle>
      <Card>
        <CheckList items={TIPS.map(tip => t(`interview.tips.${tip}`))} />
      </Card>
    </>
  );
};

export const InterviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { query, tasks } = useTasks(route.params.caseNumber);
  const task = tasks.find(({ type }) => type === 'interview');
  return (
    <Screen title={t('interview.title')} onRefresh={query.refetch}>
      <QueryContent query={query}>
        {task ? (
          <InterviewDetails task={task} />
        ) : (
          <EmptyState
            icon="calendar-blank-outline"
            title={t('interview.noneTitle')}
            message={t('interview.noneMessage')}
          >
            <HelpOptions />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
};
