import { DEFAULT_LEVEL, type MatchResult, type Sport } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import { TransactionHook } from '../common/transaction-hook';
import type { MatchDto } from '../matches/dto/match.dto';
import type { MatchEvent, MatchesService } from '../matches/matches.service';
import type { MatchRating } from './dto/rating.dto';
import { createInitialRating, type GlickoRating, rateMatch } from './glicko';
import { findRatingChange, insertRatingChange } from './rating-changes.repository';
import { getUserRating, upsertRating } from './ratings.repository';

const RATED_TEAM_COUNT = 2;

interface Player {
  /** Null for a deleted account, which counts with the default rating. */
  userId: string | null;
  teamIndex: number;
  result: MatchResult | null;
}

interface RatingUpdate {
  userId: string;
  teamIndex: number;
  result: MatchResult;
  before: GlickoRating & { matchCount: number };
  after: GlickoRating;
}

/** Applies a match to its participants' ratings, and previews that with the same calculation. */
export class MatchRatingsService {
  /** Runs with the users locked by `lockUsers`. */
  readonly onRatingsChanged = new TransactionHook<{ userIds: string[] }>();

  constructor(
    private readonly context: Context,
    private readonly matches: MatchesService,
  ) {}

  async applyMatch(transaction: Transaction, { match, participants }: MatchEvent): Promise<void> {
    const { id: matchId, sport } = match;
    const playedAt = match.playedAt ?? match.scheduledAt;
    const updates = await calculateUpdates(transaction, sport, participants);
    for (const { userId, teamIndex, result, before, after } of updates) {
      const matchCount = before.matchCount + 1;
      await upsertRating(transaction, { ...after, userId, sport, matchCount, lastPlayedAt: playedAt });
      await insertRatingChange(transaction, {
        userId,
        sport,
        matchId,
        teamIndex,
        result,
        playedAt,
        ratingBefore: Math.round(before.rating),
        ratingAfter: Math.round(after.rating),
      });
    }
    await this.onRatingsChanged.runHandlers(transaction, { userIds: updates.map(({ userId }) => userId) });
  }

  async getMatchRating(viewerId: string, matchId: string): Promise<MatchRating> {
    const { database } = this.context;
    const match = await this.matches.getMatch(viewerId, matchId);
    if (match.isCounted) {
      const change = await findRatingChange(database, matchId, viewerId);
      return { change: change ? { ...change, isApplied: true } : null };
    }
    const canCount =
      match.mode === 'competitive' && (match.state === 'submitted' || match.state === 'confirmed');
    const updates = canCount ? await calculateUpdates(database, match.sport, listPlayers(match)) : [];
    const update = updates.find(({ userId }) => userId === viewerId);
    if (!update) return { change: null };
    return {
      change: {
        ratingBefore: Math.round(update.before.rating),
        ratingAfter: Math.round(update.after.rating),
        isApplied: false,
      },
    };
  }
}

function listPlayers({ teams }: MatchDto): Player[] {
  return teams.flatMap(({ members, result }, teamIndex) =>
    members.map(({ user }) => ({ userId: user?.id ?? null, teamIndex, result })),
  );
}

/** Returns no update unless the match has exactly two teams and a result. */
async function calculateUpdates(
  executor: Executor,
  sport: Sport,
  players: Player[],
): Promise<RatingUpdate[]> {
  if (new Set(players.map(({ teamIndex }) => teamIndex)).size !== RATED_TEAM_COUNT) return [];

  const ratedPlayers: (Player & Pick<RatingUpdate, 'before'>)[] = [];
  for (const player of players) {
    const before = player.userId
      ? await getUserRating(executor, player.userId, sport)
      : { ...createInitialRating(DEFAULT_LEVEL), matchCount: 0 };
    ratedPlayers.push({ ...player, before });
  }

  return ratedPlayers.flatMap(({ userId, teamIndex, result, before }) => {
    if (userId === null || result === null) return [];
    const after = rateMatch(before, {
      ownTeam: ratedPlayers.filter((other) => other.teamIndex === teamIndex).map((other) => other.before),
      opposingTeam: ratedPlayers
        .filter((other) => other.teamIndex !== teamIndex)
        .map((other) => other.before),
      result,
    });
    return { userId, teamIndex, result, before, after };
  });
}
