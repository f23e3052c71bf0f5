import { useRef, useState } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGateways } from '../../hooks/useAppContext';
import type { Media } from '../../models/media.model';
import { colors, heights, spacing } from '../../theme';
import { EmptyState, IconButton, Row, Text } from '../ui';
import { describeMedia } from './describeMedia';
import { ZoomablePhoto } from './ZoomablePhoto';

interface MediaViewerProps {
  media: Media[];
  /** The item to open. Null keeps the viewer closed. */
  initialIndex: number | null;
  onClose: () => void;
}

/** Shows photos and videos full screen, one a page. */
export function MediaViewer({ media, initialIndex, onClose }: MediaViewerProps) {
  if (initialIndex === null) return null;
  return (
    <Modal
      aria-label="Media viewer"
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <MediaPager media={media} initialIndex={initialIndex} onClose={onClose} />
    </Modal>
  );
}

function MediaPager({ media, initialIndex, onClose }: MediaViewerProps & { initialIndex: number }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Media>>(null);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [pageHeight, setPageHeight] = useState(0);
  const hasPages = media.length > 1;
  const scrollToPage = (index: number) => listRef.current?.scrollToIndex({ index });

  return (
    <GestureHandlerRootView
      style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row style={styles.bar}>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </Row>
      <FlatList
        ref={listRef}
        data={media}
        extraData={activeIndex}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        initialScrollIndex={initialIndex}
        windowSize={3}
        keyExtractor={({ id }) => id}
        getItemLayout={(_data, index) => ({ index, length: width, offset: index * width })}
        onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
        onScroll={({ nativeEvent }) => setActiveIndex(Math.round(nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={50}
        renderItem={({ item, index }) => (
          <View style={{ width, height: pageHeight }}>
            <MediaPage
              item={item}
              label={describeMedia(item.type, index, media.length)}
              isActive={index === activeIndex}
            />
          </View>
        )}
      />
      <Row justify="center" gap={spacing.xl} style={styles.bar}>
        {hasPages && (
          <>
            <IconButton
              icon="chevron-back"
              label="Previous"
              disabled={activeIndex <= 0}
              onPress={() => scrollToPage(activeIndex - 1)}
            />
            <Text variant="numeral">{`${activeIndex + 1} of ${media.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next"
              disabled={activeIndex >= media.length - 1}
              onPress={() => scrollToPage(activeIndex + 1)}
            />
          </>
        )}
      </Row>
    </GestureHandlerRootView>
  );
}

/** Only the active page mounts a video player, so that one video sounds at a time. */
function MediaPage({ item, label, isActive }: { item: Media; label: string; isActive: boolean }) {
  const { VideoPlayer } = useGateways();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = () => setHasFailed(true);
  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color={colors.warning}
        title={`This ${item.type} didn't load`}
        message="Check your connection and try again."
        action={{ label: 'Retry', icon: 'refresh', onPress: () => setHasFailed(false) }}
      />
    );
  }
  if (item.type === 'photo') return <ZoomablePhoto photo={item} label={label} onError={handleError} />;
  return (
    isActive && (
      <VideoPlayer uri={item.url} label={label} onError={handleError} style={StyleSheet.absoluteFill} />
    )
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.background },
  bar: { height: heights.touchTarget + 2 * spacing.sm, paddingHorizontal: spacing.gutter },
});
