import { z } from 'zod';
import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema, idSchema } from '../common/schemas';
import type { ChallengeReadsService } from './challenge-reads.service';
import {
  challengeDetailSchema,
  challengeMemberSchema,
  inviteCodeInputSchema,
  inviteeIdsSchema,
  memberListQuerySchema,
} from './dto/challenge.dto';
import type { MembershipsService } from './memberships.service';

const challengeAction = { access: 'user', params: idParamsSchema } as const;
const joinRateLimit = { name: 'challenge-joins', requestCount: 300, windowS: 3600 };

export function createMembershipRoutes(
  memberships: MembershipsService,
  reads: ChallengeReadsService,
): Route[] {
  return [
    defineRoute({
      operationId: 'redeemChallengeInviteCode',
      summary: 'Get access to the challenge of an invite code, without joining it',
      method: 'post',
      path: '/challenges/redeem-code',
      access: 'user',
      body: z.object({ inviteCode: inviteCodeInputSchema }),
      response: challengeDetailSchema,
      rateLimit: joinRateLimit,
      handle: async ({ userId, body }) =>
        reads.getChallenge(userId, await memberships.redeemInviteCode(userId, body.inviteCode)),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'joinChallenge',
      summary: 'Join a challenge, or accept the invitation to it',
      method: 'post',
      path: '/challenges/{id}/join',
      body: z.object({ inviteCode: inviteCodeInputSchema.nullish() }),
      response: challengeDetailSchema,
      rateLimit: joinRateLimit,
      handle: async ({ userId, params, body }) => {
        await memberships.joinChallenge(userId, params.id, body.inviteCode ?? undefined);
        return reads.getChallenge(userId, params.id);
      },
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'leaveChallenge',
      summary: 'Leave a challenge before its end',
      method: 'post',
      path: '/challenges/{id}/leave',
      handle: ({ userId, params }) => memberships.leaveChallenge(userId, params.id),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'inviteToChallenge',
      summary: 'Invite athletes to a joined challenge',
      method: 'post',
      path: '/challenges/{id}/invitations',
      body: z.object({ userIds: inviteeIdsSchema.min(1) }),
      response: z.object({ invitedCount: z.int() }),
      rateLimit: { name: 'challenge-invitations', requestCount: 100, windowS: 3600 },
      handle: ({ userId, params, body }) => memberships.inviteUsers(userId, params.id, body.userIds),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'declineChallenge',
      summary: 'Decline an invitation',
      method: 'post',
      path: '/challenges/{id}/decline',
      handle: ({ userId, params }) => memberships.declineInvitation(userId, params.id),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'listChallengeMembers',
      summary: 'List the participants, or the athletes who have not answered or have declined',
      method: 'get',
      path: '/challenges/{id}/members',
      query: memberListQuerySchema,
      response: createPageSchema(challengeMemberSchema),
      handle: ({ userId, params, query }) => reads.listMembers(userId, params.id, query),
    }),
    defineRoute({
      operationId: 'removeChallengeMember',
      summary: 'Remove a participant, or withdraw an invitation',
      method: 'delete',
      path: '/challenges/{id}/members/{userId}',
      access: 'user',
      params: idParamsSchema.extend({ userId: idSchema }),
      handle: ({ userId, params }) =>
        memberships.removeMember(userId, { challengeId: params.id, userId: params.userId }),
    }),
    defineRoute({
      ...challengeAction,
      operationId: 'setChallengeMuted',
      summary: "Mute or unmute a challenge's notifications",
      method: 'put',
      path: '/challenges/{id}/mute',
      body: z.object({ isMuted: z.boolean() }),
      handle: ({ userId, params, body }) => memberships.setMuted(userId, params.id, body.isMuted),
    }),
  ];
}
