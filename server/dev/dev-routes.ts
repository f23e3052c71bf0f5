import { z } from 'zod';
import type { Context } from '../src/common/context';
import { defineRoute, type Route } from '../src/common/route';
import type { DevDependencies } from './dev-dependencies';
import { runDueJobs } from './run-due-jobs';

export function createDevRoutes(context: Context, { outbox, clock }: DevDependencies): Route[] {
  return [
    defineRoute({
      operationId: 'listSentMessages',
      summary: 'List the mail and SMS that the server sent, newest first',
      method: 'get',
      path: '/dev/outbox',
      access: 'public',
      response: z.array(z.object({ to: z.string(), subject: z.string().optional(), text: z.string() })),
      handle: () => Promise.resolve(outbox.messages.toReversed()),
    }),
    defineRoute({
      operationId: 'setClockOffset',
      summary: 'Shift the server clock and run the jobs that become due',
      method: 'post',
      path: '/dev/clock',
      access: 'public',
      body: z.object({ offsetMs: z.int() }),
      handle: async ({ body }) => {
        clock.offsetMs = body.offsetMs;
        await runDueJobs(context);
      },
    }),
  ];
}
