import { formatDuration, formatKilometres } from '@outdo/domain';
import { describeSpeed } from '../utils/activityFormat';
import type { ClipMetric, ClipScene } from './protocol';
import { findPointAtProgress } from './route';

/** An average over less of the route is mostly GPS noise. */
const MIN_SPEED_PROGRESS = 0.03;

export interface Figure {
  label: string;
  value: string;
  unit: string;
}

/**
 * Returns the chosen figures at the marker. The activity's totals are spread over the visible route, so that
 * they end on the real values without revealing how long a hidden part is. Speed is the average so far.
 */
export function calculateFigures({ sport, totals, metrics, points }: ClipScene, progress: number): Figure[] {
  const marker = findPointAtProgress(points, progress);
  const { distanceFraction, timeFraction } = findPointAtProgress(
    points,
    Math.max(progress, MIN_SPEED_PROGRESS),
  );
  const figures: [ClipMetric, Figure][] = [
    [
      'distance',
      {
        label: 'Distance',
        value: formatKilometres(totals.distanceM * marker.distanceFraction, 2),
        unit: 'km',
      },
    ],
    ['time', { label: 'Time', value: formatDuration(totals.movingS * marker.timeFraction), unit: '' }],
    [
      'speed',
      describeSpeed(sport, totals.avgSpeedMps * (timeFraction > 0 ? distanceFraction / timeFraction : 1)),
    ],
    [
      'climb',
      {
        label: 'Climb',
        value: String(Math.round((totals.elevGainM ?? 0) * marker.climbFraction)),
        unit: 'm',
      },
    ],
  ];
  return figures.filter(([metric]) => metrics.includes(metric)).map(([, figure]) => figure);
}
