import { z } from 'zod';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema, idSchema } from '../common/schemas';
import {
  disputeSchema,
  matchChangesSchema,
  newMatchSchema,
  resultSubmissionSchema,
  teamIndexSchema,
  timeProposalSchema,
} from './dto/match-input.dto';
import { matchSchema } from './dto/match.dto';
import type { MatchParticipationService } from './match-participation.service';
import type { MatchResultsService } from './match-results.service';
import type { MatchSchedulingService } from './match-scheduling.service';
import type { MatchesService } from './matches.service';

const INVITATION_RATE_LIMIT = { name: 'match invitations', requestCount: 300, windowS: 3600 };
const matchAction = {
  method: 'post',
  access: 'user',
  params: idParamsSchema,
  rateLimit: { name: 'match changes', requestCount: 1000, windowS: 3600 },
} as const;

/** Returns a handler that runs an action and responds with the changed match. */
function createActionHandler(matches: MatchesService) {
  return <Body>(runAction: (userId: string, matchId: string, body: Body) => Promise<void>) =>
    async ({ userId, params, body }: { userId: string; params: { id: string }; body: Body }) => {
      await runAction(userId, params.id, body);
      return matches.getMatch(userId, params.id);
    };
}

export function createMatchSchedulingRoutes(
  matches: MatchesService,
  scheduling: MatchSchedulingService,
): Route[] {
  const respondAfter = createActionHandler(matches);
  return [
    defineRoute({
      operationId: 'createMatch',
      summary: 'Create a match and invite its members',
      method: 'post',
      path: '/matches',
      access: 'user',
      rateLimit: INVITATION_RATE_LIMIT,
      body: newMatchSchema,
      response: matchSchema,
      successStatuses: [201],
      handle: async ({ userId, body }) =>
        matches.getMatch(userId, await scheduling.createMatch(userId, body)),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'editMatch',
      summary: 'Change the date, location or note',
      method: 'patch',
      path: '/matches/{id}',
      body: matchChangesSchema,
      response: matchSchema,
      handle: respondAfter((userId, matchId, changes) => scheduling.editMatch(userId, matchId, changes)),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'cancelMatch',
      summary: 'Cancel a match that has no result',
      path: '/matches/{id}/cancel',
      response: matchSchema,
      handle: respondAfter((userId, matchId) => scheduling.cancelMatch(userId, matchId)),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'proposeMatchTime',
      summary: 'Propose another time to the organiser',
      path: '/matches/{id}/proposal',
      body: timeProposalSchema,
      response: matchSchema,
      handle: respondAfter((userId, matchId, { scheduledAt }) =>
        scheduling.proposeTime(userId, matchId, scheduledAt),
      ),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'acceptMatchProposal',
      summary: 'Move the match to the proposed time',
      path: '/matches/{id}/proposal/accept',
      response: matchSchema,
      handle: respondAfter((userId, matchId) => scheduling.answerProposal(userId, matchId, 'accept')),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'declineMatchProposal',
      summary: 'Keep the scheduled time',
      path: '/matches/{id}/proposal/decline',
      response: matchSchema,
      handle: respondAfter((userId, matchId) => scheduling.answerProposal(userId, matchId, 'decline')),
    }),
  ];
}

export function createMatchParticipationRoutes(
  matches: MatchesService,
  participation: MatchParticipationService,
): Route[] {
  const respondAfter = createActionHandler(matches);
  const teamSelectionSchema = z.object({
    teamIndex: teamIndexSchema.optional().describe('Default: the smallest team'),
  });
  return [
    defineRoute({
      ...matchAction,
      operationId: 'acceptMatch',
      summary: 'Accept an invitation',
      path: '/matches/{id}/accept',
      response: matchSchema,
      handle: respondAfter((userId, matchId) => participation.acceptInvitation(userId, matchId)),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'joinMatch',
      summary: 'Join a public match',
      path: '/matches/{id}/join',
      body: teamSelectionSchema,
      response: matchSchema,
      handle: respondAfter((userId, matchId, { teamIndex }) =>
        participation.joinMatch(userId, matchId, teamIndex),
      ),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'leaveMatch',
      summary: 'Leave a match, or decline the invitation',
      path: '/matches/{id}/leave',
      handle: ({ userId, params }) => participation.leaveMatch(userId, params.id),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'inviteMatchParticipant',
      summary: 'Invite an athlete to a vacancy',
      path: '/matches/{id}/participants',
      rateLimit: INVITATION_RATE_LIMIT,
      body: teamSelectionSchema.extend({ userId: idSchema }),
      response: matchSchema,
      handle: respondAfter((userId, matchId, invitee) => participation.inviteUser(userId, matchId, invitee)),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'removeMatchParticipant',
      summary: 'Remove a participant',
      method: 'delete',
      path: '/matches/{id}/participants/{userId}',
      params: idParamsSchema.extend({ userId: idSchema }),
      handle: ({ userId, params }) => participation.removeParticipant(userId, params.id, params.userId),
    }),
  ];
}

export function createMatchResultRoutes(matches: MatchesService, results: MatchResultsService): Route[] {
  const respondAfter = createActionHandler(matches);
  return [
    defineRoute({
      ...matchAction,
      operationId: 'submitMatchResult',
      summary: 'Submit a result, or correct a disputed one',
      path: '/matches/{id}/result',
      body: resultSubmissionSchema,
      response: matchSchema,
      handle: respondAfter((userId, matchId, submission) =>
        results.submitResult(userId, matchId, submission),
      ),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'confirmMatchResult',
      summary: "Approve the other side's result",
      path: '/matches/{id}/confirm',
      response: matchSchema,
      handle: respondAfter((userId, matchId) => results.confirmResult(userId, matchId)),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'disputeMatchResult',
      summary: "Dispute the other side's result",
      path: '/matches/{id}/dispute',
      body: disputeSchema,
      response: matchSchema,
      handle: respondAfter((userId, matchId, { reason }) =>
        results.disputeResult(userId, matchId, reason ?? null),
      ),
    }),
    defineRoute({
      ...matchAction,
      operationId: 'denyMatchResult',
      summary: 'Cancel a result for a match that the own side never accepted',
      path: '/matches/{id}/deny',
      response: matchSchema,
      handle: respondAfter((userId, matchId) => results.denyResult(userId, matchId)),
    }),
  ];
}
