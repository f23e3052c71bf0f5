import { FULL_AVAILABILITY_MASK } from '@outdo/domain';
import { z } from 'zod';

export const availabilityMaskSchema = z
  .int()
  .min(0)
  .max(FULL_AVAILABILITY_MASK)
  .describe('Bit 3 × weekday + period, from Monday = 0 and morning = 0, afternoon = 1, evening = 2');

export const playingProfileSchema = z
  .object({
    availabilityMask: availabilityMaskSchema,
    hasAnsweredAvailability: z.boolean().describe('True once a mask was saved, also an empty one'),
    isOpenToPlay: z.boolean(),
  })
  .meta({ id: 'PlayingProfile' });

export const playingProfileChangesSchema = z
  .object({ availabilityMask: availabilityMaskSchema, isOpenToPlay: z.boolean() })
  .partial()
  .meta({ id: 'PlayingProfileChanges' });

export const sharedAvailabilitySchema = z
  .object({ sharedAvailabilityMask: availabilityMaskSchema })
  .meta({ id: 'SharedAvailability' });

export type PlayingProfileDto = z.infer<typeof playingProfileSchema>;
export type PlayingProfileChanges = z.infer<typeof playingProfileChangesSchema>;
export type SharedAvailability = z.infer<typeof sharedAvailabilitySchema>;
