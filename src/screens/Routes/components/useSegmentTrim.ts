import {
  type Coordinate,
  downsampleLine,
  findLongestVisibleRange,
  getRangeLength,
  hasPositionJump,
  isInHiddenZone,
  MAX_SEGMENT_DISTANCE_M,
  MIN_SEGMENT_DISTANCE_M,
  type ProcessedTrack,
  type SegmentRange,
  sliceSamples,
  splitAtGaps,
} from '@outdo/domain';
import { useMemo, useState } from 'react';
import { useConfirmation } from '../../../hooks/useAppContext';

/** Dragging redraws the selection on every frame, so it works on at most about this many samples. */
const MAX_PREVIEW_SAMPLE_COUNT = 1500;

export type SegmentTrim = ReturnType<typeof useSegmentTrim>;

/** The selected stretch of a track. It starts outside the hidden zones, and asks before it enters one. */
export function useSegmentTrim({ samples, metrics }: ProcessedTrack, hiddenZones: Coordinate[]) {
  const requestConfirmation = useConfirmation();
  const totalM = Math.floor(metrics.distanceM);
  const lines = useMemo(
    () =>
      splitAtGaps(samples).map((line) =>
        downsampleLine(line, Math.ceil((MAX_PREVIEW_SAMPLE_COUNT * line.length) / samples.length)),
      ),
    [samples],
  );
  const [visibleRange] = useState(() => findLongestVisibleRange(samples, hiddenZones));
  const initialRange = visibleRange ?? { startDistanceM: 0, endDistanceM: totalM };
  const [range, setRange] = useState(initialRange);
  const [acceptedRange, setAcceptedRange] = useState(initialRange);
  const [isHiddenPartAllowed, setIsHiddenPartAllowed] = useState(false);

  const selection = useMemo(
    () => sliceSamples(lines.flat(), range.startDistanceM, range.endDistanceM),
    [lines, range],
  );
  const touchesHiddenZone = ({ startDistanceM, endDistanceM }: SegmentRange) =>
    sliceSamples(samples, startDistanceM, endDistanceM).some((sample) => isInHiddenZone(sample, hiddenZones));

  /** Resolves to whether the athlete accepts what `candidate` reveals. It asks at most until they agree once. */
  const confirmRange = async (candidate: SegmentRange): Promise<boolean> => {
    if (isHiddenPartAllowed || !touchesHiddenZone(candidate)) return true;
    const isConfirmed = await requestConfirmation({
      title: 'Show where you started or finished?',
      message:
        'This part is normally hidden from other athletes. Anyone can see a route, so it could give away where you live.',
      confirmLabel: 'Include it',
      cancelLabel: 'Keep it hidden',
      isDestructive: true,
    });
    setIsHiddenPartAllowed(isConfirmed);
    return isConfirmed;
  };

  /** Ends a move. A refused move returns to the previous range. */
  const commitRange = async (candidate: SegmentRange) => {
    setRange(candidate);
    if (await confirmRange(candidate)) setAcceptedRange(candidate);
    else setRange(acceptedRange);
  };

  return {
    totalM,
    lines,
    range,
    selection,
    isChanged:
      acceptedRange.startDistanceM !== initialRange.startDistanceM ||
      acceptedRange.endDistanceM !== initialRange.endDistanceM,
    problem: findProblem(range, hasPositionJump(selection)),
    previewRange: setRange,
    commitRange,
    confirmRange,
  };
}

function findProblem(range: SegmentRange, hasGap: boolean): string | null {
  if (getRangeLength(range) < MIN_SEGMENT_DISTANCE_M) return `Pick at least ${MIN_SEGMENT_DISTANCE_M} m`;
  if (getRangeLength(range) > MAX_SEGMENT_DISTANCE_M)
    return `Pick at most ${MAX_SEGMENT_DISTANCE_M / 1000} km`;
  return hasGap ? 'Pick a stretch without a gap' : null;
}
