import { randomUUID } from 'node:crypto';
import { calculateTeamResults, findScoreError, type ScoreSubmission } from '@outdo/domain';
import type { Context } from '../common/context';
import { ValidationError } from '../common/errors';
import type { Job } from '../common/job-queue';
import type { ResultSubmission } from './dto/match-input.dto';
import {
  calculateAutoConfirmationDate,
  calculateDisputeExpiryDate,
  findParticipant,
  getResponseDeadline,
  listSubmitterOpponents,
  listTeamMembers,
  listUserIds,
  NO_PROPOSAL,
} from './match-state';
import { markAccepted, markSubmitted, updateMatch } from './match-writes.repository';
import type { MatchRow } from './match.sql';
import type { MatchesService } from './matches.service';

/** Takes a result from submission through approval, dispute or timeout. */
export class MatchResultsService {
  private readonly deadlineJob: Job<{ matchId: string }>;

  constructor(
    private readonly context: Context,
    private readonly matches: MatchesService,
  ) {
    this.deadlineJob = context.jobs.defineJob('apply-match-deadline', ({ matchId }) =>
      this.applyDeadline(matchId),
    );
  }

  submitResult(userId: string, matchId: string, input: ResultSubmission): Promise<void> {
    return this.matches.runAction(userId, matchId, 'submitResult', async (transaction, match) => {
      const now = this.context.clock.getCurrentDate();
      const submission = parseSubmission(match, input);
      const winnerIndex = calculateTeamResults(match, submission).indexOf('win');
      const submitterTeamIndex = findParticipant(match, userId)?.teamIndex ?? null;
      await markSubmitted(transaction, matchId, userId);
      await updateMatch(transaction, matchId, {
        ...submission,
        state: 'submitted',
        winnerTeamIndex: winnerIndex >= 0 ? winnerIndex : null,
        playedAt: match.playedAt ?? (match.scheduledAt < now ? match.scheduledAt : now),
        submittedBy: userId,
        submitterTeamIndex,
        submittedAt: now,
        firstSubmittedAt: match.firstSubmittedAt ?? now,
        disputedBy: null,
        disputedAt: null,
        disputeReason: null,
        ...NO_PROPOSAL,
      });
      await this.deadlineJob.enqueue(transaction, { matchId }, calculateAutoConfirmationDate(now));

      const request = {
        type: 'matchResultSubmitted',
        userIds: listUserIds(listSubmitterOpponents({ ...match, submitterTeamIndex })),
        deduplicationKey: randomUUID(),
      } as const;
      // A block suppresses the named request. The anonymous one then reaches only those who missed it.
      return [{ ...request, actorId: userId }, request];
    });
  }

  confirmResult(userId: string, matchId: string): Promise<void> {
    return this.matches.runAction(userId, matchId, 'confirm', async (transaction, match) => {
      await markAccepted(transaction, matchId, userId);
      await this.matches.markConfirmed(transaction, match, true);
      return [{ type: 'matchResultConfirmed', actorId: userId }];
    });
  }

  disputeResult(userId: string, matchId: string, disputeReason: string | null): Promise<void> {
    return this.matches.runAction(userId, matchId, 'dispute', async (transaction) => {
      const disputedAt = this.context.clock.getCurrentDate();
      await updateMatch(transaction, matchId, {
        state: 'disputed',
        disputedBy: userId,
        disputedAt,
        disputeReason,
      });
      await this.deadlineJob.enqueue(transaction, { matchId }, calculateDisputeExpiryDate(disputedAt));
      return [{ type: 'matchResultDisputed', actorId: userId }];
    });
  }

  /** Cancels a match that the user's side never accepted. */
  denyResult(userId: string, matchId: string): Promise<void> {
    return this.matches.runAction(userId, matchId, 'deny', async (transaction, match) => {
      await this.matches.markCancelled(transaction, match, 'denied');
      return [{ type: 'matchResultDenied', actorId: userId }];
    });
  }

  /** Confirms an unanswered result or cancels an expired dispute. Does nothing before the current deadline. */
  applyDeadline(matchId: string): Promise<void> {
    const isOverdue = (match: MatchRow) => {
      const deadline = getResponseDeadline(match);
      return deadline !== null && deadline <= this.context.clock.getCurrentDate();
    };
    return this.context.database.runTransaction((transaction) =>
      this.matches.runSystemChange(transaction, matchId, isOverdue, async (_transaction, match) => {
        if (match.state === 'disputed') {
          await this.matches.markCancelled(transaction, match, 'disputeExpired');
          return [{ type: 'matchCancelled' }];
        }
        const isVerified = listSubmitterOpponents(match).some(({ hasAccepted }) => hasAccepted);
        await this.matches.markConfirmed(transaction, match, isVerified);
        return [{ type: 'matchResultAutoConfirmed' }];
      }),
    );
  }
}

function parseSubmission(
  match: MatchRow,
  { score, outcome, winnerTeamIndex }: ResultSubmission,
): ScoreSubmission {
  const teamCount = match.teamNames.length;
  if (score.length > 0 && score.length !== teamCount) {
    throw new ValidationError({ score: `must have ${teamCount} elements, one per team` });
  }
  const periods = match.teamNames.map((_name, teamIndex) => score[teamIndex]?.periods ?? []);
  const submission = { periods, outcome, winnerTeamIndex };
  const error = findScoreError(match, submission);
  if (error) {
    const field = error.code === 'missingWinner' ? 'winnerTeamIndex' : 'score';
    throw new ValidationError({ [field]: error.message }, 'invalid_score');
  }
  const scoresEmptyTeam = calculateTeamResults(match, submission).some(
    (result, teamIndex) =>
      listTeamMembers(match, teamIndex).length === 0 && (result === 'win' || periods[teamIndex]?.length),
  );
  if (scoresEmptyTeam)
    throw new ValidationError({ score: 'must give no periods and no win to a team without members' });
  return submission;
}
