import { createPageSchema, instantPageQuerySchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { challengeImpactSchema, challengeProgressSchema, challengeSourceSchema } from './dto/progress.dto';
import type { ProgressService } from './progress.service';

const recordRead = { method: 'get', access: 'user', params: idParamsSchema } as const;

export function createProgressRoutes(progress: ProgressService): Route[] {
  return [
    defineRoute({
      ...recordRead,
      operationId: 'getChallengeProgress',
      summary: 'Read the own value day by day, beside that of the best other participant',
      path: '/challenges/{id}/progress',
      response: challengeProgressSchema,
      handle: ({ userId, params }) => progress.getProgress(userId, params.id),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'listChallengeSources',
      summary: 'List the own activities or matches in the window, each counted or with the reason why not',
      path: '/challenges/{id}/sources',
      query: instantPageQuerySchema,
      response: createPageSchema(challengeSourceSchema),
      handle: ({ userId, params, query }) => progress.listSources(userId, params.id, query.cursor),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'listActivityChallengeImpacts',
      summary: 'List what an own activity did in each joined challenge',
      path: '/me/activities/{id}/challenges',
      response: createPageSchema(challengeImpactSchema),
      handle: ({ userId, params }) => progress.listImpacts(userId, 'activity', params.id),
    }),
    defineRoute({
      ...recordRead,
      operationId: 'listMatchChallengeImpacts',
      summary: 'List what an own match did in each joined challenge',
      path: '/me/matches/{id}/challenges',
      response: createPageSchema(challengeImpactSchema),
      handle: ({ userId, params }) => progress.listImpacts(userId, 'match', params.id),
    }),
  ];
}
