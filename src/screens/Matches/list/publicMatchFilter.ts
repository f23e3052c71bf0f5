import type { Level, Sport } from '@outdo/domain';
import type { PublicMatchFilter } from '../../../services/matches.service';
import { toDateTime } from '../../../utils/dates';

export const DAY_LABELS = { today: 'Today', tomorrow: 'Tomorrow', weekend: 'Weekend' } as const;
export type DayOption = keyof typeof DAY_LABELS;
export const DAY_OPTIONS: DayOption[] = ['today', 'tomorrow', 'weekend'];

/** Null means no restriction. */
export interface PublicMatchSelection {
  sport: Sport | 'own' | null;
  level: Level | 'own' | null;
  day: DayOption | null;
}

export const UNFILTERED_SELECTION: PublicMatchSelection = { sport: null, level: null, day: null };

function calculateDayRange(day: DayOption, now: Date): PublicMatchFilter {
  const today = toDateTime(now).startOf('day');
  const start = { today, tomorrow: today.plus({ days: 1 }), weekend: today.set({ weekday: 6 }) }[day];
  const end = start.plus({ days: day === 'weekend' ? 2 : 1 });
  return { scheduledFrom: start.toJSDate().toISOString(), scheduledBefore: end.toJSDate().toISOString() };
}

export function toPublicMatchFilter(
  { sport, level, day }: PublicMatchSelection,
  now: Date,
): PublicMatchFilter {
  return {
    ...(sport === 'own' ? { isOwnSport: 'true' } : { sport: sport ?? undefined }),
    ...(level === 'own' ? { isOwnLevel: 'true' } : { level: level ?? undefined }),
    ...(day && calculateDayRange(day, now)),
  };
}
