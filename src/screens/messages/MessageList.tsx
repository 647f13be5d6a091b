import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type FC, type ReactElement } from 'react';
import { StyleSheet, View, type NativeScrollEvent } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { SPACING } from '../../constants';
import { MessageRow } from './MessageRow';
import type { ThreadEntry } from './threadEntries';
import { useMessageActions } from './useMessageActions';

/** Within this fraction of the list's height from its end, a new message scrolls into view. */
const AUTOSCROLL_THRESHOLD = 0.5;
const SCROLL_POSITION_OPTIONS = { startRenderingFromBottom: true, autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD };

function isNearEnd({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  const distance = contentSize.height - contentOffset.y - layoutMeasurement.height;
  return distance <= layoutMeasurement.height * AUTOSCROLL_THRESHOLD;
}

interface MessageListProps {
  entries: ThreadEntry[];
  header: ReactElement | null;
  onStartReached(): void;
}

export const MessageList: FC<MessageListProps> = ({ entries, header, onStartReached }) => {
  const listRef = useRef<FlashListRef<ThreadEntry>>(null);
  const openActions = useMessageActions();
  const [isAtEnd, setIsAtEnd] = useState(true);
  const lastEntry = entries.at(-1);
  const pendingKey = lastEntry?.status === 'sending' ? lastEntry.key : undefined;

  useEffect(() => {
    if (pendingKey) {
      listRef.current?.scrollToEnd();
    }
  }, [pendingKey]);

  return (
    <Column isFlexible>
      <FlashList
        ref={listRef}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.kind}
        renderItem={({ item }) => <MessageRow entry={item} onOpenActions={openActions} />}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={onStartReached}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsAtEnd(isNearEnd(nativeEvent))}
        keyboardShouldPersistTaps="handled"
      />
      {!isAtEnd && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            label="Go to the latest message"
            variant="overlay"
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  scrollButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.md },
});
