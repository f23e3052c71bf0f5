import {
  formatDistance,
  formatDuration,
  formatInteger,
  formatKilometres,
  formatPace,
  formatSpeed,
  type Sport,
} from '@outdo/domain';
import { DateTime } from 'luxon';
import {
  countMatches,
  type PersonalBest,
  type StatisticsPeriod,
  type StatisticsTotals,
} from '../../models/statistics.model';

export type PeriodUnit = 'weeks' | 'months';

export interface Figure {
  value: string | number;
  unit?: string;
  label: string;
}

const RACE_NAMES: Record<number, string> = { 21_097.5: 'Half marathon', 42_195: 'Marathon' };

function formatStartDate({ startDate }: StatisticsPeriod, format: string): string {
  return DateTime.fromISO(startDate, { locale: 'en-US' }).toFormat(format);
}

/** "This week", "Last month", "From 4 Jan" or "Dec 2026". `age` is 0 for the current period. */
export function formatPeriod(period: StatisticsPeriod, unit: PeriodUnit, periodOffset: number): string {
  if (unit === 'months')
    return ['This month', 'Last month'][periodOffset] ?? formatStartDate(period, 'LLL yyyy');
  return ['This week', 'Last week'][periodOffset] ?? `From ${formatStartDate(period, 'd LLL')}`;
}

/** Returns the labels of the first, the middle and the last period. */
export function createAxisLabels(periods: StatisticsPeriod[], unit: PeriodUnit): string[] {
  return [periods[0], periods[Math.floor(periods.length / 2)], periods.at(-1)].flatMap((period) =>
    period ? formatStartDate(period, unit === 'weeks' ? 'd LLL' : 'LLL') : [],
  );
}

/** "2:38", or whole hours from 100. */
function formatHours(durationS: number): string {
  const minutes = Math.round(durationS / 60);
  if (minutes >= 100 * 60) return formatInteger(minutes / 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** The first figure is the charted one, and takes `label`. */
export function createActivityFigures(
  { distanceM, movingS, elevGainM }: StatisticsTotals,
  label: string,
): [Figure, ...Figure[]] {
  const kilometres = distanceM < 1_000_000 ? formatKilometres(distanceM) : formatInteger(distanceM / 1000);
  return [
    { value: kilometres, unit: 'km', label },
    { value: formatHours(movingS), unit: 'h', label: 'Time' },
    { value: formatInteger(elevGainM), unit: 'm', label: 'Climb' },
  ];
}

/** The first figure is the charted one, and takes `label`. */
export function createMatchFigures(totals: StatisticsTotals, label: string): [Figure, ...Figure[]] {
  const matchCount = countMatches(totals);
  return [
    { value: matchCount, unit: matchCount === 1 ? 'match' : 'matches', label },
    { value: totals.winCount, label: 'Won' },
    { value: totals.lossCount, label: 'Lost' },
  ];
}

/** "5:04 /km" for a run, "26.3 km/h" for a ride. */
export function formatRecentPace(sport: Sport, paceSPerKm: number): string {
  return sport === 'ride' ? `${formatSpeed(1000 / paceSPerKm)} km/h` : `${formatPace(paceSPerKm)} /km`;
}

export function createBestFigure({ kind, distanceM, value }: PersonalBest): Figure {
  if (kind === 'distance') return { value: formatKilometres(value), unit: 'km', label: 'Longest' };
  if (kind === 'elevGain') return { value: formatInteger(value), unit: 'm', label: 'Most climb' };
  const effortM = distanceM ?? 0;
  return { value: formatDuration(value), label: RACE_NAMES[effortM] ?? formatDistance(effortM) };
}
