import sql, { empty } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import { isUserVisibleTo } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { Comment } from './entities/comment.entity';
import { isPostVisibleTo } from './post.sql';

export type CommentRow = Comment & { author: UserSummaryRow };

// Each write changes `posts.comment_count` by the rows that it inserted or deleted.

/** Returns false if the id is taken. */
export async function insertComment(executor: Executor, comment: Comment): Promise<boolean> {
  const rowCount = await executor.execute(sql`
    WITH inserted AS (
      INSERT INTO comments (id, post_id, author_id, text, created_at)
      VALUES (${comment.id}, ${comment.postId}, ${comment.authorId}, ${comment.text}, ${comment.createdAt})
      ON CONFLICT (id) DO NOTHING RETURNING post_id)
    UPDATE posts SET comment_count = comment_count + 1 FROM inserted WHERE id = inserted.post_id`);
  return rowCount > 0;
}

export function deleteCommentRow(
  executor: Executor,
  commentId: string,
): Promise<{ postAuthorId: string } | undefined> {
  return executor.queryFirst(sql`
    WITH deleted AS (DELETE FROM comments WHERE id = ${commentId} RETURNING post_id)
    UPDATE posts SET comment_count = comment_count - 1 FROM deleted WHERE id = deleted.post_id
    RETURNING author_id AS post_author_id`);
}

export async function deleteUserComments(executor: Executor, userId: string): Promise<void> {
  await executor.execute(sql`
    WITH deleted AS (DELETE FROM comments WHERE author_id = ${userId} RETURNING post_id)
    UPDATE posts SET comment_count = comment_count - deleted_counts.row_count
    FROM (SELECT post_id, count(*) AS row_count FROM deleted GROUP BY post_id) deleted_counts
    WHERE id = deleted_counts.post_id`);
}

/** A viewer always finds their own comment, so that they can delete it from a post that is now hidden. */
export function findVisibleComment(
  executor: Executor,
  viewerId: string,
  commentId: string,
): Promise<(Comment & { postAuthorId: string }) | undefined> {
  return executor.queryFirst(sql`
    SELECT c.*, p.author_id AS post_author_id
    FROM comments c JOIN users commenter ON commenter.id = c.author_id
    JOIN posts p ON p.id = c.post_id JOIN users author ON author.id = p.author_id
    WHERE c.id = ${commentId}
      AND (c.author_id = ${viewerId} OR (${isUserVisibleTo(viewerId, 'commenter')} AND ${isPostVisibleTo(viewerId)}))`);
}

export function listComments(
  executor: Executor,
  viewerId: string,
  postId: string,
  cursor: InstantCursor,
): Promise<CommentRow[]> {
  return executor.queryRows(sql`
    SELECT c.*, ${selectUserSummary('commenter')} AS author
    FROM comments c JOIN users commenter ON commenter.id = c.author_id
    WHERE c.post_id = ${postId} AND ${isUserVisibleTo(viewerId, 'commenter')}
      ${cursor ? sql`AND (c.created_at, c.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY c.created_at DESC, c.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}
