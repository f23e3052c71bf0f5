import {
  type ActivitySport,
  analyzeTrack,
  type ChartPoint,
  processTrack,
  type RawTrack,
  splitAtGaps,
} from '@outdo/domain';
import { type PropsWithChildren, useMemo, useState } from 'react';
import { radii, spacing } from '../../theme';
import { downsampleRoute } from '../../utils/mapGeometry';
import { createEndMarkers, RouteMap } from '../map';
import { Column } from '../ui';
import { ActivityCharts, createCursorMarkers } from './ActivityCharts';
import { ActivityMetrics, ExtraMetricsCard } from './ActivityMetrics';
import { BestEffortsCard } from './BestEffortsCard';
import { SplitsCard } from './SplitsCard';

interface ActivityAnalysisProps extends RawTrack, PropsWithChildren {
  sport: ActivitySport;
}

/** Map, metrics, charts and splits from raw points, without the server. `children` follow the metrics. */
export function ActivityAnalysis({ sport, points, pauses, children }: ActivityAnalysisProps) {
  const [cursor, setCursor] = useState<ChartPoint | null>(null);
  const track = useMemo(() => processTrack(points, pauses), [points, pauses]);
  const routes = useMemo(() => splitAtGaps(track.samples).map(downsampleRoute), [track]);
  const { chartPoints, splits, bestEfforts } = useMemo(() => analyzeTrack(track, sport), [track, sport]);
  return (
    <Column gap={spacing.md}>
      <RouteMap
        routes={routes}
        markers={[...createEndMarkers(routes), ...createCursorMarkers(cursor)]}
        style={{ height: 220, borderRadius: radii.card }}
      />
      <ActivityMetrics sport={sport} metrics={track.metrics} />
      {children}
      <ActivityCharts sport={sport} chartPoints={chartPoints} cursor={cursor} onCursorChange={setCursor} />
      <SplitsCard sport={sport} splits={splits} />
      <BestEffortsCard sport={sport} bestEfforts={bestEfforts} />
      <ExtraMetricsCard sport={sport} metrics={track.metrics} />
    </Column>
  );
}
