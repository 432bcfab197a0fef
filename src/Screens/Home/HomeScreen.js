import { makeStyles, useTheme } from '@rneui/themed';
import { useQueryClient } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../Components/Layout';
import { useRefreshControl } from '../../Components/Screen/useRefreshControl';
import { LastUpdated } from '../../Components/States/QueryStatus';
import { TaskSection } from '../../Components/Tasks/TaskSection';
import { useCasesQuery } from '../../Hooks/cases';
import { useLettersPrefetch } from '../../Hooks/letters';
import { useTasksQuery } from '../../Hooks/tasks';
import { HomeBanners } from './Sections/HomeBanners';
import { HEADER_OVERLAP, HomeHeader } from './Sections/HomeHeader';
import { SetupPrompt } from './Sections/SetupPrompt';
import { SummaryCard } from './Sections/SummaryCard';
import { TileGrid } from './Sections/TileGrid';

export const HomeScreen = () => {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
  const casesQuery = useCasesQuery();
  // Starts the request now, in parallel with the cases, rather than when the To do list mounts.
  useTasksQuery();
  useLettersPrefetch();
  const hasVerifiedCase = casesQuery.data?.items.some(
    linkedCase => linkedCase.verified,
  );
  const refreshControl = useRefreshControl(() =>
    queryClient.invalidateQueries(),
  );
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: insets.top }]} />
      <ScrollView
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <HomeHeader />
        <Column gap="md" style={styles.content}>
          <SummaryCard casesQuery={casesQuery} />
          <HomeBanners casesQuery={casesQuery} />
          {hasVerifiedCase && <TaskSection />}
          <SetupPrompt />
          <TileGrid />
          {casesQuery.data && <LastUpdated query={casesQuery} />}
        </Column>
      </ScrollView>
    </View>
  );
};

const useStyles = makeStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBar: { backgroundColor: colors.header },
  content: { marginTop: -HEADER_OVERLAP, paddingHorizontal: spacing.lg },
}));
