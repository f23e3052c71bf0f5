import sql, { raw, type Sql } from 'sql-template-tag';
import { isFollowedBy, isUserVisibleTo } from '../common/visibility.sql';
import type { FollowState, UserSportDto } from './dto/user.dto';

export interface UserSummaryRow {
  id: string;
  displayName: string;
  avatarMediaId: string | null;
}

export interface AthleteRow extends UserSummaryRow {
  cityName: string | null;
  sports: UserSportDto[];
  followState: FollowState;
}

/** One JSON column of type `UserSummaryRow`, for the row of `users` under `userAlias`. */
export function selectUserSummary(userAlias: string): Sql {
  return raw(`json_build_object('id', ${userAlias}.id, 'displayName', ${userAlias}.display_name,
    'avatarMediaId', ${userAlias}.avatar_media_id)`);
}

/** The summary of the user in `userIdColumn`, or NULL when the viewer may not find them. */
export function selectVisibleUserSummary(viewerId: string, userIdColumn: string): Sql {
  return sql`(SELECT ${selectUserSummary('u')} FROM users u
    WHERE u.id = ${raw(userIdColumn)} AND ${isUserVisibleTo(viewerId, 'u')})`;
}

export function selectUserSports(userAlias: string): Sql {
  return raw(`(SELECT coalesce(json_agg(json_build_object('sport', sport, 'level', level) ORDER BY sort_index), '[]')
    FROM user_sports WHERE user_id = ${userAlias}.id)`);
}

/** The columns of `AthleteRow`, for the row of `users` under `userAlias`. */
export function selectAthleteColumns(viewerId: string, userAlias: string): Sql {
  const user = raw(userAlias);
  return sql`${user}.id, ${user}.display_name, ${user}.avatar_media_id,
    (SELECT name FROM cities WHERE id = ${user}.city_id) AS city_name,
    ${selectUserSports(userAlias)} AS sports,
    CASE WHEN ${isFollowedBy(viewerId, `${userAlias}.id`)} THEN 'following'
      WHEN EXISTS (SELECT FROM follow_requests WHERE follower_id = ${viewerId} AND followee_id = ${user}.id) THEN 'requested'
      ELSE 'none' END AS follow_state`;
}
