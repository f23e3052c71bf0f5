import { calculateDistance, type Coordinate, findSampleAtDistance, type ProcessedTrack } from '@outdo/domain';
import type { ActivityComparison } from './dto/activity.dto';

const SIGNATURE_INTERVAL_COUNT = 7;
const MIN_SIGNATURE_TOLERANCE_M = 100;
const SAME_ROUTE_TOLERANCE_RATIO = 0.03;
export const SIMILAR_DISTANCE_RATIO = 0.1;

interface RouteShape {
  distanceM: number;
  routeSignature: Coordinate[];
}

export type ComparisonCandidate = RouteShape & Omit<ActivityComparison, 'basis'>;

export function createRouteSignature({ samples, metrics }: ProcessedTrack): Coordinate[] {
  if (samples.length === 0) return [];
  return Array.from({ length: SIGNATURE_INTERVAL_COUNT + 1 }, (_item, index) => {
    const { lat, lon } = findSampleAtDistance(
      samples,
      (metrics.distanceM * index) / SIGNATURE_INTERVAL_COUNT,
    );
    return { lat, lon };
  });
}

/** @param candidates Earlier activities of a similar distance, newest first. The same route is preferred. */
export function selectComparison(
  activity: RouteShape,
  candidates: ComparisonCandidate[],
): ActivityComparison | null {
  const sameRoute = candidates.find((candidate) => isSameRoute(activity, candidate));
  if (sameRoute) return { ...sameRoute, basis: 'sameRoute' };
  return candidates[0] ? { ...candidates[0], basis: 'similarDistance' } : null;
}

function isSameRoute(route: RouteShape, other: RouteShape): boolean {
  const maxDifferenceM = route.distanceM * SAME_ROUTE_TOLERANCE_RATIO;
  const toleranceM = Math.max(MIN_SIGNATURE_TOLERANCE_M, maxDifferenceM);
  return (
    Math.abs(route.distanceM - other.distanceM) <= maxDifferenceM &&
    route.routeSignature.every((point, index) => {
      const otherPoint = other.routeSignature[index];
      return otherPoint !== undefined && calculateDistance(point, otherPoint) <= toleranceM;
    })
  );
}
