import { MATCH_LIMITS, SPORT_CATALOGUE } from '@outdo/domain';
import { DateTime } from 'luxon';
import type { Transaction } from '../common/database';
import type { NotificationsService } from '../notifications/notifications.service';
import { findUser } from '../users/users.repository';
import { excludeWithheldUsers, findParticipant, getMatchPath, listUserIds } from './match-state';
import type { MatchRow } from './match.sql';

export function formatMatchDate(date: Date, timeZone: string): string {
  return DateTime.fromJSDate(date, { zone: timeZone }).setLocale('en-US').toFormat('ccc d LLL, HH:mm');
}

function describeSchedule(match: MatchRow): string {
  const details = [
    SPORT_CATALOGUE[match.sport].label,
    formatMatchDate(match.playedAt ?? match.scheduledAt, match.timeZone),
    match.venue?.name ?? match.locationName,
  ];
  return details.filter(Boolean).join(' · ');
}

interface Template {
  createTitle: (actorName: string) => string;
  /** Default: the sport, date and location. */
  createBody?: (match: MatchRow) => string;
  requiresAnswer?: boolean;
}

const TEMPLATES = {
  matchInvited: { createTitle: (name) => `${name} invited you to play`, requiresAnswer: true },
  matchAccepted: { createTitle: (name) => `${name} accepted your invitation` },
  matchJoined: { createTitle: (name) => `${name} joined your game` },
  matchFilled: { createTitle: () => 'Your game is full. It’s on!' },
  matchLeft: { createTitle: (name) => `${name} can’t play` },
  matchVacated: { createTitle: () => 'A player has left your game' },
  matchRemoved: { createTitle: (name) => `${name} removed you from a game` },
  matchChanged: { createTitle: (name) => `${name} changed your match` },
  matchRescheduled: {
    createTitle: (name) => `${name} moved your match. Can you still play?`,
    requiresAnswer: true,
  },
  matchTimeProposed: {
    createTitle: (name) => `${name} proposed another time`,
    createBody: (match) =>
      describeSchedule({ ...match, scheduledAt: match.proposedScheduledAt ?? match.scheduledAt }),
    requiresAnswer: true,
  },
  matchProposalAccepted: { createTitle: (name) => `${name} agreed to your time` },
  matchProposalDeclined: { createTitle: (name) => `${name} kept the original time` },
  matchCancelled: { createTitle: () => 'Your match was cancelled' },
  matchResultSubmitted: {
    createTitle: (name) => `${name} entered the score`,
    createBody: () =>
      `Is it right? Confirm or dispute it within ${MATCH_LIMITS.autoConfirmationHours} hours.`,
    requiresAnswer: true,
  },
  matchResultConfirmed: { createTitle: (name) => `${name} confirmed the score` },
  matchResultAutoConfirmed: { createTitle: () => 'Your score is now confirmed' },
  matchResultDisputed: {
    createTitle: (name) => `${name} disputed the score`,
    createBody: ({ disputeReason }) =>
      disputeReason ?? `It needs correcting within ${MATCH_LIMITS.disputeExpiryDays} days.`,
    requiresAnswer: true,
  },
  matchResultDenied: { createTitle: (name) => `${name} says they didn’t play this match` },
} satisfies Record<string, Template>;

export interface MatchNotification {
  type: keyof typeof TEMPLATES;
  /** Absent when a job or a block caused the change. */
  actorId?: string;
  /** Default: every participant except the actor. */
  userIds?: string[];
  path?: string;
  deduplicationKey?: string;
}

export class MatchNotifier {
  constructor(private readonly notifications: NotificationsService) {}

  /** @param previous The match before the change. Only a new result reaches a user who was withheld from it. */
  async sendNotification(
    transaction: Transaction,
    match: MatchRow,
    notification: MatchNotification,
    previous = match,
  ): Promise<void> {
    const {
      createTitle,
      createBody = describeSchedule,
      requiresAnswer,
    }: Template = TEMPLATES[notification.type];
    const actor = notification.actorId ? await findUser(transaction, notification.actorId) : undefined;
    const userIds = excludeWithheldUsers(match, notification.userIds ?? listUserIds(match.participants));
    await this.notifications.sendNotification(transaction, {
      path: getMatchPath(match.id),
      ...notification,
      userIds: match.submittedAt ? userIds : excludeWithheldUsers(previous, userIds),
      category: 'match',
      title: createTitle(actor?.displayName ?? 'Your opponent'),
      body: createBody(match),
      isEmailedWhenUnread: requiresAnswer,
    });
  }

  /** A new state ends every earlier request, and so does a user's removal. No reminder email follows. */
  async withdrawObsoleteRequests(
    transaction: Transaction,
    previous: MatchRow,
    match: MatchRow,
  ): Promise<void> {
    for (const userId of listUserIds(previous.participants)) {
      if (previous.state !== match.state || !findParticipant(match, userId))
        await this.markAnswered(transaction, match.id, userId);
    }
  }

  markAnswered(transaction: Transaction, matchId: string, userId: string): Promise<void> {
    return this.notifications.markPathRead(transaction, userId, getMatchPath(matchId));
  }
}
