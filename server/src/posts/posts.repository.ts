import sql, { empty, raw, type Sql } from 'sql-template-tag';
import { matchAnyOf } from '../common/array.sql';
import type { Executor, Transaction } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import type { Post } from './entities/post.entity';
import { isInFeedOf, isPostVisibleTo, type PostRow, selectPostColumns } from './post.sql';

type PostKey = Pick<Post, 'id' | 'createdAt'>;

function isBeforeCursor(cursor: InstantCursor): Sql {
  return cursor ? sql`AND (p.created_at, p.id) < (${cursor[0]}, ${cursor[1]})` : empty;
}

/** Returns false if a post with this id exists. */
/** Replaces the content of the author's post with this id. Returns undefined if the id is another user's. */
export function upsertPost(
  executor: Executor,
  post: Omit<Post, 'likeCount' | 'commentCount'>,
): Promise<{ isNew: boolean } | undefined> {
  // xmax is 0 on a row that this statement inserted.
  return executor.queryFirst(sql`
    INSERT INTO posts (id, author_id, text, visibility, attachment_type, activity_id, match_id, challenge_id, created_at)
    VALUES (${post.id}, ${post.authorId}, ${post.text}, ${post.visibility}, ${post.attachmentType},
      ${post.activityId}, ${post.matchId}, ${post.challengeId}, ${post.createdAt})
    ON CONFLICT (id) DO UPDATE SET text = excluded.text, visibility = excluded.visibility,
      attachment_type = excluded.attachment_type, activity_id = excluded.activity_id,
      match_id = excluded.match_id, challenge_id = excluded.challenge_id
    WHERE posts.author_id = excluded.author_id
    RETURNING xmax = 0 AS is_new`);
}

/** Returns the ids of the media that the post had. */
export async function deletePostMedia(executor: Executor, postId: string): Promise<string[]> {
  const rows = await executor.queryRows<{ mediaId: string }>(
    sql`DELETE FROM post_media WHERE post_id = ${postId} RETURNING media_id`,
  );
  return rows.map(({ mediaId }) => mediaId);
}

export async function insertPostMedia(executor: Executor, postId: string, mediaIds: string[]): Promise<void> {
  await executor.execute(sql`
    INSERT INTO post_media (post_id, sort_index, media_id)
    SELECT ${postId}, position, media_id FROM unnest(${mediaIds}::uuid[]) WITH ORDINALITY AS input (media_id, position)`);
}

/** Returns the deleted post's author and media. */
export function deletePostRow(
  executor: Executor,
  postId: string,
): Promise<{ authorId: string; mediaIds: string[] } | undefined> {
  return executor.queryFirst(sql`
    DELETE FROM posts WHERE id = ${postId}
    RETURNING author_id, ARRAY(SELECT media_id FROM post_media WHERE post_id = ${postId}) AS media_ids`);
}

export function findVisiblePost(
  executor: Executor,
  viewerId: string,
  postId: string,
): Promise<PostRow | undefined> {
  return executor.queryFirst(sql`
    SELECT ${selectPostColumns(viewerId)} FROM posts p JOIN users author ON author.id = p.author_id
    WHERE p.id = ${postId} AND ${isPostVisibleTo(viewerId)}`);
}

/** Locks the post against deletion and concurrent changes of its counts. */
export function lockVisiblePost(
  transaction: Transaction,
  viewerId: string,
  postId: string,
): Promise<Post | undefined> {
  return transaction.queryFirst(sql`
    SELECT p.* FROM posts p JOIN users author ON author.id = p.author_id
    WHERE p.id = ${postId} AND ${isPostVisibleTo(viewerId)} FOR NO KEY UPDATE OF p`);
}

export function listUserPosts(
  executor: Executor,
  viewerId: string,
  authorId: string,
  cursor: InstantCursor,
): Promise<PostRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectPostColumns(viewerId)} FROM posts p JOIN users author ON author.id = p.author_id
    WHERE p.author_id = ${authorId} AND ${isPostVisibleTo(viewerId)} ${isBeforeCursor(cursor)}
    ORDER BY p.created_at DESC, p.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

/**
 * Returns the newest `keyCount` posts of the viewer and their followees from the index alone, so their
 * attachments are unchecked. Only the `keyCount` authors who posted last can contribute, so every other
 * followee costs one index probe.
 */
export function listFeedCandidates(
  executor: Executor,
  viewerId: string,
  cursor: InstantCursor,
  keyCount: number,
): Promise<PostKey[]> {
  const selectNewestPosts = (limit: Sql) => sql`
    SELECT p.created_at, p.id FROM posts p
    WHERE p.author_id = source.author_id AND (p.visibility <> 'private' OR p.author_id = ${viewerId})
      ${isBeforeCursor(cursor)}
    ORDER BY p.created_at DESC, p.id DESC LIMIT ${limit}`;
  const keyLimit = raw(String(keyCount));
  return executor.queryRows(sql`
    WITH recent_authors AS (
      SELECT source.author_id
      FROM (SELECT followee_id AS author_id FROM follows WHERE follower_id = ${viewerId}
        UNION ALL SELECT ${viewerId}::uuid) source
      CROSS JOIN LATERAL (${selectNewestPosts(raw('1'))}) newest
      ORDER BY newest.created_at DESC, newest.id DESC LIMIT ${keyLimit})
    SELECT candidate.id, candidate.created_at
    FROM recent_authors source CROSS JOIN LATERAL (${selectNewestPosts(keyLimit)}) candidate
    ORDER BY candidate.created_at DESC, candidate.id DESC LIMIT ${keyLimit}`);
}

/** Returns the newest candidates that the feed may show. OFFSET 0 keeps PostgreSQL from scanning `users`. */
export function listFeedPosts(
  executor: Executor,
  viewerId: string,
  candidateIds: string[],
): Promise<PostRow[]> {
  return executor.queryRows(sql`
    SELECT ${selectPostColumns(viewerId)} FROM posts p
    CROSS JOIN LATERAL (SELECT * FROM users WHERE id = p.author_id OFFSET 0) author
    WHERE p.id = ${matchAnyOf(candidateIds)} AND ${isInFeedOf(viewerId)}
    ORDER BY p.created_at DESC, p.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

export async function deletePostNotifications(
  executor: Executor,
  userId: string,
  filter: { path: string } | { deduplicationKey: string },
): Promise<void> {
  await executor.execute(sql`
    DELETE FROM notifications WHERE user_id = ${userId}
      AND ${'path' in filter ? sql`path = ${filter.path}` : sql`deduplication_key = ${filter.deduplicationKey}`}`);
}
