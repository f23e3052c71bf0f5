import {
  createAvailabilityMask,
  DAY_PERIODS,
  DAYS_OF_WEEK,
  describeAvailability,
  LEVEL_LABELS,
  NEARBY_CITY_RADIUS_KM,
  type Sport,
} from '@outdo/domain';
import type { OpponentSearch } from '../../services/opponents.service';
import type { OpponentFilters } from '../../store/opponentSearch.store';

function getAvailabilityMask({ weekdays, periods }: OpponentFilters): number | undefined {
  if (weekdays.length === 0 && periods.length === 0) return undefined;
  return createAvailabilityMask(
    weekdays.length > 0 ? weekdays : DAYS_OF_WEEK,
    periods.length > 0 ? periods : DAY_PERIODS,
  );
}

export function toOpponentSearch(sport: Sport, filters: OpponentFilters): OpponentSearch {
  return {
    sport,
    level: filters.level ?? undefined,
    availabilityMask: getAvailabilityMask(filters),
    area: filters.includesNearbyCities ? 'nearby' : 'city',
  };
}

/** Tests for a filter that leaves athletes out, unlike the one that adds nearby cities. */
export function hasNarrowingFilter(filters: OpponentFilters): boolean {
  return filters.level !== null || getAvailabilityMask(filters) !== undefined;
}

/** "Advanced · Free on Saturday · Within 50 km", or an empty string for the default filters. */
export function describeFilters(filters: OpponentFilters): string {
  return [
    filters.level && LEVEL_LABELS[filters.level],
    describeTimeFilter(filters),
    filters.includesNearbyCities && `Within ${NEARBY_CITY_RADIUS_KM} km`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function describeTimeFilter(filters: OpponentFilters): string | undefined {
  const mask = getAvailabilityMask(filters);
  if (mask === undefined) return undefined;
  if (filters.periods.length > 0) return `Free ${describeAvailability(mask)}`;
  return `Free on ${DAYS_OF_WEEK.filter((weekday) => filters.weekdays.includes(weekday)).join(' or ')}`;
}
