import type { Sport } from '@outdo/domain';
import { Rating, RatingHistory } from '../models/rating.model';
import { createRatingsService } from '../services/ratings.service';
import { useService } from './useAccount';
import { useModelQuery, useScreenQuery } from './useApi';
import { usePagedQuery } from './usePagedQuery';

/** `data.items` holds one rating per sport, and none when the athlete's records are hidden from the viewer. */
export function useRatings(userId: string) {
  const ratings = useService(createRatingsService);
  return usePagedQuery(Rating, {
    queryKey: ['ratings', userId],
    fetchPage: () => ratings.listRatings(userId),
  });
}

export function useRatingHistory(userId: string, sport: Sport) {
  const ratings = useService(createRatingsService);
  return useModelQuery(RatingHistory, {
    queryKey: ['ratings', userId, sport],
    queryFn: () => ratings.getHistory(userId, sport),
  });
}

export function useMatchRating(matchId: string) {
  const ratings = useService(createRatingsService);
  return useScreenQuery({
    queryKey: ['matches', 'rating', matchId],
    queryFn: () => ratings.getMatchRating(matchId),
  });
}
