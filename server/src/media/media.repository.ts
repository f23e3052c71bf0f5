import type { MediaType } from '@outdo/domain';
import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import { MediaRecord } from './entities/media.entity';
import type { MediaRow } from './media.sql';

export async function insertMedia(executor: Executor, media: MediaRecord): Promise<void> {
  await executor.manager.insert(MediaRecord, media);
}

/** Finds the media unless its owner's account is deleted. */
export function findServedMedia(executor: Executor, mediaId: string): Promise<MediaRow | undefined> {
  return executor.queryFirst(sql`
    SELECT m.* FROM media m JOIN users u ON u.id = m.user_id WHERE m.id = ${mediaId} AND u.deleted_at IS NULL`);
}

export async function hasMedia(executor: Executor, mediaId: string): Promise<boolean> {
  return (await executor.execute(sql`SELECT FROM media WHERE id = ${mediaId}`)) > 0;
}

/** Returns the rows that were the user's, unattached and of one of `types`. */
export function markMediaAttached(
  executor: Executor,
  userId: string,
  mediaIds: string[],
  types: readonly MediaType[],
): Promise<MediaRow[]> {
  return executor.queryRows(sql`
    UPDATE media SET is_attached = true
    WHERE id = ANY (${mediaIds}) AND user_id = ${userId} AND type = ANY (${types}) AND NOT is_attached
    RETURNING *`);
}

export async function listUserMediaIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ id: string }>(sql`SELECT id FROM media WHERE user_id = ${userId}`);
  return rows.map(({ id }) => id);
}

export async function deleteMediaRows(executor: Executor, mediaIds: string[]): Promise<void> {
  await executor.execute(sql`DELETE FROM media WHERE id = ANY (${mediaIds})`);
}

export async function deleteUnattachedMedia(executor: Executor, mediaId: string): Promise<void> {
  await executor.execute(sql`DELETE FROM media WHERE id = ${mediaId} AND NOT is_attached`);
}
