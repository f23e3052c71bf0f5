import { formatChallengeValue, getCalendarDate, getFirstName, summarizeChallengeRules } from '@outdo/domain';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import type { NewNotification } from '../notifications/notifications.repository';
import type { NotificationsService } from '../notifications/notifications.service';
import { findUser } from '../users/users.repository';
import { getChallengePath } from './challenge-keys';
import type { Challenge } from './entities/challenge.entity';
import { listParticipantIds } from './members.repository';

const CHALLENGE_LIST_PATH = '/compete/challenges';

type Content = Omit<NewNotification, 'category' | 'path' | 'userIds'> & { path?: string };

/** Muting a challenge stops every notification but an invitation, a removal and the cancellation. */
export class ChallengeNotificationsService {
  constructor(
    private readonly context: Context,
    private readonly notifications: NotificationsService,
  ) {}

  async notifyInvited(
    transaction: Transaction,
    challenge: Challenge,
    inviterId: string,
    userIds: string[],
  ): Promise<void> {
    await this.notifyUsers(transaction, challenge, userIds, {
      type: 'challengeInvited',
      actorId: inviterId,
      title: `${await getActorName(transaction, inviterId)} challenged you`,
      body: `${challenge.title} · ${summarizeChallengeRules(challenge)}`,
      deduplicationKey: challenge.id,
      isEmailedWhenUnread: true,
    });
  }

  markInvitationRead(transaction: Transaction, challengeId: string, userId: string): Promise<void> {
    return this.notifications.markPathRead(transaction, userId, getChallengePath(challengeId));
  }

  async notifyAccepted(
    transaction: Transaction,
    challenge: Challenge,
    actorId: string,
    inviterId: string,
  ): Promise<void> {
    const content = {
      type: 'challengeAccepted',
      actorId,
      title: `${await getActorName(transaction, actorId)} accepted your challenge`,
      body: challenge.title,
      deduplicationKey: `${challenge.id}:${actorId}`,
    };
    await this.notifyParticipants(transaction, challenge, content, [inviterId]);
  }

  async notifyDeclined(transaction: Transaction, challenge: Challenge, actorId: string): Promise<void> {
    await this.notifyParticipants(transaction, challenge, {
      type: 'challengeDeclined',
      actorId,
      title: `${await getActorName(transaction, actorId)} declined your challenge`,
      body: challenge.title,
      deduplicationKey: `${challenge.id}:${actorId}`,
    });
  }

  notifyStarted(transaction: Transaction, challenge: Challenge): Promise<void> {
    return this.notifyParticipants(transaction, challenge, {
      type: 'challengeStarted',
      title: `${challenge.title} has started`,
      body: `${summarizeChallengeRules(challenge)}. Be the first on the board.`,
      deduplicationKey: challenge.id,
    });
  }

  notifyDayLeft(transaction: Transaction, challenge: Challenge): Promise<void> {
    return this.notifyParticipants(transaction, challenge, {
      type: 'challengeDayLeft',
      title: `One day left in ${challenge.title}`,
      body: 'Last chance to move up.',
      deduplicationKey: challenge.id,
    });
  }

  async notifyOvertaken(
    transaction: Transaction,
    challenge: Challenge,
    overtaker: { userId: string; value: number },
    userIds: string[],
  ): Promise<void> {
    if (userIds.length === 0) return;
    const name = await getActorName(transaction, overtaker.userId);
    const today = getCalendarDate(this.context.clock.getCurrentDate(), challenge.timeZone);
    const content = {
      type: 'challengeOvertaken',
      actorId: overtaker.userId,
      title: `${name} passed you in ${challenge.title}`,
      body: `${getFirstName(name)} is now on ${formatChallengeValue(challenge.type, overtaker.value)}.`,
      deduplicationKey: `${challenge.id}:${today}`,
    };
    await this.notifyParticipants(transaction, challenge, content, userIds);
  }

  notifyGoalReached(
    transaction: Transaction,
    challenge: Challenge,
    userId: string,
    value: number,
  ): Promise<void> {
    const content = {
      type: 'challengeGoalReached',
      title: `Goal reached in ${challenge.title}`,
      body: `You're on ${formatChallengeValue(challenge.type, value)}, and more still counts.`,
      deduplicationKey: challenge.id,
    };
    return this.notifyParticipants(transaction, challenge, content, [userId]);
  }

  async notifyFinalResult(
    transaction: Transaction,
    challenge: Challenge,
    winners: { userId: string; value: number }[],
  ): Promise<void> {
    // The shared deduplication key keeps the second notification from the winners.
    const content = { type: 'challengeFinished', deduplicationKey: challenge.id };
    const winningValue = winners[0] && formatChallengeValue(challenge.type, winners[0].value);
    await this.notifyParticipants(
      transaction,
      challenge,
      {
        ...content,
        title: `You won ${challenge.title}`,
        body: `${winners.length > 1 ? 'Joint first' : 'First'} with ${winningValue}.`,
      },
      winners.map(({ userId }) => userId),
    );
    await this.notifyParticipants(transaction, challenge, {
      ...content,
      title: `The results of ${challenge.title} are in`,
      body: winningValue
        ? `It took ${winningValue} to win. See where you finished.`
        : 'Nobody got on the board.',
    });
  }

  notifyRulesChanged(transaction: Transaction, challenge: Challenge, actorId: string): Promise<void> {
    return this.notifyParticipants(transaction, challenge, {
      type: 'challengeRulesChanged',
      actorId,
      title: `The rules of ${challenge.title} changed`,
      body: `${summarizeChallengeRules(challenge)}. Check them before it starts.`,
    });
  }

  async notifyCancelled(transaction: Transaction, challenge: Challenge, actorId: string): Promise<void> {
    await this.notifyUsers(transaction, challenge, await listParticipantIds(transaction, challenge.id), {
      type: 'challengeCancelled',
      actorId,
      title: `${challenge.title} was cancelled`,
      body: 'Your activities and matches stay as they are.',
      path: CHALLENGE_LIST_PATH,
    });
  }

  notifyRemoved(transaction: Transaction, challenge: Challenge, userId: string): Promise<void> {
    return this.notifyUsers(transaction, challenge, [userId], {
      type: 'challengeRemoved',
      title: `You're no longer in ${challenge.title}`,
      body: 'The organiser removed you from it.',
      path: CHALLENGE_LIST_PATH,
    });
  }

  /** @param userIds Limits the recipients. By default they are all participants. */
  private async notifyParticipants(
    transaction: Transaction,
    challenge: Challenge,
    content: Content,
    userIds?: string[],
  ): Promise<void> {
    const recipientIds = await listParticipantIds(transaction, challenge.id, { userIds, isUnmuted: true });
    await this.notifyUsers(transaction, challenge, recipientIds, content);
  }

  private notifyUsers(
    transaction: Transaction,
    challenge: Challenge,
    userIds: string[],
    content: Content,
  ): Promise<void> {
    return this.notifications.sendNotification(transaction, {
      path: getChallengePath(challenge.id),
      ...content,
      userIds,
      category: 'challenge',
      deduplicationKey: content.deduplicationKey && `${content.type}:${content.deduplicationKey}`,
    });
  }
}

async function getActorName(transaction: Transaction, userId: string): Promise<string> {
  return (await findUser(transaction, userId))?.displayName ?? 'Former athlete';
}
