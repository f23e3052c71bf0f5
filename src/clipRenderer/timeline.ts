export const CLIP_DURATION_S = 12;
export const FRAME_RATE = 30;
export const FRAME_COUNT = CLIP_DURATION_S * FRAME_RATE;

/** Each value is from 0 to 1. */
export interface TimelineState {
  /** How much of the route the marker has covered. */
  progress: number;
  /** 0 while the camera shows the whole route, and 1 while it follows the marker. */
  followWeight: number;
  closingCardOpacity: number;
}

/** Rises from 0 at `start` to 1 at `end`, with zero slope at both. */
function calculateSmoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}

/** Like `smoothStep`, but at constant speed between two ramps of `rampS`. */
function calculateRampProgress(startS: number, endS: number, rampS: number, timeS: number): number {
  if (timeS <= startS) return 0;
  if (timeS >= endS) return 1;
  const speed = 1 / (endS - startS - rampS);
  if (timeS < startS + rampS) return (speed * (timeS - startS) ** 2) / (2 * rampS);
  if (timeS > endS - rampS) return 1 - (speed * (endS - timeS) ** 2) / (2 * rampS);
  return speed * (timeS - startS - rampS / 2);
}

export function getTimelineState(frameIndex: number): TimelineState {
  const timeS = frameIndex / FRAME_RATE;
  return {
    progress: calculateRampProgress(1.2, 9.6, 0.9, timeS),
    followWeight: calculateSmoothstep(0.6, 2.6, timeS) - calculateSmoothstep(8.6, 10.6, timeS),
    closingCardOpacity: calculateSmoothstep(9.7, 10.5, timeS),
  };
}
