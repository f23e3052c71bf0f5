const ELEVATION_REVERSAL_M = 3;
const SPEED_WINDOW_STEP_COUNT = 9;

export interface ElevationTotal {
  gainM: number | null;
  isClimbing: boolean;
  /** The highest altitude of the current climb, or the lowest of the current descent. */
  extremeAltM: number | null;
}

export interface SpeedTotal {
  maxSpeedMps: number | null;
  recentSpeedsMps: number[];
}

/** Immutable, so that the calculator can undo a fix by restoring the previous value. */
export interface RunningTotals {
  elevation: ElevationTotal;
  speed: SpeedTotal;
  hrSum: number;
  hrCount: number;
}

export const EMPTY_TOTALS: RunningTotals = {
  elevation: { gainM: null, isClimbing: false, extremeAltM: null },
  speed: { maxSpeedMps: null, recentSpeedsMps: [] },
  hrSum: 0,
  hrCount: 0,
};

/** Sums minimum-to-maximum climbs. A change of altitude across a gap is not a climb. */
export function addAltitude(total: ElevationTotal, altM: number | null, isAfterGap: boolean): ElevationTotal {
  if (altM === null) return isAfterGap ? { gainM: total.gainM, isClimbing: false, extremeAltM: null } : total;
  const gainM = total.gainM ?? 0;
  if (isAfterGap || total.extremeAltM === null) return { gainM, isClimbing: false, extremeAltM: altM };

  const changeM = altM - total.extremeAltM;
  const isClimb = total.isClimbing ? changeM > 0 : changeM >= ELEVATION_REVERSAL_M;
  const isDescent = total.isClimbing ? changeM <= -ELEVATION_REVERSAL_M : changeM < 0;
  if (isClimb) return { gainM: gainM + changeM, isClimbing: true, extremeAltM: altM };
  return isDescent ? { gainM, isClimbing: false, extremeAltM: altM } : total;
}

/** The maximum is taken over the median of a few steps, so that a brief GPS error cannot set it. */
export function addStepSpeed(total: SpeedTotal, speedMps: number): SpeedTotal {
  const recentSpeedsMps = total.recentSpeedsMps.slice(1 - SPEED_WINDOW_STEP_COUNT);
  recentSpeedsMps.push(speedMps);
  const recordMps = total.maxSpeedMps ?? 0;
  const fasterSpeedsMps = recentSpeedsMps.filter((recentMps) => recentMps > recordMps);
  if (2 * fasterSpeedsMps.length < SPEED_WINDOW_STEP_COUNT)
    return { maxSpeedMps: total.maxSpeedMps, recentSpeedsMps };
  const medianMps = fasterSpeedsMps.sort((left, right) => right - left)[SPEED_WINDOW_STEP_COUNT >> 1];
  return { maxSpeedMps: medianMps ?? null, recentSpeedsMps };
}
