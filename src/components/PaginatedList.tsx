import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { FLOATING_BUTTON_SIZE, RADII, SPACING, type Colors } from '../constants';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles, useThemeColors } from '../hooks/useTheme';
import { getPaginatedItems, type PaginatedQuery } from '../queries/pagination';
import { Button } from './Button';
import { Divider } from './Card';
import { OverscrollGradient } from './GradientHeader';
import { isUnavailableError, QueryFallback } from './QueryState';
import { CardsSkeleton, RowsSkeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

interface PaginatedListProps<Item> extends Pick<FlashListProps<Item>, 'onScroll' | 'getItemType'> {
  query: PaginatedQuery<Item>;
  /** Rows are recycled: state inside an item must reset when `item.id` changes. */
  renderItem(info: { item: Item; index: number }): ReactElement;
  emptyState: ReactNode;
  /** `cards` separates the items; `rows` joins them into one card with dividers. */
  layout?: 'cards' | 'rows';
  skeleton?: ReactElement;
  /** A gradient header that scrolls with the list, edge to edge. */
  banner?: ReactNode;
  /** Scrolls with the list, inside its side padding. */
  header?: ReactNode;
  /** Refetches what the screen shows besides `query`. */
  onRefresh?(): Promise<unknown>;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list with its loading, empty, failed and offline states, pull to refresh and endless paging. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  layout = 'cards',
  skeleton = layout === 'rows' ? <RowsSkeleton /> : <CardsSkeleton />,
  banner,
  header,
  onRefresh,
  ...listProps
}: PaginatedListProps<Item>): ReactElement {
  const styles = useStyles(createStyles);
  const colors = useThemeColors();
  const paddingBottom = useBottomInset() + FLOATING_BUTTON_SIZE + SPACING.md;
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), onRefresh?.()]), {
    isOverGradient: Boolean(banner),
  });
  const data = isUnavailableError(query.error) ? undefined : query.data;
  const items = useMemo(() => getPaginatedItems(data), [data]);

  function loadNextPage(): void {
    if (query.hasNextPage) {
      void query.fetchNextPage({ cancelRefetch: false });
    }
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={styles.card}>{renderItem({ item, index })}</View>
        ) : (
          <View style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}>
            {index > 0 && <Divider />}
            {renderItem({ item, index })}
          </View>
        )
      }
      ListHeaderComponent={
        <View>
          {Boolean(banner) && <OverscrollGradient />}
          {banner}
          <View style={styles.header}>{header}</View>
        </View>
      }
      ListEmptyComponent={
        <View style={styles.card}>
          {query.isSuccess ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
        </View>
      }
      ListFooterComponent={
        <View style={[styles.footer, { paddingBottom }]}>
          {query.isFetchingNextPage && <ActivityIndicator accessibilityLabel="Loading more" color={colors.primary} />}
          {data && query.hasNextPage && query.fetchStatus === 'idle' && (
            <Button label="Show more" variant="text" onPress={loadNextPage} />
          )}
        </View>
      }
      refreshControl={refreshControl}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}

const createStyles = (colors: Colors) =>
  StyleSheet.create({
    header: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
    card: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
    row: {
      marginHorizontal: SPACING.lg,
      paddingHorizontal: SPACING.lg,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.surfaceVariant,
      backgroundColor: colors.surface,
    },
    firstRow: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
    lastRow: { borderBottomWidth: 1, borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
    footer: { paddingTop: SPACING.md },
  });
