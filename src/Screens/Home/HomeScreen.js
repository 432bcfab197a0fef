import { makeStyles, useTheme } from '@rneui/themed';
import { useQueryClient } from '@tanstack/react-query';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../Components/Layout';
import { QueueBanner } from '../../Components/QueueBanner';
import { useRefreshControl } from '../../Components/Screen/useRefreshControl';
import { HEADER_OVERLAP, HomeHeader } from './Sections/HomeHeader';
import { TileGrid } from './Sections/TileGrid';

export const HomeScreen = () => {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const insets = useSafeAreaInsets();
  const queryClient = useQueryClient();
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
          <QueueBanner />
          <TileGrid />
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
