import type { ApiSchemas } from '../services/api.types';
import { createModelBase } from './model';

/** The response of every leaderboard endpoint, as far as the shared component reads it. */
export interface LeaderboardPage {
  items: LeaderboardEntry[];
  nextCursor: string | null;
  viewerEntry: ViewerEntry | null;
  entryCount: number;
  topic: string;
}

export type LeaderboardScope = 'everyone' | 'following' | 'aroundMe';

export interface ViewerEntry extends LeaderboardEntry {
  nextRank: { rank: number; gap: number; user: ApiSchemas['UserSummary'] | null } | null;
}

export class LeaderboardEntry extends createModelBase<{
  rank: number | null;
  value: number | null;
  user: ApiSchemas['UserSummary'] | null;
  sourceCount: number;
  winCount: number;
  rankChange: number;
}>() {}
