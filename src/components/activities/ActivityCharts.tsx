import { type ActivitySport, type ChartPoint, formatKilometres, formatPace } from '@outdo/domain';
import { useMemo } from 'react';
import type { MapMarker } from '../../gateways/map.gateways';
import { colors, spacing, sportThemes } from '../../theme';
import { describeSpeed, formatSportSpeed } from '../../utils/activityFormat';
import { findNearestPoint, LineChart } from '../charts';
import { Card } from '../ui';
import { CardHeading } from './CardHeading';

/** A flat route stays flat, because the axis spans at least this much. */
const MIN_ALTITUDE_SPAN_M = 30;
/** The least room above and below the speed line, as a share of its median. */
const MIN_SPEED_MARGIN_RATIO = 0.12;
/** A walk up some steps would flatten the rest of a pace line, so the axis ends here. */
const MAX_VALUE_TO_MEDIAN_RATIO = 1.8;

interface ActivityChartsProps {
  sport: ActivitySport;
  chartPoints: ChartPoint[];
  /** The point under the finger, which the caller also marks on its map. */
  cursor: ChartPoint | null;
  onCursorChange: (cursor: ChartPoint | null) => void;
}

export function createCursorMarkers(cursor: ChartPoint | null): MapMarker[] {
  return cursor ? [{ id: 'cursor', kind: 'position', coordinate: cursor }] : [];
}

/** Elevation and pace over distance, with one cursor. */
export function ActivityCharts({ sport, chartPoints, cursor, onCursorChange }: ActivityChartsProps) {
  const altitude = useMemo(() => createAltitudeChart(chartPoints), [chartPoints]);
  const speed = useMemo(() => createSpeedChart(chartPoints, sport), [chartPoints, sport]);
  const lookupPoints = useMemo(
    () => chartPoints.map((point) => ({ x: point.distanceM, point })),
    [chartPoints],
  );
  const speedLabel = describeSpeed(sport, 0).label;

  const scrubProps = {
    cursorX: cursor?.distanceM ?? null,
    xDomain: [0, chartPoints.at(-1)?.distanceM ?? 1] as [number, number],
    onScrub: (x: number | null) =>
      onCursorChange(x === null ? null : (findNearestPoint(lookupPoints, x)?.point ?? null)),
  };
  const describeCursor = (value: string) => cursor && `${value} at ${formatKilometres(cursor.distanceM)} km`;

  return (
    <>
      {altitude && (
        <Card gap={spacing.sm}>
          <CardHeading
            title="Elevation"
            detail={describeCursor(`${Math.round(cursor?.altM ?? 0)} m`) ?? altitude.rangeText}
            isDetailActive={cursor !== null}
          />
          <LineChart
            {...scrubProps}
            label={`Elevation chart, ${altitude.rangeText}`}
            series={[{ points: altitude.points, color: colors.accent, hasArea: true }]}
            yDomain={altitude.domain}
            height={64}
          />
        </Card>
      )}
      {speed && (
        <Card gap={spacing.sm}>
          <CardHeading
            title={speedLabel}
            detail={describeCursor(formatSportSpeed(sport, cursor?.speedMps ?? 0)) ?? speed.bestText}
            isDetailActive={cursor !== null}
          />
          <LineChart
            {...scrubProps}
            label={`${speedLabel} chart. ${speed.bestText}`}
            series={[{ points: speed.points, color: sportThemes.ride.color, hasArea: true }]}
            yDomain={speed.domain}
            isYInverted={sport === 'run'}
            formatX={(distanceM) => `${distanceM / 1000} km`}
            formatY={sport === 'run' ? formatPace : String}
            height={124}
          />
        </Card>
      )}
    </>
  );
}

export function createAltitudeChart(chartPoints: Pick<ChartPoint, 'distanceM' | 'altM'>[]) {
  const points = chartPoints.flatMap(({ distanceM, altM }) =>
    altM === null ? [] : [{ x: distanceM, y: altM }],
  );
  if (points.length < 2) return null;
  const minM = Math.min(...points.map(({ y }) => y));
  const maxM = Math.max(...points.map(({ y }) => y));
  const spanM = Math.max(maxM - minM, MIN_ALTITUDE_SPAN_M);
  const domain: [number, number] = [minM - 0.15 * spanM, minM + spanM];
  return { points, domain, rangeText: `${Math.round(minM)}–${Math.round(maxM)} m` };
}

function createSpeedChart(chartPoints: ChartPoint[], sport: ActivitySport) {
  const points = chartPoints.flatMap(({ distanceM, speedMps }) =>
    speedMps ? [{ x: distanceM, y: sport === 'run' ? 1000 / speedMps : speedMps * 3.6, speedMps }] : [],
  );
  if (points.length < 2) return null;
  const values = points.map(({ y }) => y).sort((left, right) => left - right);
  const median = values[values.length >> 1] ?? 0;
  const max = Math.min(Math.max(...values), sport === 'run' ? median * MAX_VALUE_TO_MEDIAN_RATIO : Infinity);
  const margin = median * MIN_SPEED_MARGIN_RATIO;
  const domain: [number, number] = [Math.min(...values, median - margin), Math.max(max, median + margin)];
  const bestSpeedMps = Math.max(...points.map(({ speedMps }) => speedMps));
  return { points, domain, bestText: `Best ${formatSportSpeed(sport, bestSpeedMps)}` };
}
