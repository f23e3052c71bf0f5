import { MINUTES_PER_DAY, VENUE_LIMITS } from '@outdo/domain';
import { z } from 'zod';
import type { ApiSchemas } from '../../../services/api.types';
import { createTextField } from '../../../utils/formSchemas';
import { parseLocalDate } from '../../../utils/venueTimes';

export const slotFormSchema = z
  .object({
    mode: z.enum(['single', 'weekly']),
    courtName: createTextField(VENUE_LIMITS.courtNameLength).min(1, 'Name the court, such as Court 1.'),
    startDate: z.string(),
    startTime: z.string(),
    durationMin: z.number(),
    capacity: z.number(),
    weekdays: z.array(z.number()),
    dailySlotCount: z.number(),
    weekCount: z.number(),
  })
  .refine(({ mode, weekdays }) => mode === 'single' || weekdays.length > 0, {
    path: ['weekdays'],
    message: 'Pick at least one day.',
  })
  .refine(
    ({ mode, durationMin, dailySlotCount }) =>
      mode === 'single' || durationMin * dailySlotCount <= MINUTES_PER_DAY,
    {
      path: ['dailySlotCount'],
      message: "That many slots don't fit in one day.",
    },
  );

export type SlotFormValues = z.infer<typeof slotFormSchema>;

export function toNewSlot(values: SlotFormValues, timeZone: string): ApiSchemas['NewSlot'] {
  const start = parseLocalDate(`${values.startDate}T${values.startTime}`, timeZone);
  return {
    courtName: values.courtName,
    capacity: values.capacity,
    startsAt: start.toJSDate().toISOString(),
    endsAt: start.plus({ minutes: values.durationMin }).toJSDate().toISOString(),
  };
}
