import { getConfirmationDeadline, getSubmissionDeadline } from '@outdo/domain';
import { addMilliseconds, HOUR_MS } from '../common/clock';
import type { Context } from '../common/context';
import type { Transaction } from '../common/database';
import type { Job } from '../common/job-queue';
import type { MatchResultsService } from '../matches/match-results.service';
import type { MatchEvent } from '../matches/matches.service';
import type { ChallengeNotificationsService } from './challenge-notifications.service';
import {
  findChallenge,
  listAffectedChallenges,
  lockChallenge,
  type SourceScope,
  updateChallenge,
} from './challenges.repository';
import type { Challenge } from './entities/challenge.entity';
import { markWinners } from './members.repository';
import type { ScoringService } from './scoring.service';
import { listUnconfirmedMatchIds } from './sources.repository';

const DEADLINE_GETTERS = {
  start: ({ startsAt }: Challenge) => startsAt,
  lastDay: ({ endsAt }: Challenge) => addMilliseconds(endsAt, -24 * HOUR_MS),
  end: ({ endsAt }: Challenge) => endsAt,
  submission: getSubmissionDeadline,
  confirmation: getConfirmationDeadline,
};
type Deadline = keyof typeof DEADLINE_GETTERS;

interface DeadlinePayload {
  challengeId: string;
  deadline: Deadline;
  /** Identifies a job that an edit of the dates has made obsolete. */
  dueTimeMs: number;
}

export class DeadlinesService {
  private readonly deadlineJob: Job<DeadlinePayload>;

  constructor(
    private readonly context: Context,
    private readonly scoring: ScoringService,
    private readonly notifications: ChallengeNotificationsService,
    private readonly matchResults: MatchResultsService,
  ) {
    this.deadlineJob = context.jobs.defineJob('handle-challenge-deadline', async (payload) => {
      if (payload.deadline === 'confirmation') await this.applyMatchDeadlines(payload.challengeId);
      await context.database.runTransaction((transaction) => this.handleDeadline(transaction, payload));
    });
  }

  async scheduleDeadlines(transaction: Transaction, challenge: Challenge): Promise<void> {
    for (const deadline of Object.keys(DEADLINE_GETTERS) as Deadline[]) {
      const payload = createPayload(challenge, deadline);
      const dueDate = new Date(payload.dueTimeMs);
      if (dueDate > this.context.clock.getCurrentDate())
        await this.deadlineJob.enqueue(transaction, payload, dueDate);
    }
  }

  /** Checks again each challenge whose final standings may have been waiting for this match. */
  async handleMatchSettled(transaction: Transaction, { match, participants }: MatchEvent): Promise<void> {
    if (!match.playedAt) return;
    const now = this.context.clock.getCurrentDate();
    const scope: SourceScope = { kind: 'match', sport: match.sport, occurredAt: match.playedAt };
    for (const userId of participants.flatMap((participant) => participant.userId ?? [])) {
      for (const challenge of await listAffectedChallenges(transaction, userId, [scope], 'KEY SHARE')) {
        const isWaiting = challenge.finalizedAt === null && now >= getSubmissionDeadline(challenge);
        if (isWaiting) await this.deadlineJob.enqueue(transaction, createPayload(challenge, 'submission'));
      }
    }
  }

  /** After an outage, due jobs run in any order, so an overdue auto-confirmation may still be waiting. */
  private async applyMatchDeadlines(challengeId: string): Promise<void> {
    const { database } = this.context;
    const challenge = await findChallenge(database, challengeId);
    if (!challenge || challenge.finalizedAt) return;
    for (const matchId of await listUnconfirmedMatchIds(database, challenge))
      await this.matchResults.applyDeadline(matchId);
  }

  private async handleDeadline(
    transaction: Transaction,
    { challengeId, deadline, dueTimeMs }: DeadlinePayload,
  ): Promise<void> {
    const challenge = await lockChallenge(transaction, challengeId);
    if (!challenge || challenge.finalizedAt || DEADLINE_GETTERS[deadline](challenge).getTime() !== dueTimeMs)
      return;

    // After an outage, a reminder about an ended challenge is no longer sent.
    const hasEnded = this.context.clock.getCurrentDate() >= challenge.endsAt;
    const isOneDayLong = challenge.startDate === challenge.endDate;
    if (deadline === 'start' && !hasEnded) await this.notifications.notifyStarted(transaction, challenge);
    if (deadline === 'lastDay' && !hasEnded && !isOneDayLong)
      await this.notifications.notifyDayLeft(transaction, challenge);
    if (
      deadline === 'confirmation' ||
      (deadline === 'submission' && !(await isAwaitingResult(transaction, challenge)))
    ) {
      await this.finalizeChallenge(transaction, challenge);
    }
    this.scoring.emitUpdate(transaction, challengeId);
  }

  private async finalizeChallenge(transaction: Transaction, challenge: Challenge): Promise<void> {
    await updateChallenge(transaction, challenge.id, { finalizedAt: this.context.clock.getCurrentDate() });
    const winners = await markWinners(transaction, challenge.id);
    await this.notifications.notifyFinalResult(transaction, challenge, winners);
  }
}

function createPayload(challenge: Challenge, deadline: Deadline): DeadlinePayload {
  return { challengeId: challenge.id, deadline, dueTimeMs: DEADLINE_GETTERS[deadline](challenge).getTime() };
}

async function isAwaitingResult(transaction: Transaction, challenge: Challenge): Promise<boolean> {
  return (await listUnconfirmedMatchIds(transaction, challenge)).length > 0;
}
