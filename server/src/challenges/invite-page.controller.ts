import { z } from 'zod';
import { renderHtmlPage } from '../common/html-page';
import { defineRoute, type Route } from '../common/route';
import { inviteCodeInputSchema } from './dto/challenge.dto';
import type { InvitePageService } from './invite-page.service';

const EXPIRED_PAGE = {
  title: 'This link no longer works',
  paragraphs: ['The challenge was cancelled, or it has a new link. Ask whoever invited you.'],
};

export function createInvitePageRoute(invitePages: InvitePageService): Route {
  return defineRoute({
    operationId: 'getChallengeInvitePage',
    summary: 'Show the page behind an invite link, which opens the app',
    method: 'get',
    path: '/c/{inviteCode}',
    access: 'public',
    params: z.object({ inviteCode: inviteCodeInputSchema }),
    rawContentType: 'text/html',
    rateLimit: { name: 'challenge-invite-pages', requestCount: 600, windowS: 3600 },
    handle: async ({ params, response }) => {
      const page = await invitePages.findInvitePage(params.inviteCode);
      response
        .status(page ? 200 : 404)
        .type('html')
        .send(renderHtmlPage(page ?? EXPIRED_PAGE));
    },
  });
}
