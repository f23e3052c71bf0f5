import type { ActivitySport, Coordinate } from '@outdo/domain';
import { NearbySegment, OwnEffort, Segment } from '../models/segment.model';
import { createSegmentsService, type SegmentLeaderboardScope } from '../services/segments.service';
import { useService } from './useAccount';
import { useApiMutation, useModelQuery, useScreenQuery } from './useApi';
import { useLeaderboard } from './useLeaderboard';
import { usePagedQuery } from './usePagedQuery';

/** Waits while `center` is null. */
export function useNearbySegments(center: Coordinate | null, sport?: ActivitySport) {
  const segments = useService(createSegmentsService);
  return usePagedQuery(NearbySegment, {
    queryKey: ['segments', 'nearby', center, sport ?? 'all'],
    fetchPage: async (cursor) =>
      center ? segments.listNearbySegments(center, sport, cursor) : { items: [], nextCursor: null },
    enabled: center !== null,
  });
}

export function useSegment(segmentId: string) {
  const segments = useService(createSegmentsService);
  return useModelQuery(Segment, {
    queryKey: ['segments', 'detail', segmentId],
    queryFn: () => segments.getSegment(segmentId),
  });
}

export function useSegmentLeaderboard(segmentId: string, scope: SegmentLeaderboardScope) {
  const segments = useService(createSegmentsService);
  return useLeaderboard(['segments', 'leaderboard', segmentId, scope], (cursor) =>
    segments.getLeaderboard(segmentId, scope, cursor),
  );
}

export function useOwnEfforts(segmentId: string) {
  const segments = useService(createSegmentsService);
  return usePagedQuery(OwnEffort, {
    queryKey: ['segments', 'ownEfforts', segmentId],
    fetchPage: (cursor) => segments.listOwnEfforts(segmentId, cursor),
  });
}

export function useActivityEfforts(activityId: string) {
  const segments = useService(createSegmentsService);
  return useScreenQuery({
    queryKey: ['segments', 'activityEfforts', activityId],
    queryFn: () => segments.listActivityEfforts(activityId),
  });
}

export function useCreateSegment() {
  return useApiMutation({
    mutationFn: useService(createSegmentsService).createSegment,
    hasInlineError: true,
  });
}

export function useDeleteSegment() {
  return useApiMutation({ mutationFn: useService(createSegmentsService).deleteSegment });
}
