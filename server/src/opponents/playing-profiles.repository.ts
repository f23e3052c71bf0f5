import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { PlayingProfileChanges, PlayingProfileDto } from './dto/playing-profile.dto';

export function getPlayingProfile(executor: Executor, userId: string): Promise<PlayingProfileDto> {
  return executor.queryOne(sql`
    SELECT coalesce(p.availability_mask, 0) AS availability_mask,
      p.availability_mask IS NOT NULL AS has_answered_availability,
      coalesce(p.is_open_to_play, u.default_visibility = 'public', false) AS is_open_to_play
    FROM users u LEFT JOIN playing_profiles p ON p.user_id = u.id WHERE u.id = ${userId}`);
}

export async function upsertPlayingProfile(
  executor: Executor,
  userId: string,
  changes: PlayingProfileChanges,
): Promise<void> {
  await executor.execute(sql`
    INSERT INTO playing_profiles AS p (user_id, availability_mask, is_open_to_play)
    VALUES (${userId}, ${changes.availabilityMask ?? null}, ${changes.isOpenToPlay ?? null})
    ON CONFLICT (user_id) DO UPDATE
    SET availability_mask = coalesce(excluded.availability_mask, p.availability_mask),
      is_open_to_play = coalesce(excluded.is_open_to_play, p.is_open_to_play)`);
}
