import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Stack } from '../base/layout';
import { Text } from '../base/text';
import { Empty, type EmptyProps } from '../states/empty';
import { ErrorState } from '../states/error-state';
import { NoData, type QueryLike } from '../states/query-state';
import { Skeleton } from '../states/skeleton';
import { space } from '../tokens';
import { useColumn } from './column';
import { ScreenFrame, type FrameProps } from './screen-frame';
import { useOnChange } from './use-on-change';
import { useRefreshControl } from './use-refresh-control';

const ROWS_ON_A_PHONE = 8;

export interface ListProps<Item> {
  /** Undefined while nothing is known yet. */
  items: readonly Item[] | undefined;
  keyOf: (item: Item, index: number) => string;
  renderItem: (item: Item, index: number) => ReactNode;
  /** Gives the loading, error and offline states, pull to refresh and further pages. */
  query?: QueryLike;
  empty?: EmptyProps;
  /** Scrolls with the items, above them. */
  header?: ReactNode;
  /** Cards have a gap between them; rows have none. */
  kind?: 'rows' | 'cards';
  /** A heading is drawn wherever this changes from one item to the next. */
  sectionOf?: (item: Item) => string;
  onEndReached?: () => void;
  /** What is being listed, such as a day or a tab. A new one starts at the top. */
  showing?: string;
}

function NextPage({ query }: { query: QueryLike | undefined }): ReactNode {
  if (!query?.hasNextPage) return null;
  if (!query.isFetchNextPageError) {
    return <Skeleton count={1} still={query.fetchStatus !== 'fetching'} />;
  }
  return <ErrorState error={query.error} onRetry={() => query.fetchNextPage?.()} />;
}

/** The virtualised body of a screen. */
export function List<Item>(props: ListProps<Item>): ReactElement {
  const { items, keyOf, renderItem, query, empty, header, kind = 'rows', sectionOf } = props;
  const list = useRef<FlatList<Item>>(null);
  useOnChange(props.showing, () => list.current?.scrollToOffset({ offset: 0, animated: false }));

  const headingAt = (item: Item, index: number): string | undefined => {
    const before = items?.[index - 1];
    const heading = sectionOf?.(item);
    return before !== undefined && sectionOf?.(before) === heading ? undefined : heading;
  };
  const loadMore = (): void => {
    props.onEndReached?.();
    const ready = query?.fetchStatus !== 'fetching' && !query?.isFetchNextPageError;
    if (query?.hasNextPage && ready) query.fetchNextPage?.();
  };
  const waiting = query ? <NoData query={query} skeleton={kind} /> : <Skeleton shape={kind} />;

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => {
        const heading = headingAt(item, index);
        return (
          <View style={kind === 'cards' && styles.card}>
            {!!heading && (
              <Text
                variant="label"
                color="muted"
                heading={2}
                style={[index > 0 && styles.heading, kind === 'rows' && styles.overRow]}
              >
                {heading}
              </Text>
            )}
            {renderItem(item, index)}
          </View>
        );
      }}
      ListHeaderComponent={header ? <Stack style={styles.header}>{header}</Stack> : null}
      ListEmptyComponent={items ? empty && <Empty {...empty} /> : waiting}
      ListFooterComponent={<NextPage query={query} />}
      onEndReached={loadMore}
      initialNumToRender={ROWS_ON_A_PHONE}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(query && (() => query.refetch()))}
      contentContainerStyle={[useColumn(), styles.content]}
    />
  );
}

/** A screen that is one list. */
export function ListScreen<Item>(props: FrameProps & ListProps<Item>): ReactElement {
  return (
    <ScreenFrame {...props} scrolls>
      {(title) => (
        <List
          {...props}
          header={
            (title ?? props.header) && (
              <>
                {title}
                {props.header}
              </>
            )
          }
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.section },
  header: { marginBottom: space.md },
  heading: { marginTop: space.card },
  overRow: { marginBottom: space.sm },
  card: { gap: space.md, paddingBottom: space.md },
});
