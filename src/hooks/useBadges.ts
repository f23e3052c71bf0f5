import { Badge } from '../models/badge.model';
import { createProfileService } from '../services/profile.service';
import { useService } from './useAccount';
import { usePagedQuery } from './usePagedQuery';

export function useBadges(userId: string) {
  const service = useService(createProfileService);
  return usePagedQuery(Badge, { queryKey: ['badges', userId], fetchPage: () => service.listBadges(userId) });
}
