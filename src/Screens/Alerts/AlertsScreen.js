import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../Components/IconButton';
import { PagedList } from '../../Components/Screen/PagedList';
import { Screen } from '../../Components/Screen/Screen';
import { SectionTitle } from '../../Components/SectionTitle';
import { EmptyState } from '../../Components/States/EmptyState';
import { useNotices } from '../../Context/NoticesContext';
import { useAlertList, useAlertReadMarks } from '../../Hooks/alerts';
import { useTasks } from '../../Hooks/tasks';
import { ROUTES } from '../../Navigation/routes';
import { getToday } from '../../Utils/dates';
import { getAlertDestination } from './alertDestination';
import { buildAlertRows } from './alertRows';
import { AlertCard } from './Items/AlertCard';
import { AlertToolbar } from './Sections/AlertToolbar';

const getRowType = row => (row.section ? 'section' : 'alert');

export const AlertsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const [isUnreadOnly, setIsUnreadOnly] = useState(false);
  const { query, alerts, unreadCount, newestAlert } = useAlertList({
    isUnreadOnly,
  });
  const { markRead, markReadThrough } = useAlertReadMarks();
  const { tasks } = useTasks();
  const today = getToday();
  const rows = useMemo(() => buildAlertRows(alerts, today), [alerts, today]);
  useFocusEffect(useNotices().suppressAlertToasts);

  const openAlert = alert => {
    markRead(alert);
    navigation.navigate(...getAlertDestination(alert, tasks));
  };

  return (
    <Screen
      title={t('alerts.title')}
      isScrollable={false}
      action={
        <IconButton
          icon="tune-variant"
          label={t('alertPreferences.title')}
          onPress={() => navigation.navigate(ROUTES.AlertPreferences)}
        />
      }
    >
      <PagedList
        query={query}
        items={rows}
        getItemType={getRowType}
        header={
          newestAlert && (
            <AlertToolbar
              unreadCount={unreadCount}
              isUnreadOnly={isUnreadOnly}
              onFilterChange={setIsUnreadOnly}
              onMarkAllRead={() => markReadThrough(newestAlert)}
            />
          )
        }
        emptyState={
          newestAlert ? (
            <EmptyState
              icon="check-all"
              tone="success"
              title={t('alerts.allReadTitle')}
              message={t('alerts.allReadMessage')}
            />
          ) : (
            <EmptyState
              icon="bell-outline"
              title={t('alerts.emptyTitle')}
              message={t('alerts.emptyMessage')}
            />
          )
        }
        renderItem={({ item }) =>
          item.section ? (
            <SectionTitle>{t(`alerts.sections.${item.section}`)}</SectionTitle>
          ) : (
            <AlertCard alert={item} onOpen={openAlert} />
          )
        }
      />
    </Screen>
  );
};
