import { useMemo } from "react";
import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "../../constant/theme.js";
import ErrorNotice from "./ErrorNotice.js";
import ListSeparator from "./ListSeparator.js";
import PullToRefresh from "./PullToRefresh.js";
import QueryBoundary from "./QueryBoundary.js";
import Spinner from "./Spinner.js";

/** `query` comes from usePagedQuery, and each of its items has an `id`. */
const PagedList = ({ query, renderItem, empty, header }) => {
  const items = useMemo(
    () => query.data?.pages.flatMap((page) => page.items),
    [query.data],
  );

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  };

  const renderFooter = () => {
    if (query.isFetchingNextPage) return <Spinner />;
    if (query.isFetchNextPageError)
      return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
    return null;
  };

  return (
    <QueryBoundary query={query}>
      {() => (
        <FlatList
          data={items}
          renderItem={renderItem}
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.header}
          ListEmptyComponent={empty}
          ListFooterComponent={renderFooter()}
          ListFooterComponentStyle={styles.footer}
          ItemSeparatorComponent={ListSeparator}
          onEndReached={loadNextPage}
          onEndReachedThreshold={2}
          windowSize={7}
          // The default of 10 cards in each render delays the first paint and stalls scrolling.
          initialNumToRender={5}
          maxToRenderPerBatch={3}
          refreshControl={<PullToRefresh onRefresh={query.refetch} />}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.medium },
  footer: { marginTop: SPACING.medium },
  content: { flexGrow: 1, padding: SPACING.large },
});

export default PagedList;
