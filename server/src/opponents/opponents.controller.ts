import { z } from 'zod';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema, sportSchema } from '../common/schemas';
import { headToHeadSchema, opponentSearchSchema, suggestionPageSchema } from './dto/opponent.dto';
import type { HeadToHeadService } from './head-to-head.service';
import type { SkipsService } from './skips.service';
import type { SuggestionsService } from './suggestions.service';

interface OpponentServices {
  suggestions: SuggestionsService;
  skips: SkipsService;
  headToHead: HeadToHeadService;
}

export function createOpponentRoutes({ suggestions, skips, headToHead }: OpponentServices): Route[] {
  return [
    defineRoute({
      operationId: 'listOpponents',
      summary: 'List suggested opponents in a sport, best first',
      method: 'get',
      path: '/opponents',
      access: 'user',
      query: opponentSearchSchema,
      response: suggestionPageSchema,
      handle: ({ userId, query }) => suggestions.listSuggestions(userId, query),
    }),
    defineRoute({
      operationId: 'skipOpponent',
      summary: 'Hide an athlete from the suggestions for 30 days',
      method: 'put',
      path: '/opponents/{id}/skip',
      access: 'user',
      params: idParamsSchema,
      rateLimit: { name: 'opponentSkips', requestCount: 3000, windowS: 3600 },
      handle: ({ userId, params }) => skips.skipUser(userId, params.id),
    }),
    defineRoute({
      operationId: 'undoOpponentSkip',
      summary: 'Suggest a skipped athlete again',
      method: 'delete',
      path: '/opponents/{id}/skip',
      access: 'user',
      params: idParamsSchema,
      handle: ({ userId, params }) => skips.undoSkip(userId, params.id),
    }),
    defineRoute({
      operationId: 'undoOpponentSkips',
      summary: 'Suggest every skipped athlete of a sport again',
      method: 'delete',
      path: '/opponents/skips',
      access: 'user',
      query: z.object({ sport: sportSchema }),
      handle: ({ userId, query }) => skips.undoSportSkips(userId, query.sport),
    }),
    defineRoute({
      operationId: 'getHeadToHead',
      summary: "Get the viewer's record and ratings against an athlete",
      method: 'get',
      path: '/users/{id}/head-to-head',
      access: 'user',
      params: idParamsSchema,
      response: headToHeadSchema,
      handle: ({ userId, params }) => headToHead.getHeadToHead(userId, params.id),
    }),
  ];
}
