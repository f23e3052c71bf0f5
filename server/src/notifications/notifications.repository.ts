import sql, { empty } from 'sql-template-tag';
import type { Executor } from '../common/database';
import { type InstantCursor, PAGE_QUERY_LIMIT } from '../common/pagination';
import { isNotBlocked } from '../common/visibility.sql';
import { selectUserSummary, type UserSummaryRow } from '../users/user.sql';
import type { NotificationCategory } from './dto/notification.dto';
import type { Notification } from './entities/notification.entity';

export interface NewNotification {
  userIds: string[];
  /** The user whose action or name the text shows. Recipients with a block to this user are skipped. */
  actorId?: string;
  category: NotificationCategory;
  /** A camelCase name for the event, such as `challengeInvited`. */
  type: string;
  title: string;
  body: string;
  /** The deep link path of the screen to open, such as `/challenges/<id>`. */
  path: string;
  /** A user receives at most one notification with this key. */
  deduplicationKey?: string;
  /** For invitations and approval requests: also sent by email if unread after an hour. */
  isEmailedWhenUnread?: boolean;
}

export type NotificationRow = Notification & { actor: UserSummaryRow | null };

const actorColumn = sql`(SELECT ${selectUserSummary('actor')} FROM users actor WHERE actor.id = n.actor_id) AS actor`;

export function insertNotifications(
  executor: Executor,
  notification: NewNotification,
  createdAt: Date,
): Promise<NotificationRow[]> {
  const { userIds, actorId, category, type, title, body, path, deduplicationKey } = notification;
  return executor.queryRows(sql`
    INSERT INTO notifications AS n (user_id, actor_id, category, type, title, body, path, deduplication_key, created_at)
    SELECT u.id, ${actorId}, ${category}, ${type}, ${title}, ${body}, ${path}, ${deduplicationKey}, ${createdAt}
    FROM users u WHERE u.id = ANY (${userIds}) AND u.deleted_at IS NULL
      ${actorId ? sql`AND u.id <> ${actorId} AND ${isNotBlocked(actorId, 'u.id')}` : empty}
    ON CONFLICT DO NOTHING RETURNING n.*, ${actorColumn}`);
}

export function listNotifications(
  executor: Executor,
  userId: string,
  cursor: InstantCursor,
): Promise<NotificationRow[]> {
  return executor.queryRows(sql`
    SELECT n.*, ${actorColumn} FROM notifications n
    WHERE n.user_id = ${userId} ${cursor ? sql`AND (n.created_at, n.id) < (${cursor[0]}, ${cursor[1]})` : empty}
    ORDER BY n.created_at DESC, n.id DESC LIMIT ${PAGE_QUERY_LIMIT}`);
}

export function countUnreadNotifications(
  executor: Executor,
  userId: string,
): Promise<{ unreadCount: number }> {
  return executor.queryOne(sql`
    SELECT count(*) AS unread_count FROM notifications WHERE user_id = ${userId} AND read_at IS NULL`);
}

export async function markNotificationsRead(
  executor: Executor,
  userId: string,
  filter: { ids?: string[]; path?: string },
  readAt: Date,
): Promise<void> {
  await executor.execute(sql`
    UPDATE notifications SET read_at = ${readAt} WHERE user_id = ${userId} AND read_at IS NULL
      ${filter.ids ? sql`AND id = ANY (${filter.ids})` : empty}
      ${filter.path ? sql`AND path = ${filter.path}` : empty}`);
}

/** Deletes the actor's notifications to one user, or to everyone. */
export async function deleteNotificationsByActor(
  executor: Executor,
  actorId: string,
  userId?: string,
): Promise<void> {
  await executor.execute(sql`
    DELETE FROM notifications WHERE actor_id = ${actorId} ${userId ? sql`AND user_id = ${userId}` : empty}`);
}

/** Frees `deduplicationKey` for a later notification, and cancels a pending reminder email. */
export async function deleteNotificationByKey(
  executor: Executor,
  userId: string,
  deduplicationKey: string,
): Promise<void> {
  await executor.execute(sql`
    DELETE FROM notifications WHERE user_id = ${userId} AND deduplication_key = ${deduplicationKey}`);
}

/** Returns the notification with its recipient's address, if it is due for an email. */
export function findNotificationToEmail(
  executor: Executor,
  notificationId: string,
): Promise<(Notification & { email: string }) | undefined> {
  return executor.queryFirst(sql`
    SELECT n.*, u.email FROM notifications n JOIN users u ON u.id = n.user_id
    WHERE n.id = ${notificationId} AND n.read_at IS NULL AND n.emailed_at IS NULL
      AND u.email_confirmed_at IS NOT NULL AND u.is_email_reminder_enabled AND u.deleted_at IS NULL`);
}

export async function markNotificationEmailed(
  executor: Executor,
  notificationId: string,
  emailedAt: Date,
): Promise<void> {
  await executor.execute(
    sql`UPDATE notifications SET emailed_at = ${emailedAt} WHERE id = ${notificationId}`,
  );
}
