import { type ActivitySport, formatPace, formatSpeed } from '@outdo/domain';

/** Runners read a speed as pace, and riders as kilometres per hour. */
export function describeSpeed(
  sport: ActivitySport,
  speedMps: number,
): { label: string; value: string; unit: string } {
  return sport === 'run'
    ? { label: 'Pace', value: formatPace(speedMps > 0 ? 1000 / speedMps : null), unit: '/km' }
    : { label: 'Speed', value: formatSpeed(speedMps), unit: 'km/h' };
}

/** "5:00 /km" or "24.3 km/h". */
export function formatSportSpeed(sport: ActivitySport, speedMps: number): string {
  const { value, unit } = describeSpeed(sport, speedMps);
  return `${value} ${unit}`;
}
