import { formatDuration, formatSpeed } from '@outdo/domain';
import type { Activity, ActivityComparison } from '../../../models/activity.model';

type ComparedActivity = Pick<Activity, 'sport' | 'movingS' | 'avgSpeedMps'>;

interface ComparisonText {
  trend: 'faster' | 'slower' | 'equal';
  title: string;
}

export function describeComparison(activity: ComparedActivity, earlier: ActivityComparison): ComparisonText {
  const { gain, amount } = findGain(activity, earlier);
  if (gain === 0) return { trend: 'equal', title: 'Just as fast as last time' };
  const trend = gain > 0 ? 'faster' : 'slower';
  return { trend, title: `${amount} ${trend} than last time` };
}

/** The same route compares by time, and a similar distance by pace or speed. `gain` is 0 when the amount shows as 0. */
function findGain(activity: ComparedActivity, earlier: ActivityComparison): { gain: number; amount: string } {
  if (earlier.basis === 'sameRoute') {
    const gain = earlier.movingS - activity.movingS;
    return { gain, amount: formatDuration(Math.abs(gain)) };
  }
  if (activity.sport === 'run') {
    const gain = Math.round(1000 / earlier.avgSpeedMps) - Math.round(1000 / activity.avgSpeedMps);
    return { gain, amount: `${formatDuration(Math.abs(gain))} /km` };
  }
  const gain = Number(formatSpeed(activity.avgSpeedMps - earlier.avgSpeedMps));
  return { gain, amount: `${Math.abs(gain)} km/h` };
}
