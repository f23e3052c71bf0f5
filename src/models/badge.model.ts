import { describeBadge, formatBadgeProgress } from '@outdo/domain';
import type { ApiSchemas } from '../services/api.types';
import { createModelBase, ToDate } from './model';

export class Badge extends createModelBase<ApiSchemas['Badge'], 'unlockedAt'>() {
  @ToDate() unlockedAt!: Date | null;

  get isUnlocked(): boolean {
    return this.unlockedAt !== null;
  }

  get description(): string {
    return describeBadge(this);
  }

  get progressText(): string {
    return formatBadgeProgress(this.rule, this.value);
  }
}

/** Returns the locked badges that have progress, closest to unlocking first. */
export function listStartedBadges(badges: Badge[]): Badge[] {
  return badges
    .filter((badge) => !badge.isUnlocked && badge.progress > 0)
    .sort((left, right) => right.progress - left.progress);
}

/** Returns the unlocked badges, newest first. */
export function listUnlockedBadges(badges: Badge[]): Badge[] {
  return badges
    .filter((badge) => badge.isUnlocked)
    .sort((left, right) => Number(right.unlockedAt) - Number(left.unlockedAt));
}
