import type { ListRenderItem } from '@shopify/flash-list';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { toApiError } from '../../lib/api/apiError';
import { screenMargin, spacing } from '../../styles/metrics';
import { Banner } from './Banner';
import { Column } from './Layout';
import { QueryBoundary, type QueryState } from './QueryBoundary';
import { RecyclingList, type RecyclingListProps } from './RecyclingList';
import { Skeleton } from './Skeleton';

interface ListQuery extends QueryState<unknown> {
  /** Present on the result of `usePagedQuery`. */
  nextPage?: { isPending: boolean; error?: unknown; load(): void };
}

interface QueryListProps<Item> extends Omit<RecyclingListProps<Item>, 'data' | 'renderItem'> {
  query: ListQuery;
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactElement;
  /** Shown when the query has data and `items` is empty. */
  emptyView: ReactNode;
  /** Scrolls with the rows, in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

const disabledScrollAnchoring = { disabled: true };

/** A virtualized list with loading, error, empty, refresh and paging states, for a `fixed` frame. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyView,
  header,
  skeleton,
  ...listProps
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const renderRow = useCallback<ListRenderItem<Item>>(
    ({ item, index }) => <View style={styles.row}>{renderItem(item, index)}</View>,
    [renderItem],
  );
  return (
    <View style={styles.container}>
      <RecyclingList
        data={query.data === undefined ? [] : items}
        keyExtractor={item => item.id}
        renderItem={renderRow}
        ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
        ListEmptyComponent={
          <QueryBoundary query={query} skeleton={skeleton}>
            {() => emptyView}
          </QueryBoundary>
        }
        ListFooterComponent={<NextPageFooter query={query} />}
        onEndReached={query.nextPage?.load}
        refreshControl={refreshControl}
        // Anchoring would hide a row that is inserted at the top.
        maintainVisibleContentPosition={disabledScrollAnchoring}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </View>
  );
}

function NextPageFooter({ query }: { query: ListQuery }) {
  const { t } = useTranslation();
  if (query.data === undefined || !query.nextPage?.isPending) {
    return null;
  }
  if (query.nextPage.error) {
    return (
      <Banner
        tone="danger"
        message={toApiError(query.nextPage.error).message}
        action={{ label: t('actions.retry'), onPress: query.refetch }}
      />
    );
  }
  return <Skeleton rowCount={1} />;
}

const styles = StyleSheet.create({
  container: { flex: 1, marginHorizontal: -screenMargin },
  content: { paddingHorizontal: screenMargin, paddingBottom: spacing.lg },
  header: { paddingBottom: spacing.md },
  row: { paddingBottom: spacing.sm },
});
