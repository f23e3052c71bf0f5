import { addMilliseconds, HOUR_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Executor, Transaction } from '../common/database';
import type { Job } from '../common/job-queue';
import { createPage, type InstantCursor, type Page } from '../common/pagination';
import { toUserSummary } from '../users/user.mapper';
import type { NotificationDto } from './dto/notification.dto';
import {
  countUnreadNotifications,
  findNotificationToEmail,
  insertNotifications,
  listNotifications,
  markNotificationEmailed,
  markNotificationsRead,
  type NewNotification,
  type NotificationRow,
} from './notifications.repository';

const EMAIL_DELAY_MS = HOUR_MS;

export class NotificationsService {
  private readonly sendEmailJob: Job<{ id: string }>;

  constructor(private readonly context: Context) {
    this.sendEmailJob = context.jobs.defineJob(
      'email-unread-notification',
      ({ id }) => this.sendEmail(id),
      'mail',
    );
  }

  /** Stores the notification for each recipient except its actor, and delivers it after the commit. */
  async sendNotification(transaction: Transaction, notification: NewNotification): Promise<void> {
    if (notification.userIds.length === 0) return;
    const now = this.context.clock.getCurrentDate();
    for (const row of await insertNotifications(transaction, notification, now)) {
      this.context.realtime.emitToUsers(transaction, [row.userId], 'notification:new', this.toDto(row));
      if (notification.isEmailedWhenUnread) {
        await this.sendEmailJob.enqueue(transaction, { id: row.id }, addMilliseconds(now, EMAIL_DELAY_MS));
      }
    }
  }

  async listNotifications(userId: string, cursor: InstantCursor): Promise<Page<NotificationDto>> {
    const rows = await listNotifications(this.context.database, userId, cursor);
    return createPage(
      rows,
      (row) => [row.createdAt, row.id],
      (row) => this.toDto(row),
    );
  }

  countUnread(userId: string): Promise<{ unreadCount: number }> {
    return countUnreadNotifications(this.context.database, userId);
  }

  markRead(userId: string, ids: string[] | undefined): Promise<void> {
    return markNotificationsRead(this.context.database, userId, { ids }, this.context.clock.getCurrentDate());
  }

  /** Call when the user has answered what `path` asks for, so that no reminder email follows. */
  markPathRead(executor: Executor, userId: string, path: string): Promise<void> {
    return markNotificationsRead(executor, userId, { path }, this.context.clock.getCurrentDate());
  }

  private async sendEmail(notificationId: string): Promise<void> {
    const { database, mailSender, config, clock } = this.context;
    const notification = await findNotificationToEmail(database, notificationId);
    if (!notification) return;
    await mailSender.sendMail({
      to: notification.email,
      subject: notification.title,
      text: [
        notification.title,
        notification.body,
        `Answer in Outdo: ${config.PUBLIC_URL}/open?path=${encodeURIComponent(notification.path)}`,
        'You can switch these emails off in Settings.',
      ].join('\n\n'),
    });
    await markNotificationEmailed(database, notificationId, clock.getCurrentDate());
  }

  private toDto({
    id,
    category,
    type,
    title,
    body,
    path,
    actor,
    readAt,
    createdAt,
  }: NotificationRow): NotificationDto {
    return {
      id,
      category,
      type,
      title,
      body,
      path,
      actor: actor && toUserSummary(actor, this.context.mediaUrls),
      isRead: readAt !== null,
      createdAt,
    };
  }
}
