import { createRankingsService, type RankingSelection } from '../services/rankings.service';
import { useService } from './useAccount';
import { useLeaderboard } from './useLeaderboard';

export function useRanking(selection: RankingSelection) {
  const rankings = useService(createRankingsService);
  return useLeaderboard(['rankings', selection], (cursor) => rankings.getRanking(selection, cursor));
}
