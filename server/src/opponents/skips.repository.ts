import type { Sport } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { OpponentSkip } from './entities/opponent-skip.entity';

export async function upsertSkip(executor: Executor, skip: OpponentSkip): Promise<void> {
  await executor.execute(sql`
    INSERT INTO opponent_skips (user_id, skipped_user_id, expires_at)
    VALUES (${skip.userId}, ${skip.skippedUserId}, ${skip.expiresAt})
    ON CONFLICT (user_id, skipped_user_id) DO UPDATE SET expires_at = excluded.expires_at`);
}

export async function deleteSkip(executor: Executor, userId: string, skippedUserId: string): Promise<void> {
  await executor.execute(
    sql`DELETE FROM opponent_skips WHERE user_id = ${userId} AND skipped_user_id = ${skippedUserId}`,
  );
}

/** Deletes the user's skips of the athletes who play `sport`. */
export async function deleteSportSkips(executor: Executor, userId: string, sport: Sport): Promise<void> {
  await executor.execute(sql`
    DELETE FROM opponent_skips s USING opponent_candidates skipped
    WHERE s.user_id = ${userId} AND skipped.user_id = s.skipped_user_id AND skipped.sport = ${sport}`);
}

export async function deleteExpiredSkips(executor: Executor, userId: string, now: Date): Promise<void> {
  await executor.execute(sql`DELETE FROM opponent_skips WHERE user_id = ${userId} AND expires_at <= ${now}`);
}
