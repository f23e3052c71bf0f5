import type { LeaderboardDefinition } from '../leaderboards/leaderboards.service';
import type { Challenge } from './entities/challenge.entity';

export function getLeaderboardKey(challengeId: string): string {
  return `challenge:${challengeId}`;
}

export function getLeaderboardDefinition({ id, type, timeZone }: Challenge): LeaderboardDefinition {
  return { key: getLeaderboardKey(id), order: type === 'bestTime' ? 'lowestWins' : 'highestWins', timeZone };
}

/** Returns the deep link path of the challenge's screen. */
export function getChallengePath(challengeId: string): string {
  return `/challenges/${challengeId}`;
}
