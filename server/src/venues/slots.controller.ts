import { z } from 'zod';
import { createPageSchema, type Page } from '../common/pagination';
import { defineRoute, type Route } from '../common/route';
import { idParamsSchema } from '../common/schemas';
import { cancellationSchema, scheduledSlotSchema } from './dto/booking.dto';
import {
  calendarSlotSchema,
  dayQuerySchema,
  newSlotSchema,
  plannedSlotSchema,
  slotPatternSchema,
  slotSchema,
} from './dto/slot.dto';
import type { SlotsService } from './slots.service';

const recordAction = { access: 'user', params: idParamsSchema } as const;
const creationRateLimit = { name: 'slots', requestCount: 2000, windowS: 3600 };

const toSinglePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

export function createSlotRoutes(slots: SlotsService): Route[] {
  return [
    defineRoute({
      ...recordAction,
      operationId: 'listSlots',
      summary: "List a day's slots that have not started, in one page",
      method: 'get',
      path: '/venues/{id}/slots',
      query: dayQuerySchema,
      response: createPageSchema(calendarSlotSchema),
      handle: async ({ userId, params, query }) =>
        toSinglePage(await slots.listCalendarSlots(userId, params.id, query.date)),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'listSlotAlternatives',
      summary: 'List the three free slots that start closest to a slot',
      method: 'get',
      path: '/slots/{id}/alternatives',
      response: createPageSchema(calendarSlotSchema),
      handle: async ({ userId, params }) => toSinglePage(await slots.listAlternatives(userId, params.id)),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'getVenueSchedule',
      summary: "List a day's slots with their bookings, in one page, as the venue's manager",
      method: 'get',
      path: '/venues/{id}/schedule',
      query: dayQuerySchema,
      response: createPageSchema(scheduledSlotSchema),
      handle: async ({ userId, params, query }) =>
        toSinglePage(await slots.getDaySchedule(userId, params.id, query.date)),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'createSlot',
      summary: "Create a slot, as the venue's manager",
      method: 'post',
      path: '/venues/{id}/slots',
      rateLimit: creationRateLimit,
      body: newSlotSchema,
      response: slotSchema,
      successStatuses: [201],
      handle: ({ userId, params, body }) => slots.createSlot(userId, params.id, body),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'previewSlotPattern',
      summary: "List the slots that a weekly pattern would create, as the venue's manager",
      method: 'post',
      path: '/venues/{id}/slot-patterns/preview',
      rateLimit: { ...creationRateLimit, name: 'slot-previews' },
      body: slotPatternSchema,
      response: createPageSchema(plannedSlotSchema),
      handle: async ({ userId, params, body }) =>
        toSinglePage(await slots.previewPattern(userId, params.id, body)),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'createSlotPattern',
      summary: "Create the slots of a weekly pattern, as the venue's manager",
      method: 'post',
      path: '/venues/{id}/slot-patterns',
      rateLimit: { name: 'slot-patterns', requestCount: 200, windowS: 3600 },
      body: slotPatternSchema,
      response: z.object({ createdCount: z.int(), skippedCount: z.int() }),
      successStatuses: [201],
      handle: ({ userId, params, body }) => slots.createPattern(userId, params.id, body),
    }),
    defineRoute({
      ...recordAction,
      operationId: 'removeSlot',
      summary: "Remove a slot and cancel its bookings, as the venue's manager",
      method: 'post',
      path: '/slots/{id}/remove',
      body: cancellationSchema,
      handle: ({ userId, params, body }) => slots.removeSlot(userId, params.id, body.reason),
    }),
  ];
}
