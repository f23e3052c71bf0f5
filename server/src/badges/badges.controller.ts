import { z } from 'zod';
import { createPageSchema } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { renderBadgeIcon } from './badge-icon';
import type { BadgesService } from './badges.service';
import { badgeSchema } from './dto/badge.dto';

export function createBadgeRoutes(badges: BadgesService): Route[] {
  return [
    defineRoute({
      operationId: 'listBadges',
      summary: "List all of an athlete's locked and unlocked badges, on one page",
      method: 'get',
      path: '/users/{id}/badges',
      access: 'user',
      params: idParamsSchema,
      response: createPageSchema(badgeSchema),
      handle: async ({ userId, params }) => ({
        items: await badges.listBadges(userId, params.id),
        nextCursor: null,
      }),
    }),
    defineRoute({
      operationId: 'getBadgeIcon',
      summary: "Read a badge's emblem",
      method: 'get',
      path: '/badges/{id}/icon',
      access: 'public',
      params: z.object({ id: z.string() }),
      rawContentType: 'image/svg+xml',
      handle: ({ params, response }) => {
        const icon = renderBadgeIcon(params.id);
        response.type('svg').set('Cross-Origin-Resource-Policy', 'cross-origin').send(icon);
        return Promise.resolve();
      },
    }),
  ];
}
