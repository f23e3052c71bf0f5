import type { ChartPoint, Coordinate } from '@outdo/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type GestureResponderEvent, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createCursorMarkers } from '../../../components/activities';
import { createEndMarkers, RouteDrawing, RouteMap } from '../../../components/map';
import { Column, Header, Icon, Text, useRefreshControl } from '../../../components/ui';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { colors, radii, spacing, withOpacity } from '../../../theme';

const MAP_SHARE_OF_WINDOW = 0.34;
const MIN_MAP_HEIGHT = 230;
const FADE_HEIGHT = 56;
const FLOATING_MAP_TOP = 68;
/** Past this scroll offset the map no longer shows the whole route. */
const MAP_COVERED_OFFSET = 70;

interface RouteScrollViewProps extends PropsWithChildren {
  /** Shown in the header once the content has scrolled under it. */
  title: string;
  routes: Coordinate[][];
  /** A route without its ends gets no start and finish markers. */
  isTrimmed: boolean;
  cursor: ChartPoint | null;
  headerAction: ReactNode;
  onRefresh: () => Promise<unknown>;
}

/** Content under a map that reaches behind the status bar. A small map floats in while a chart is scrubbed. */
export function RouteScrollView({
  title,
  routes,
  isTrimmed,
  cursor,
  headerAction,
  onRefresh,
  children,
}: RouteScrollViewProps) {
  const [isMapCovered, setIsMapCovered] = useState(false);
  const [isTouchInTopHalf, setIsTouchInTopHalf] = useState(false);
  const { height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  // The offline banner takes the top of the screen.
  const topInset = useIsOnline() ? insets.top : 0;
  const mapHeight = topInset + Math.max(MIN_MAP_HEIGHT, windowHeight * MAP_SHARE_OF_WINDOW);
  const markers = [...(isTrimmed ? [] : createEndMarkers(routes)), ...createCursorMarkers(cursor)];

  /** Observes a touch without taking it, so that the floating map can stay clear of the chart. */
  const observeTouch = ({ nativeEvent }: GestureResponderEvent) => {
    setIsTouchInTopHalf(nativeEvent.pageY < windowHeight / 2);
    return false;
  };

  return (
    <View onStartShouldSetResponderCapture={observeTouch} style={{ flex: 1, marginTop: -topInset }}>
      <ScrollView
        refreshControl={useRefreshControl(onRefresh)}
        onScroll={({ nativeEvent }) => setIsMapCovered(nativeEvent.contentOffset.y > MAP_COVERED_OFFSET)}
        scrollEventThrottle={32}
        showsVerticalScrollIndicator={false}
        tabIndex={0}
      >
        <View style={{ height: mapHeight }}>
          {routes.length > 0 ? (
            <RouteMap
              routes={routes}
              markers={markers}
              insets={{ top: topInset, bottom: spacing.md }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <MissingRoute isTrimmed={isTrimmed} topInset={topInset} />
          )}
          <LinearGradient
            colors={[withOpacity(colors.background, 0), colors.background]}
            style={styles.fade}
          />
        </View>
        <Column gap={spacing.md} style={styles.content}>
          {children}
        </Column>
      </ScrollView>
      <View
        style={[
          styles.header,
          { paddingTop: topInset },
          isMapCovered && { backgroundColor: colors.background },
        ]}
      >
        <Header title={isMapCovered ? title : undefined} isSolid>
          {headerAction}
        </Header>
      </View>
      {cursor && isMapCovered && (
        <RouteDrawing
          routes={routes}
          markers={createCursorMarkers(cursor)}
          style={[
            styles.floatingMap,
            isTouchInTopHalf ? { bottom: spacing.md } : { top: topInset + FLOATING_MAP_TOP },
          ]}
        />
      )}
    </View>
  );
}

function MissingRoute({ isTrimmed, topInset }: { isTrimmed: boolean; topInset: number }) {
  return (
    <Column
      flex={1}
      align="center"
      justify="center"
      gap={spacing.xs}
      style={{ paddingTop: topInset, paddingHorizontal: spacing.xxl }}
    >
      <RouteDrawing style={StyleSheet.absoluteFill} />
      <Icon
        name={isTrimmed ? 'eye-off-outline' : 'navigate-outline'}
        size={28}
        color={colors.textSecondary}
      />
      <Text variant="cardTitleSmall">{isTrimmed ? 'Route hidden' : 'No route'}</Text>
      <Text variant="secondary" align="center">
        {isTrimmed
          ? 'It stays close to its start and finish, which are private.'
          : 'The GPS signal was too weak to draw one.'}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: FADE_HEIGHT, pointerEvents: 'none' },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
  header: { position: 'absolute', top: 0, left: 0, right: 0 },
  floatingMap: {
    position: 'absolute',
    width: 150,
    height: 150,
    right: spacing.gutter,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    pointerEvents: 'none',
  },
});
