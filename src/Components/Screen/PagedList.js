import { makeStyles, useTheme } from '@rneui/themed';
import { FlashList } from '@shopify/flash-list';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../Layout';
import { LoadingState } from '../States/LoadingState';
import {
  ConnectionBanner,
  LastUpdated,
  QueryPlaceholder,
} from '../States/QueryStatus';
import { useRefreshControl } from './useRefreshControl';

// FlashList measures after each batch. The default of 2 takes several layout passes to fill a screen.
const FIRST_BATCH = { initialDrawBatchSize: 8 };
// About one card beyond the viewport; more delays the first frame.
const DRAW_DISTANCE = 120;

const getItemId = item => item.id;

/**
 * A virtualized list of a usePagedQuery with all its states, for a Screen with isScrollable={false}.
 *
 * @param {object} props Any FlashList prop, and:
 * @param {object[]} [props.items] Replaces query.items, to add section titles or queued items.
 * @param {React.ReactNode} [props.header] Scrolls with the list, and shows in every state.
 * @param {React.ReactNode} props.emptyState
 */
export const PagedList = ({
  query,
  items = query.items,
  header,
  emptyState,
  renderItem,
  showsLastUpdated = true,
  ...listProps
}) => {
  const styles = useStyles();
  const { spacing } = useTheme().theme;
  const bottomPadding = {
    paddingBottom: useSafeAreaInsets().bottom + spacing.lg,
  };
  const refreshControl = useRefreshControl(query.refetch);
  const lastUpdated = showsLastUpdated && query.data && (
    <LastUpdated query={query} />
  );

  if (items.length === 0) {
    return (
      <ScrollView
        contentContainerStyle={[styles.placeholder, bottomPadding]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {query.data && <ConnectionBanner query={query} />}
        {header}
        {query.data ? emptyState : <QueryPlaceholder query={query} />}
        {lastUpdated}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={items}
      keyExtractor={getItemId}
      overrideProps={FIRST_BATCH}
      drawDistance={DRAW_DISTANCE}
      renderItem={itemInfo => (
        <View style={styles.item}>{renderItem(itemInfo)}</View>
      )}
      ListHeaderComponent={
        <Column gap="md" style={styles.header}>
          <ConnectionBanner query={query} />
          {header}
          {/* Adds the gap before the first item only when something precedes it. */}
          <View />
        </Column>
      }
      ListFooterComponent={
        <Column gap="md" style={[styles.item, bottomPadding]}>
          {query.isFetchingNextPage && <LoadingState cardCount={1} />}
          {lastUpdated}
        </Column>
      }
      onEndReached={() =>
        query.hasNextPage && !query.isFetching && query.fetchNextPage()
      }
      // By default FlashList keeps the scroll position when items are added above, which would hide new ones.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...listProps}
    />
  );
};

const useStyles = makeStyles(({ spacing }) => ({
  placeholder: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
}));
