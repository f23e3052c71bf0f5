import sql, { raw, type Sql } from 'sql-template-tag';
import { isNotBlocked } from '../common/visibility.sql';

/** The ids of the athletes who play in the match in `matchIdColumn`, without deleted accounts and withheld invitations. */
export function selectPlayerIds(matchIdColumn: string): Sql {
  return sql`SELECT participant.user_id FROM match_participants participant
    JOIN users player ON player.id = participant.user_id AND player.deleted_at IS NULL
    WHERE participant.match_id = ${raw(matchIdColumn)} AND NOT participant.is_withheld`;
}

/** The ids of the current members of the conversation `c`. A match's players can change at any time. */
export const selectMemberIds = sql`SELECT unnest(array_remove(ARRAY[c.lower_user_id, c.higher_user_id], NULL)) AS user_id
  UNION ALL ${selectPlayerIds('c.match_id')}`;

/** True when the viewer plays in the match of conversation `c`, or is one of its pair and has no block with the other. */
export function isConversationVisibleTo(viewerId: string): Sql {
  // A deleted account's side of the pair is null, and so is its block test.
  return sql`CASE WHEN c.match_id IS NULL
    THEN ${viewerId}::uuid IN (c.lower_user_id, c.higher_user_id)
      AND (${isNotBlocked(viewerId, 'c.lower_user_id')} AND ${isNotBlocked(viewerId, 'c.higher_user_id')}) IS NOT FALSE
    ELSE EXISTS (${selectPlayerIds('c.match_id')} AND participant.user_id = ${viewerId}) END`;
}

/** True when message `m` counts as unread for the viewer, whose row of `conversation_members` is `member`. */
export function isUnreadBy(viewerId: string): Sql {
  return sql`m.conversation_id = member.conversation_id AND m.sequence_number > member.last_read_sequence_number
    AND m.sender_id <> ${viewerId} AND ${isNotBlocked(viewerId, 'm.sender_id')}`;
}
