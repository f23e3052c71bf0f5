import { z } from 'zod';
import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { athleteSchema, followStateSchema } from '../users/dto/user.dto';
import type { FollowsService } from './follows.service';

const athleteAction = { access: 'user', params: idParamsSchema } as const;
const athleteList = {
  method: 'get',
  access: 'user',
  query: instantPageQuerySchema,
  response: createPageSchema(athleteSchema),
} as const;

export function createFollowRoutes(follows: FollowsService): Route[] {
  return [
    defineRoute({
      ...athleteAction,
      operationId: 'followUser',
      summary: 'Follow an athlete, or ask to',
      method: 'put',
      path: '/users/{id}/follow',
      rateLimit: { name: 'follows', requestCount: 1500, windowS: 3600 },
      response: z.object({ followState: followStateSchema }),
      handle: async ({ userId, params }) => ({ followState: await follows.followUser(userId, params.id) }),
    }),
    defineRoute({
      ...athleteAction,
      operationId: 'unfollowUser',
      summary: 'Stop following an athlete, or withdraw the request',
      method: 'delete',
      path: '/users/{id}/follow',
      handle: ({ userId, params }) => follows.endFollow({ followerId: userId, followeeId: params.id }),
    }),
    defineRoute({
      ...athleteAction,
      operationId: 'approveFollower',
      summary: 'Approve a follow request',
      method: 'put',
      path: '/me/followers/{id}',
      handle: ({ userId, params }) => follows.approveRequest({ followerId: params.id, followeeId: userId }),
    }),
    defineRoute({
      ...athleteAction,
      operationId: 'removeFollower',
      summary: 'Remove a follower, or decline the request',
      method: 'delete',
      path: '/me/followers/{id}',
      handle: ({ userId, params }) => follows.endFollow({ followerId: params.id, followeeId: userId }),
    }),
    defineRoute({
      ...athleteAction,
      operationId: 'blockUser',
      summary: 'Block an athlete',
      method: 'put',
      path: '/users/{id}/block',
      handle: ({ userId, params }) => follows.blockUser(userId, params.id),
    }),
    defineRoute({
      ...athleteAction,
      operationId: 'unblockUser',
      summary: 'Unblock an athlete',
      method: 'delete',
      path: '/users/{id}/block',
      handle: ({ userId, params }) => follows.unblockUser(userId, params.id),
    }),
    defineRoute({
      ...athleteList,
      operationId: 'listFollowers',
      summary: "List an athlete's followers",
      path: '/users/{id}/followers',
      params: idParamsSchema,
      handle: ({ userId, params, query }) =>
        follows.listAthletes(userId, params.id, 'followers', query.cursor),
    }),
    defineRoute({
      ...athleteList,
      operationId: 'listFollowing',
      summary: 'List whom an athlete follows',
      path: '/users/{id}/following',
      params: idParamsSchema,
      handle: ({ userId, params, query }) =>
        follows.listAthletes(userId, params.id, 'following', query.cursor),
    }),
    defineRoute({
      ...athleteList,
      operationId: 'listFollowRequests',
      summary: 'List the unanswered follow requests',
      path: '/me/follow-requests',
      handle: ({ userId, query }) => follows.listAthletes(userId, userId, 'requests', query.cursor),
    }),
    defineRoute({
      ...athleteList,
      operationId: 'listBlockedUsers',
      summary: 'List the blocked athletes',
      path: '/me/blocks',
      handle: ({ userId, query }) => follows.listAthletes(userId, userId, 'blocked', query.cursor),
    }),
  ];
}
