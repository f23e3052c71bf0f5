import { BOOKING_STATES, CANCELLATION_SOURCES, VENUE_LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { instantPageQuerySchema } from '../../common/pagination';
import { createTextSchema, instantSchema, sportSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';
import { slotSchema } from './slot.dto';

export const cancellationSchema = z.object({
  reason: createTextSchema(VENUE_LIMITS.reasonLength)
    .min(1)
    .optional()
    .describe('Required when a manager cancels; the athlete receives it'),
});

export const bookingQuerySchema = instantPageQuerySchema.extend({
  scope: z.enum(['upcoming', 'past']).default('upcoming').describe('`past` includes cancelled bookings'),
});

export const bookingSchema = z
  .object({
    id: z.string(),
    slotId: z.string(),
    userId: z.string(),
    state: z.enum(BOOKING_STATES),
    cancellationSource: z.enum(CANCELLATION_SOURCES).nullable(),
    cancellationReason: z.string().nullable(),
    createdAt: instantSchema,
    courtName: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    venue: z.object({
      id: z.string(),
      name: z.string(),
      address: z.string(),
      timeZone: z.string(),
      sports: z.array(sportSchema),
    }),
    user: userSummarySchema.nullable().describe('Null if the athlete is hidden from the viewer'),
  })
  .meta({ id: 'Booking' });

export const scheduledSlotSchema = slotSchema
  .extend({ bookings: z.array(bookingSchema) })
  .meta({ id: 'ScheduledSlot' });

export type BookingQuery = z.infer<typeof bookingQuerySchema>;
export type BookingDto = z.infer<typeof bookingSchema>;
export type ScheduledSlot = z.infer<typeof scheduledSlotSchema>;
