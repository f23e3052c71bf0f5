import { LeaderboardEntry } from './leaderboard-entry.entity';
import { Leaderboard } from './leaderboard.entity';

export const leaderboardEntities = [LeaderboardEntry, Leaderboard];
