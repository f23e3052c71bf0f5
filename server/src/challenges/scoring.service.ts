import { calculateChallengeValue, isChallengeGoalReached } from '@outdo/domain';
import type { ActivitiesChangedEvent } from '../activities/activities.service';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import type { ViewerEntry } from '../leaderboards/dto/leaderboard.dto';
import type { LeaderboardsService } from '../leaderboards/leaderboards.service';
import type { MatchEvent } from '../matches/matches.service';
import { lockUsers } from '../users/users.repository';
import { getLeaderboardDefinition, getLeaderboardKey } from './challenge-keys';
import type { ChallengeNotificationsService } from './challenge-notifications.service';
import { listAffectedChallenges, type SourceScope } from './challenges.repository';
import {
  deleteChallengeContributions,
  listOvertakenIds,
  replaceContributions,
  updateContributionRanks,
} from './contributions.repository';
import type { Challenge } from './entities/challenge.entity';
import { listParticipantIds } from './members.repository';
import { evaluateSources, filterCountedSources } from './source-evaluation';

/** In a large challenge one activity passes thousands of entries; only the closest are notified. */
const MAX_OVERTAKEN_COUNT = 20;

interface SourceChange {
  userId: string;
  /** The previous and the new sport and time of each changed source. */
  scopes: SourceScope[];
  /** The activity that was uploaded or the match that was confirmed. */
  newSourceId?: string;
}

/** Keeps each leaderboard entry equal to what its sources give. Callers hold the user's lock. */
export class ScoringService {
  constructor(
    private readonly context: Context,
    private readonly leaderboards: LeaderboardsService,
    private readonly notifications: ChallengeNotificationsService,
  ) {}

  async recalculateEntry(transaction: Transaction, challenge: Challenge, userId: string): Promise<void> {
    const sources = filterCountedSources(await evaluateSources(transaction, challenge, userId));
    const value = calculateChallengeValue(
      challenge.type,
      sources.map((source) => source.value),
    );
    await replaceContributions(transaction, { challengeId: challenge.id, userId }, sources);
    await this.leaderboards.saveEntries(transaction, getLeaderboardDefinition(challenge), [
      { userId, value, sourceCount: sources.length },
    ]);
  }

  /** For a challenge whose rules have changed. It locks the participants itself. */
  async recalculateAllEntries(transaction: Transaction, challenge: Challenge): Promise<void> {
    const userIds = await listParticipantIds(transaction, challenge.id);
    await lockUsers(transaction, userIds);
    await deleteChallengeContributions(transaction, challenge.id);
    const emptyEntries = userIds.map((userId) => ({ userId, value: null, sourceCount: 0 }));
    await this.leaderboards.saveEntries(transaction, getLeaderboardDefinition(challenge), emptyEntries);
    if (challenge.startsAt > this.context.clock.getCurrentDate()) return;
    for (const userId of userIds) await this.recalculateEntry(transaction, challenge, userId);
  }

  async removeEntry(transaction: Transaction, challenge: Challenge, userId: string): Promise<void> {
    await replaceContributions(transaction, { challengeId: challenge.id, userId }, []);
    await this.leaderboards.removeEntries(transaction, getLeaderboardDefinition(challenge), [userId]);
  }

  handleActivitiesChanged(transaction: Transaction, event: ActivitiesChangedEvent): Promise<void> {
    return this.handleSourceChange(transaction, {
      userId: event.userId,
      scopes: event.activities.map(({ sport, startedAt }) => ({
        kind: 'activity',
        sport,
        occurredAt: startedAt,
      })),
      newSourceId: event.uploadedActivityId,
    });
  }

  async handleMatchCounted(transaction: Transaction, { match, participants }: MatchEvent): Promise<void> {
    if (!match.playedAt) return;
    const scopes: SourceScope[] = [{ kind: 'match', sport: match.sport, occurredAt: match.playedAt }];
    for (const { userId, result } of participants) {
      if (userId && result === 'win')
        await this.handleSourceChange(transaction, { userId, scopes, newSourceId: match.id });
    }
  }

  /** Makes the subscribers read the challenge again after a change that leaves its entries as they are. */
  emitUpdate(transaction: Transaction, challengeId: string): void {
    const topic = getLeaderboardKey(challengeId);
    this.context.realtime.emitToTopic(transaction, topic, 'leaderboard:update', { topic });
  }

  private async handleSourceChange(
    transaction: Transaction,
    { userId, scopes, newSourceId }: SourceChange,
  ): Promise<void> {
    const challenges = await listAffectedChallenges(transaction, userId, scopes, 'KEY SHARE');
    if (challenges.length === 0) return;
    const keys = challenges.map(({ id }) => getLeaderboardKey(id));

    const standingsBefore = await this.leaderboards.getStandings(transaction, userId, keys);
    for (const challenge of challenges) await this.recalculateEntry(transaction, challenge, userId);
    const standingsAfter = await this.leaderboards.getStandings(transaction, userId, keys);

    for (const challenge of challenges) {
      const before = standingsBefore.get(getLeaderboardKey(challenge.id))?.viewerEntry;
      const after = standingsAfter.get(getLeaderboardKey(challenge.id))?.viewerEntry;
      if (!before || !after) continue;
      if (newSourceId) {
        const ranks = { rankBefore: before.rank, rankAfter: after.rank };
        await updateContributionRanks(transaction, {
          challengeId: challenge.id,
          userId,
          sourceId: newSourceId,
          ...ranks,
        });
      }
      await this.announceImprovement(transaction, challenge, userId, before, after);
    }
  }

  private async announceImprovement(
    transaction: Transaction,
    challenge: Challenge,
    userId: string,
    { value: previousValue }: ViewerEntry,
    { value }: ViewerEntry,
  ): Promise<void> {
    if (value === null) return;
    const isImproved =
      previousValue === null ||
      (challenge.type === 'bestTime' ? value < previousValue : value > previousValue);
    if (!isImproved) return;

    const member = { challengeId: challenge.id, userId };
    const overtakenIds = await listOvertakenIds(transaction, member, previousValue, MAX_OVERTAKEN_COUNT);
    await this.notifications.notifyOvertaken(transaction, challenge, { userId, value }, overtakenIds);
    if (isChallengeGoalReached(challenge, value) && !isChallengeGoalReached(challenge, previousValue)) {
      await this.notifications.notifyGoalReached(transaction, challenge, userId, value);
    }
  }
}
