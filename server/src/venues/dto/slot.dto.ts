import { MINUTES_PER_DAY, VENUE_LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { MINUTE_MS } from '../../common/clock';
import { createTextSchema, instantInputSchema, instantSchema } from '../../common/schemas';
import { timeOfDaySchema, weekdaySchema } from './venue.dto';

const { minSlotDurationMin, maxSlotDurationMin } = VENUE_LIMITS;

const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '3000', 'must be from 1970 to 2999')
  .describe("YYYY-MM-DD in the venue's time zone");

const courtFields = {
  courtName: createTextSchema(VENUE_LIMITS.courtNameLength).min(1),
  capacity: z.int().min(1).max(VENUE_LIMITS.slotCapacity),
};

export const dayQuerySchema = z.object({ date: localDateSchema });

export const newSlotSchema = z
  .object({ ...courtFields, startsAt: instantInputSchema, endsAt: instantInputSchema })
  .refine(
    ({ startsAt, endsAt }) => {
      const durationMin = (endsAt.getTime() - startsAt.getTime()) / MINUTE_MS;
      return durationMin >= minSlotDurationMin && durationMin <= maxSlotDurationMin;
    },
    {
      path: ['endsAt'],
      message: `must be ${minSlotDurationMin} to ${maxSlotDurationMin} minutes after startsAt`,
      when: ({ issues }) => issues.length === 0,
    },
  )
  .meta({ id: 'NewSlot' });

export const slotPatternSchema = z
  .object({
    ...courtFields,
    startDate: localDateSchema,
    weekCount: z.int().min(1).max(VENUE_LIMITS.patternWeekCount),
    weekdays: z.array(weekdaySchema).min(1).max(7),
    startTime: timeOfDaySchema,
    durationMin: z.int().min(minSlotDurationMin).max(maxSlotDurationMin),
    dailySlotCount: z
      .int()
      .min(1)
      .max(VENUE_LIMITS.patternDailySlotCount)
      .describe('The number of consecutive slots from startTime'),
  })
  .refine(({ durationMin, dailySlotCount }) => durationMin * dailySlotCount <= MINUTES_PER_DAY, {
    path: ['dailySlotCount'],
    message: `multiplied by durationMin must be at most ${MINUTES_PER_DAY}`,
  })
  .meta({ id: 'SlotPattern' });

export const plannedSlotSchema = z
  .object({
    startsAt: instantSchema,
    endsAt: instantSchema,
    isOverlapping: z.boolean().describe('The court has a slot at that time, so this one is skipped'),
  })
  .meta({ id: 'PlannedSlot' });

export const slotSchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    courtName: z.string(),
    startsAt: instantSchema,
    endsAt: instantSchema,
    capacity: z.int(),
    bookedCount: z.int(),
  })
  .meta({ id: 'Slot' });

export const calendarSlotSchema = slotSchema
  .extend({ isBookedByViewer: z.boolean() })
  .meta({ id: 'CalendarSlot' });

export type NewSlot = z.infer<typeof newSlotSchema>;
export type SlotPattern = z.infer<typeof slotPatternSchema>;
export type PlannedSlot = z.infer<typeof plannedSlotSchema>;
export type SlotDto = z.infer<typeof slotSchema>;
export type CalendarSlot = z.infer<typeof calendarSlotSchema>;
export type TimeSpan = Pick<SlotDto, 'startsAt' | 'endsAt'>;
