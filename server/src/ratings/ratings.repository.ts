import { DEFAULT_LEVEL, type Level, type Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { Rating } from './entities/rating.entity';
import { createInitialRating, type GlickoRating } from './glicko';

export interface SportRating extends GlickoRating {
  sport: Sport;
  /** Null for a sport that is not on the profile. */
  level: Level | null;
  matchCount: number;
  lastPlayedAt: Date | null;
}

type SportRatingRow = Omit<SportRating, keyof GlickoRating> & { storedRating: GlickoRating | null };

/** Lists the sports on the profile in its order, then the other sports with a rated match. */
export async function listUserRatings(executor: Executor, userId: string): Promise<SportRating[]> {
  const rows = await executor.queryRows<SportRatingRow>(sql`
    SELECT sport, s.level, coalesce(r.match_count, 0) AS match_count, r.last_played_at,
      CASE WHEN r.rating IS NOT NULL THEN
        json_build_object('rating', r.rating, 'deviation', r.deviation, 'volatility', r.volatility) END AS stored_rating
    FROM (SELECT * FROM user_sports WHERE user_id = ${userId}) s
    FULL JOIN (SELECT * FROM ratings WHERE user_id = ${userId}) r USING (sport)
    ORDER BY s.sort_index, sport`);
  return rows.map(({ storedRating, ...row }) => ({
    ...row,
    ...(storedRating ?? createInitialRating(row.level ?? DEFAULT_LEVEL)),
  }));
}

export async function getUserRating(executor: Executor, userId: string, sport: Sport): Promise<SportRating> {
  const rating = (await listUserRatings(executor, userId)).find((entry) => entry.sport === sport);
  return (
    rating ?? { sport, level: null, matchCount: 0, lastPlayedAt: null, ...createInitialRating(DEFAULT_LEVEL) }
  );
}

export async function upsertRating(executor: Executor, rating: Rating): Promise<void> {
  await executor.execute(sql`
    INSERT INTO ratings AS r (user_id, sport, rating, deviation, volatility, match_count, last_played_at)
    VALUES (${rating.userId}, ${rating.sport}, ${rating.rating}, ${rating.deviation}, ${rating.volatility},
      ${rating.matchCount}, ${rating.lastPlayedAt})
    ON CONFLICT (user_id, sport) DO UPDATE
    SET rating = excluded.rating, deviation = excluded.deviation, volatility = excluded.volatility,
      match_count = excluded.match_count, last_played_at = greatest(r.last_played_at, excluded.last_played_at)`);
}
