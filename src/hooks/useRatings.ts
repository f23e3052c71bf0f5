import { Rating } from '../models/rating.model';
import { createRatingsService } from '../services/ratings.service';
import { useService } from './useAccount';
import { usePagedQuery } from './useApi';

/** `data.items` holds one rating per sport, and none when the athlete's records are hidden from the viewer. */
export function useRatings(userId: string) {
  const ratings = useService(createRatingsService);
  return usePagedQuery(Rating, {
    queryKey: ['ratings', userId],
    fetchPage: () => ratings.listRatings(userId),
  });
}
