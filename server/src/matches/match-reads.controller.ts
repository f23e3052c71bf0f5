import { renderHtmlPage } from '../common/html-page';
import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import {
  activeMatchQuerySchema,
  matchHistoryQuerySchema,
  publicMatchQuerySchema,
} from './dto/match-input.dto';
import { matchSchema, recentOpponentSchema } from './dto/match.dto';
import type { MatchListsService } from './match-lists.service';
import type { MatchesService } from './matches.service';

const matchList = { method: 'get', access: 'user', response: createPageSchema(matchSchema) } as const;

export function createMatchReadRoutes(matches: MatchesService, lists: MatchListsService): Route[] {
  return [
    defineRoute({
      operationId: 'getMatch',
      summary: 'Get a match',
      method: 'get',
      path: '/matches/{id}',
      access: 'user',
      params: idParamsSchema,
      response: matchSchema,
      handle: ({ userId, params }) => matches.getMatch(userId, params.id),
    }),
    defineRoute({
      ...matchList,
      operationId: 'listActiveMatches',
      summary: 'List the own matches that are not settled, earliest first',
      path: '/matches',
      query: activeMatchQuerySchema,
      handle: ({ userId, query }) => lists.listActiveMatches(userId, query),
    }),
    defineRoute({
      ...matchList,
      operationId: 'listPublicMatches',
      summary: 'List the public matches with a vacancy, earliest first',
      path: '/public-matches',
      query: publicMatchQuerySchema,
      handle: ({ userId, query }) => lists.listPublicMatches(userId, query),
    }),
    defineRoute({
      ...matchList,
      operationId: 'listMatchHistory',
      summary: "List an athlete's visible results, newest first",
      path: '/users/{id}/matches',
      params: idParamsSchema,
      query: matchHistoryQuerySchema,
      handle: ({ userId, params, query }) => lists.listMatchHistory(userId, params.id, query),
    }),
    defineRoute({
      operationId: 'listRecentOpponents',
      summary: 'List the most recent opponents',
      method: 'get',
      path: '/me/recent-opponents',
      access: 'user',
      response: createPageSchema(recentOpponentSchema),
      handle: ({ userId }) => lists.listRecentOpponents(userId),
    }),
    defineRoute({
      operationId: 'getMatchSharePage',
      summary: 'Show the page behind the link of a public match',
      method: 'get',
      path: '/matches/{id}/share',
      access: 'public',
      params: idParamsSchema,
      rawContentType: 'text/html',
      handle: async ({ params, response }) => {
        response.send(renderHtmlPage(await lists.getSharePage(params.id)));
      },
    }),
  ];
}
