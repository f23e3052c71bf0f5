import { Statistics } from '../models/statistics.model';
import { createProfileService } from '../services/profile.service';
import { useService } from './useAccount';
import { useModelQuery } from './useApi';

export function useUserStatistics(userId: string) {
  const service = useService(createProfileService);
  return useModelQuery(Statistics, {
    queryKey: ['statistics', userId],
    queryFn: () => service.getStatistics(userId),
  });
}
