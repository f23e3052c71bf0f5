import type { ActivitySport } from '@outdo/domain';

export function createDefaultTitle(sport: ActivitySport, startDate: Date): string {
  const hour = startDate.getHours();
  if (hour < 5 || hour >= 22) return `Night ${sport}`;
  if (hour < 12) return `Morning ${sport}`;
  return hour < 17 ? `Afternoon ${sport}` : `Evening ${sport}`;
}
