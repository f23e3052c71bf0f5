import { formatKilometres, MIN_SEGMENT_DISTANCE_M, type SegmentRange } from '@outdo/domain';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Column, IconButton, Row, Text } from '../../../components/ui';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { colors, heights, radii, spacing } from '../../../theme';
import type { SegmentTrim } from './useSegmentTrim';

const HANDLE_SIZE = 26;
const BUTTON_STEP_M = 50;

type RangeEnd = keyof SegmentRange;

const ENDS = [
  { end: 'startDistanceM', label: 'Start', color: colors.success },
  { end: 'endDistanceM', label: 'Finish', color: colors.background },
] as const;

/** A slider with a handle for each end of the stretch, and buttons that do the same. */
export function TrimControl({ trim }: { trim: SegmentTrim }) {
  const { range, totalM } = trim;
  const [{ width }, handleLayout] = useLayoutSize();
  const draggedEndRef = useRef<RangeEnd>('startDistanceM');
  const railWidth = Math.max(1, width - HANDLE_SIZE);
  const toX = (distanceM: number) => (distanceM / totalM) * railWidth;
  const toDistance = (x: number) => ((x - HANDLE_SIZE / 2) / railWidth) * totalM;

  const moveEnd = (end: RangeEnd, distanceM: number): SegmentRange =>
    end === 'startDistanceM'
      ? {
          ...range,
          startDistanceM: Math.max(
            0,
            Math.min(Math.round(distanceM), Math.floor(range.endDistanceM) - MIN_SEGMENT_DISTANCE_M),
          ),
        }
      : {
          ...range,
          endDistanceM: Math.min(
            totalM,
            Math.max(Math.round(distanceM), Math.ceil(range.startDistanceM) + MIN_SEGMENT_DISTANCE_M),
          ),
        };

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-2, 2])
    .onBegin(({ x }) => {
      const middleM = (range.startDistanceM + range.endDistanceM) / 2;
      draggedEndRef.current = toDistance(x) < middleM ? 'startDistanceM' : 'endDistanceM';
    })
    .onUpdate(({ x }) => trim.previewRange(moveEnd(draggedEndRef.current, toDistance(x))))
    .onEnd(({ x }) => void trim.commitRange(moveEnd(draggedEndRef.current, toDistance(x))));

  return (
    <Column gap={spacing.xs}>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View testID="trim-slider" onLayout={handleLayout} style={styles.slider}>
          <View
            style={[
              styles.rail,
              { left: HANDLE_SIZE / 2, width: railWidth, backgroundColor: colors.surfaceSelected },
            ]}
          />
          <View
            style={[
              styles.rail,
              {
                left: HANDLE_SIZE / 2 + toX(range.startDistanceM),
                width: toX(range.endDistanceM - range.startDistanceM),
              },
            ]}
          />
          {ENDS.map(({ end, color }) => (
            <View key={end} style={[styles.handle, { left: toX(range[end]), backgroundColor: color }]} />
          ))}
        </View>
      </GestureDetector>
      {ENDS.map(({ end, label }) => (
        <Row key={end} gap={spacing.sm}>
          <Text variant="bodyStrong" style={{ flex: 1 }}>
            {label}
          </Text>
          <IconButton
            icon="remove"
            label={`Move ${label.toLowerCase()} back`}
            onPress={() => trim.commitRange(moveEnd(end, range[end] - BUTTON_STEP_M))}
          />
          <Text variant="cardTitleSmall" align="center" style={{ minWidth: 84 }}>
            {formatKilometres(range[end], 2)} km
          </Text>
          <IconButton
            icon="add"
            label={`Move ${label.toLowerCase()} forward`}
            onPress={() => trim.commitRange(moveEnd(end, range[end] + BUTTON_STEP_M))}
          />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  slider: { height: heights.touchTarget, justifyContent: 'center' },
  rail: { position: 'absolute', height: 6, borderRadius: radii.full, backgroundColor: colors.accent },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.text,
  },
});
