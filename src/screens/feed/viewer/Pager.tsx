import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

interface PagerProps<Item> extends Pick<FlatListProps<Item>, 'keyExtractor' | 'onEndReached'> {
  items: Item[];
  /** The index of the visible page. Only its initial value moves the pager. */
  pageIndex: number;
  isHorizontal?: boolean;
  renderPage(item: Item, index: number): ReactElement;
  onPageChange(index: number): void;
}

/** Swipes through full-screen pages. */
export function Pager<Item>({
  items,
  pageIndex,
  isHorizontal = false,
  renderPage,
  onPageChange,
  ...listProps
}: PagerProps<Item>): ReactElement {
  const [{ width, height }, setPageSize] = useState(useSafeAreaFrame());
  const [initialIndex] = useState(pageIndex);
  const pageLength = isHorizontal ? width : height;

  function updatePageSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another screen covers may report a size of zero, which would reset the scroll position.
    if (layout.height > 0) {
      setPageSize(layout);
    }
  }

  return (
    <FlatList
      data={items}
      renderItem={({ item, index }) => (
        <View aria-hidden={index !== pageIndex} style={{ width, height }}>
          {renderPage(item, index)}
        </View>
      )}
      getItemLayout={(_items, index) => ({ index, length: pageLength, offset: pageLength * index })}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        const nearestIndex = Math.round((isHorizontal ? contentOffset.x : contentOffset.y) / pageLength);
        onPageChange(Math.max(0, Math.min(nearestIndex, items.length - 1)));
      }}
      onLayout={updatePageSize}
      scrollEventThrottle={16}
      initialScrollIndex={initialIndex}
      initialNumToRender={2}
      windowSize={3}
      horizontal={isHorizontal}
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      tabIndex={0}
      testID="pager"
      style={StyleSheet.absoluteFill}
      {...listProps}
    />
  );
}
