import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { leaderboardPageSchema, leaderboardQuerySchema } from '../leaderboards/dto/leaderboard.dto';
import type { ChallengeReadsService } from './challenge-reads.service';
import type { ChallengesService } from './challenges.service';
import {
  challengeChangesSchema,
  challengeDetailSchema,
  challengeListQuerySchema,
  challengeSchema,
  newChallengeSchema,
} from './dto/challenge.dto';

const challengeAction = { access: 'user', params: idParamsSchema } as const;
const writeRateLimit = { name: 'challenge-writes', requestCount: 200, windowS: 3600 };

export function createChallengeRoutes(challenges: ChallengesService, reads: ChallengeReadsService): Route[] {
  return [
    defineRoute({
      operationId: 'listChallenges',
      summary: 'List the own challenges and invitations, or the public challenges that are open to join',
      method: 'get',
      path: '/challenges',
      access: 'user',
      query: challengeListQuerySchema,
      response: createPageSchema(challengeSchema),
      handle: ({ userId, query }) => reads.listChallenges(userId, query),
    }),
    defineRoute({
      operationId: 'createChallenge',
      summary: 'Create a challenge and join it',
      method: 'post',
      path: '/challenges',
      access: 'user',
      body: newChallengeSchema,
      response: challengeDetailSchema,
      successStatuses: [201],
      rateLimit: writeRateLimit,
      handle: async ({ userId, body }) =>
        reads.getChallenge(userId, await challenges.createChallenge(userId, body)),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'getChallenge',
      summary: 'Read a challenge',
      method: 'get',
      path: '/challenges/{id}',
      response: challengeDetailSchema,
      handle: ({ userId, params }) => reads.getChallenge(userId, params.id),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'updateChallenge',
      summary: 'Edit the title and description, or before the start the rules',
      method: 'patch',
      path: '/challenges/{id}',
      body: challengeChangesSchema,
      response: challengeDetailSchema,
      rateLimit: writeRateLimit,
      handle: async ({ userId, params, body }) => {
        await challenges.updateChallenge(userId, params.id, body);
        return reads.getChallenge(userId, params.id);
      },
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'cancelChallenge',
      summary: 'Cancel a challenge before its end',
      method: 'delete',
      path: '/challenges/{id}',
      handle: ({ userId, params }) => challenges.cancelChallenge(userId, params.id),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'replaceChallengeInviteCode',
      summary: 'Replace the invite code, which ends the previous code and link',
      method: 'post',
      path: '/challenges/{id}/invite-code',
      response: challengeDetailSchema,
      rateLimit: writeRateLimit,
      handle: async ({ userId, params }) => {
        await challenges.replaceInviteCode(userId, params.id);
        return reads.getChallenge(userId, params.id);
      },
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'getChallengeLeaderboard',
      summary: "Read a page of a challenge's leaderboard",
      method: 'get',
      path: '/challenges/{id}/leaderboard',
      query: leaderboardQuerySchema,
      response: leaderboardPageSchema,
      handle: ({ userId, params, query }) => reads.getLeaderboard(userId, params.id, query),
    }),
  ];
}
