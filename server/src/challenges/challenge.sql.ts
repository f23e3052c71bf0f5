import sql, { raw, type Sql } from 'sql-template-tag';

/** True when the viewer may see the row of `challenges` under `challengeAlias`. */
export function isChallengeVisibleTo(viewerId: string, challengeAlias: string): Sql {
  const challenge = raw(challengeAlias);
  return sql`(${challenge}.access = 'public' OR EXISTS (SELECT FROM challenge_members viewer_member
    WHERE viewer_member.challenge_id = ${challenge}.id AND viewer_member.user_id = ${viewerId}
      AND viewer_member.status IN ('joined', 'invited', 'codeHolder')))`;
}
