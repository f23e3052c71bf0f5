import { BADGES, calculateBadgeValue, describeBadge, isBadgeEarned } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import { NotFoundError } from '../common/errors';
import type { Job } from '../common/job-queue';
import type { NotificationsService } from '../notifications/notifications.service';
import { findVisibleUnlocks, insertUnlocks, listMetricValues } from './badges.repository';
import type { BadgeDto } from './dto/badge.dto';

export class BadgesService {
  private readonly evaluationJob: Job<{ userId: string }>;

  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationsService,
  ) {
    this.evaluationJob = context.jobs.defineJob('evaluate-badges', ({ userId }) =>
      this.evaluateBadges(userId),
    );
  }

  async scheduleEvaluation(transaction: Transaction, userIds: string[]): Promise<void> {
    for (const userId of userIds) await this.evaluationJob.enqueue(transaction, { userId });
  }

  /** Throws `NotFoundError` unless the athlete's default visibility includes the viewer. */
  async listBadges(viewerId: string, userId: string): Promise<BadgeDto[]> {
    const unlockTimes = await findVisibleUnlocks(this.context.database, viewerId, userId);
    if (!unlockTimes) throw new NotFoundError('badge list of user', userId);
    const metricValues = await listMetricValues(this.context.database, viewerId, userId);
    return BADGES.map((badge) => {
      const unlockedAt = unlockTimes.get(badge.id) ?? null;
      const value = unlockedAt ? badge.rule.threshold : calculateBadgeValue(badge, metricValues);
      const iconUrl = `${this.context.config.PUBLIC_URL}/badges/${badge.id}/icon`;
      return { ...badge, iconUrl, unlockedAt, value, progress: value / badge.rule.threshold };
    });
  }

  private async evaluateBadges(userId: string): Promise<void> {
    const metricValues = await listMetricValues(this.context.database, userId, userId);
    const earnedBadges = BADGES.filter((badge) => isBadgeEarned(badge, metricValues));
    await this.context.database.runTransaction(async (transaction) => {
      const earnedIds = earnedBadges.map(({ id }) => id);
      const unlockedIds = await insertUnlocks(
        transaction,
        userId,
        earnedIds,
        this.context.clock.getCurrentDate(),
      );
      for (const badge of earnedBadges.filter(({ id }) => unlockedIds.includes(id))) {
        await this.notifications.sendNotification(transaction, {
          userIds: [userId],
          category: 'badge',
          type: 'badgeUnlocked',
          title: `Badge unlocked: ${badge.name}`,
          body: `${describeBadge(badge)}. Done!`,
          path: `/athletes/${userId}/badges/${badge.id}`,
        });
      }
    });
  }
}
