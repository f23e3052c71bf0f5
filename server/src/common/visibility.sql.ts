import sql, { raw, type Sql } from 'sql-template-tag';

// The `...Column` parameters are SQL expressions written in a repository, never request data.

/** True when neither the viewer nor the user in `userIdColumn` has blocked the other. */
export function isNotBlocked(viewerId: string, userIdColumn: string): Sql {
  return sql`${raw(userIdColumn)} <> ALL (ARRAY(
    SELECT blocked_id FROM blocks WHERE blocker_id = ${viewerId}
    UNION ALL SELECT blocker_id FROM blocks WHERE blocked_id = ${viewerId}))`;
}

/** True when the viewer is an approved follower of the user in `userIdColumn`. */
export function isFollowedBy(viewerId: string, userIdColumn: string): Sql {
  return sql`EXISTS (SELECT FROM follows viewer_follow
    WHERE viewer_follow.follower_id = ${viewerId} AND viewer_follow.followee_id = ${raw(userIdColumn)})`;
}

/** True when the viewer may find the row of `users` under `userAlias`: not deleted and not blocked. */
export function isUserVisibleTo(viewerId: string, userAlias: string): Sql {
  return sql`(${raw(userAlias)}.deleted_at IS NULL AND ${isNotBlocked(viewerId, `${userAlias}.id`)})`;
}

/**
 * The visibility rule for every record that has an owner and a visibility.
 *
 * @param ownerAlias The alias under which the owner's row of `users` is joined.
 */
export function isRecordVisibleTo(viewerId: string, ownerAlias: string, visibilityColumn: string): Sql {
  const visibility = raw(visibilityColumn);
  return sql`(${raw(ownerAlias)}.id = ${viewerId} OR (
    ${isUserVisibleTo(viewerId, ownerAlias)} AND (
      ${visibility} = 'public' OR (${visibility} = 'followers' AND ${isFollowedBy(viewerId, `${ownerAlias}.id`)}))))`;
}
