import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { type NativeScrollEvent, View } from 'react-native';
import { spacing } from '../../../theme';
import type { ThreadRow } from '../threadRows';
import { MessageBubble } from './MessageBubble';

/** The list follows new messages while it is within this share of a screen from its end. */
const FOLLOW_THRESHOLD = 0.3;

interface MessageListProps {
  rows: ThreadRow[];
  isSenderShown: boolean;
  header: ReactElement;
  onStartReached: () => void;
  onOpenImage: (row: ThreadRow) => void;
}

export function MessageList({ rows, header, onStartReached, ...bubbleProps }: MessageListProps) {
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const lastRow = rows.at(-1);
  const unsentId = lastRow?.delivery?.state === 'sending' ? lastRow.id : null;
  // Sending returns to the end from anywhere in the history.
  useEffect(() => {
    if (unsentId) listRef.current?.scrollToEnd({ animated: false });
  }, [unsentId]);

  const isNearEndRef = useRef(true);
  const trackScroll = ({ contentOffset, contentSize, layoutMeasurement: { height } }: NativeScrollEvent) => {
    isNearEndRef.current = contentSize.height - contentOffset.y - height <= height * FOLLOW_THRESHOLD;
  };
  // The keyboard and a growing composer shorten the list, which would cover its last messages.
  const keepEndVisible = () => {
    if (isNearEndRef.current) listRef.current?.scrollToEnd({ animated: false });
  };

  return (
    <View style={{ flex: 1 }} onLayout={keepEndVisible}>
      <FlashList
        onScroll={({ nativeEvent }) => trackScroll(nativeEvent)}
        ref={listRef}
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={({ image }) => (image ? 'image' : 'text')}
        renderItem={({ item }) => <MessageBubble row={item} {...bubbleProps} />}
        ListHeaderComponent={header}
        onStartReached={onStartReached}
        onStartReachedThreshold={0.2}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
          animateAutoScrollToBottom: false,
        }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        showsVerticalScrollIndicator={false}
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter }}
      />
    </View>
  );
}
