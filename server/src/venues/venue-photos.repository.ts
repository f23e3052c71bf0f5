import sql from 'sql-template-tag';
import type { Executor, Transaction } from '../common/database';
import type { VenuePhoto } from './entities/venue-photo.entity';

/** Replaces the venue's photos, and returns the media ids that it had before. */
export async function replaceVenuePhotos(
  transaction: Transaction,
  venueId: string,
  mediaIds: string[],
): Promise<string[]> {
  await transaction.execute(sql`SELECT FROM venues WHERE id = ${venueId} FOR NO KEY UPDATE`);
  const previousPhotos = await transaction.queryRows<VenuePhoto>(
    sql`DELETE FROM venue_photos WHERE venue_id = ${venueId} RETURNING media_id`,
  );
  // An id that is unknown or belongs to another venue is skipped here and rejected by `attachMedia`.
  await transaction.execute(sql`
    INSERT INTO venue_photos (venue_id, media_id, sort_index)
    SELECT ${venueId}, id, array_position(${mediaIds}::uuid[], id) FROM media WHERE id = ANY (${mediaIds})
    ON CONFLICT DO NOTHING`);
  return previousPhotos.map(({ mediaId }) => mediaId);
}

/** Removes the photos that the user uploaded from every venue. */
export async function deleteUserVenuePhotos(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`
    DELETE FROM venue_photos WHERE media_id IN (SELECT id FROM media WHERE user_id = ${userId})`);
}
