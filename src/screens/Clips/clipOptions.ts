import type { ClipFormat, ClipMetric, ClipScene } from '../../clipRenderer/protocol';
import type { RouteLayout } from '../../clipRenderer/routeLayout';
import type { MapType } from '../../gateways/map.gateways';
import type { Activity } from '../../models/activity.model';
import { toDateTime } from '../../utils/dates';

export interface ClipOptions {
  mapType: MapType;
  format: ClipFormat;
  metrics: ClipMetric[];
}

export const DEFAULT_CLIP_OPTIONS: ClipOptions = {
  mapType: 'standard',
  format: 'video',
  metrics: ['distance', 'time', 'speed', 'elevation'],
};

export interface MetricOption {
  metric: ClipMetric;
  label: string;
}

/** Returns the metrics that the activity has data for. */
export function listMetricOptions({ sport, elevGainM }: Activity, { points }: RouteLayout): MetricOption[] {
  const options: MetricOption[] = [
    { metric: 'distance', label: 'Distance' },
    { metric: 'time', label: 'Time' },
    { metric: 'speed', label: sport === 'run' ? 'Pace' : 'Speed' },
  ];
  if (points.some(({ altM }) => altM !== null)) options.push({ metric: 'elevation', label: 'Elevation' });
  if (elevGainM !== null) options.push({ metric: 'climb', label: 'Climb' });
  return options;
}

export function createClipScene(activity: Activity, layout: RouteLayout, metrics: ClipMetric[]): ClipScene {
  const { title, sport, startedAt, distanceM, movingS, avgSpeedMps, elevGainM } = activity;
  return {
    title,
    subtitle: toDateTime(startedAt).toFormat('cccc d LLLL yyyy'),
    sport,
    totals: { distanceM, movingS, avgSpeedMps, elevGainM },
    metrics: listMetricOptions(activity, layout)
      .map(({ metric }) => metric)
      .filter((metric) => metrics.includes(metric)),
    points: layout.points,
  };
}
