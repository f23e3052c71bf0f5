import { LIMITS } from '@outdo/domain';
import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import type { ActivitiesService } from './activities.service';
import type { ActivityReadsService } from './activity-reads.service';
import {
  activityAnalysisSchema,
  activityChangesSchema,
  activityListQuerySchema,
  activitySchema,
  activitySummarySchema,
  activityTrackSchema,
  activityUploadSchema,
} from './dto/activity.dto';

const recordAction = { access: 'user', params: idParamsSchema } as const;

export function createActivityRoutes(activities: ActivitiesService, reads: ActivityReadsService): Route[] {
  return [
    defineRoute({
      operationId: 'uploadActivity',
      summary: 'Upload a recording. A repeat answers 200 and changes nothing',
      method: 'post',
      path: '/activities',
      access: 'user',
      body: activityUploadSchema,
      maxBodyBytes: LIMITS.activityBodyBytes,
      rateLimit: { name: 'activity-uploads', requestCount: 600, windowS: 3600 },
      response: activitySchema,
      successStatuses: [201, 200],
      handle: async ({ userId, body, response }) => {
        const { activity, isNew } = await activities.uploadActivity(userId, body);
        if (!isNew) response.status(200);
        return activity;
      },
    }),
    defineRoute({
      ...recordAction,
      operationId: 'getActivity',
      summary: 'Read an activity',
      method: 'get',
      path: '/activities/{id}',
      response: activitySchema,
      handle: ({ userId, params }) => reads.getActivity(userId, params.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'updateActivity',
      summary: 'Edit an own activity',
      method: 'patch',
      path: '/activities/{id}',
      body: activityChangesSchema,
      rateLimit: { name: 'activity-edits', requestCount: 600, windowS: 3600 },
      response: activitySchema,
      handle: ({ userId, params, body }) => activities.updateActivity(userId, params.id, body),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'deleteActivity',
      summary: 'Delete an own activity',
      method: 'delete',
      path: '/activities/{id}',
      handle: ({ userId, params }) => activities.deleteActivity(userId, params.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'getActivityTrack',
      summary: "Read an activity's points. Other athletes get neither the route ends nor heart rate",
      method: 'get',
      path: '/activities/{id}/track',
      response: activityTrackSchema,
      handle: ({ userId, params }) => reads.getTrack(userId, params.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'getActivityAnalysis',
      summary: "Read an activity's splits, chart points, best efforts and comparison",
      method: 'get',
      path: '/activities/{id}/analysis',
      response: activityAnalysisSchema,
      handle: ({ userId, params }) => reads.getAnalysis(userId, params.id),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'listActivities',
      summary: "List an athlete's visible activities, newest first",
      method: 'get',
      path: '/users/{id}/activities',
      query: activityListQuerySchema,
      response: createPageSchema(activitySummarySchema),
      handle: ({ userId, params, query }) => reads.listActivities(userId, params.id, query),
    }),
  ];
}
