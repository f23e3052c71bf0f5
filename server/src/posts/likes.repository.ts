import sql from 'sql-template-tag';
import type { Executor } from '../common/database';
import type { Like } from './entities/like.entity';

// Each statement changes `posts.like_count` by the rows that it inserted or deleted.

/** Returns whether the like is new. */
export async function insertLike(executor: Executor, { postId, userId }: Like): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    WITH inserted AS (INSERT INTO likes (post_id, user_id) VALUES (${postId}, ${userId}) ON CONFLICT DO NOTHING RETURNING post_id)
    UPDATE posts SET like_count = like_count + 1 FROM inserted WHERE id = inserted.post_id`);
  return rowCount > 0;
}

export async function deleteLike(executor: Executor, { postId, userId }: Like): Promise<void> {
  await executor.execute(sql`
    WITH deleted AS (DELETE FROM likes WHERE post_id = ${postId} AND user_id = ${userId} RETURNING post_id)
    UPDATE posts SET like_count = like_count - 1 FROM deleted WHERE id = deleted.post_id`);
}

export async function deleteUserLikes(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`
    WITH deleted AS (DELETE FROM likes WHERE user_id = ${userId} RETURNING post_id)
    UPDATE posts SET like_count = like_count - 1 FROM deleted WHERE id = deleted.post_id`);
}
