import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { leaderboardPageSchema, leaderboardQuerySchema } from '../leaderboards/dto/leaderboard.dto';
import {
  activityEffortSchema,
  nearbySegmentQuerySchema,
  nearbySegmentSchema,
  newSegmentSchema,
  ownEffortSchema,
  segmentSchema,
} from './dto/segment.dto';
import type { SegmentsService } from './segments.service';

const recordRead = { method: 'get', access: 'user', params: idParamsSchema } as const;

export function createSegmentRoutes(segments: SegmentsService): Route[] {
  return [
    defineRoute({
      operationId: 'createSegment',
      summary: 'Cut a public segment out of an own activity',
      method: 'post',
      path: '/segments',
      access: 'user',
      body: newSegmentSchema,
      rateLimit: { name: 'segments', requestCount: 100, windowS: 3600 },
      response: segmentSchema,
      successStatuses: [201],
      handle: ({ userId, body }) => segments.createSegment(userId, body),
    }),
    defineRoute({
      operationId: 'listNearbySegments',
      summary: 'List the segments that start within 10 km, nearest first',
      method: 'get',
      path: '/segments',
      access: 'user',
      query: nearbySegmentQuerySchema,
      response: createPageSchema(nearbySegmentSchema),
      handle: ({ userId, query }) => segments.listNearbySegments(userId, query),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'getSegment',
      summary: 'Read a segment',
      path: '/segments/{id}',
      response: segmentSchema,
      handle: ({ userId, params }) => segments.getSegment(userId, params.id),
    }),
    defineRoute({
      operationId: 'deleteSegment',
      summary: 'Delete an own segment with its efforts',
      method: 'delete',
      path: '/segments/{id}',
      access: 'user',
      params: idParamsSchema,
      handle: ({ userId, params }) => segments.deleteSegment(userId, params.id),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'getSegmentLeaderboard',
      summary: "Read each athlete's best time in seconds, from public activities",
      path: '/segments/{id}/leaderboard',
      query: leaderboardQuerySchema,
      response: leaderboardPageSchema,
      handle: ({ userId, params, query }) => segments.getLeaderboard(userId, params.id, query),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'listOwnSegmentEfforts',
      summary: 'List the own efforts on a segment, newest first',
      path: '/segments/{id}/efforts',
      query: instantPageQuerySchema,
      response: createPageSchema(ownEffortSchema),
      handle: ({ userId, params, query }) => segments.listOwnEfforts(userId, params.id, query.cursor),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'listActivitySegmentEfforts',
      summary: "List an activity's efforts in their order; not paged",
      path: '/activities/{id}/efforts',
      response: createPageSchema(activityEffortSchema),
      handle: async ({ userId, params }) => ({
        items: await segments.listActivityEfforts(userId, params.id),
        nextCursor: null,
      }),
    }),
  ];
}
