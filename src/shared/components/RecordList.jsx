import { useEffect, useState } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { usePullToRefresh } from "@shared/hooks/usePullToRefresh";
import { space } from "@shared/theme/tokens";
import CardSegment from "./CardSegment";
import GroupHeading from "./GroupHeading";
import QueryFallback from "./QueryFallback";
import RecordRow from "./RecordRow";
import StaleBanner from "./StaleBanner";

const getNoHeading = () => null;
const getId = ({ id }) => id;

/** FlatList calls onEndReached once, so a call during a refetch is deferred until it ends. */
const useNextPage = ({
  data,
  error,
  hasNextPage,
  isFetching,
  fetchNextPage,
}) => {
  const [lastReachedRecord, setLastReachedRecord] = useState(null);
  const shouldFetch =
    hasNextPage && lastReachedRecord === data?.at(-1) && !isFetching && !error;
  useEffect(() => {
    if (shouldFetch) fetchNextPage();
  }, [shouldFetch, fetchNextPage]);
  return () => setLastReachedRecord(data?.at(-1) ?? null);
};

/**
 * Renders a list query with pull to refresh, paging and fallback states.
 * `buildRow(record)` returns RecordRow props. Adjacent records with the same
 * `getHeading(record)` share a card. The offline banner shows the age of `stalenessQuery`.
 */
const RecordList = ({
  query,
  records = query.data,
  stalenessQuery = query,
  buildRow,
  getHeading = getNoHeading,
  empty,
  header,
  footer,
  onRefresh = query.refetch,
  ...flatListProps
}) => {
  const refreshControl = usePullToRefresh(onRefresh);
  const onEndReached = useNextPage(query);

  const renderItem = ({ item, index }) => {
    const heading = getHeading(item);
    const isInOtherGroup = (neighbour) =>
      !neighbour || getHeading(neighbour) !== heading;
    const isFirst = isInOtherGroup(records[index - 1]);
    const isLast = isInOtherGroup(records[index + 1]);
    return (
      <View style={isLast && styles.groupEnd}>
        {isFirst && heading ? <GroupHeading>{heading}</GroupHeading> : null}
        <CardSegment isFirst={isFirst} isLast={isLast}>
          <RecordRow {...buildRow(item)} />
        </CardSegment>
      </View>
    );
  };

  return (
    <FlatList
      data={records}
      keyExtractor={getId}
      renderItem={renderItem}
      windowSize={5}
      tabIndex={0}
      onEndReached={onEndReached}
      onEndReachedThreshold={1.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.stack}>
          <StaleBanner query={stalenessQuery} />
          {header}
          <View />
        </View>
      }
      ListEmptyComponent={
        empty || !query.data ? (
          <QueryFallback query={query} empty={empty} />
        ) : null
      }
      ListFooterComponent={
        <View style={styles.stack}>
          {query.hasNextPage && (
            <QueryFallback
              query={{ error: query.error, refetch: query.fetchNextPage }}
            />
          )}
          {footer}
        </View>
      }
      {...flatListProps}
    />
  );
};

export default RecordList;

const styles = StyleSheet.create({
  content: { padding: space.gutter, paddingTop: 0 },
  stack: { gap: space.md },
  groupEnd: { marginBottom: space.md },
});
