import { EVENNESS_VALUES, FULL_AVAILABILITY_MASK, MATCH_RESULTS, REASON_TYPES } from '@outdo/domain';
import { z } from 'zod';
import { createCursorSchema, createPageSchema } from '../../common/pagination';
import { idSchema, instantSchema, levelSchema, sportSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';
import { availabilityMaskSchema } from './playing-profile.dto';

export const opponentSearchSchema = z.object({
  sport: sportSchema,
  level: levelSchema.optional(),
  availabilityMask: z.coerce
    .number()
    .pipe(z.int().min(1).max(FULL_AVAILABILITY_MASK))
    .optional()
    .describe('Keeps the athletes who are free in at least one of these slots'),
  area: z
    .enum(['city', 'nearby'])
    .default('nearby')
    .describe('`nearby` continues with the cities within 50 km'),
  cursor: createCursorSchema(z.tuple([z.boolean(), z.int32(), idSchema])),
});

const matchRecordSchema = z.object({ winCount: z.int(), drawCount: z.int(), lossCount: z.int() }).meta({
  id: 'MatchRecord',
  description: 'Counted matches against one athlete, from the side of the viewer',
});

const suggestionSchema = z
  .object({
    user: userSummarySchema,
    reasons: z.array(z.object({ type: z.enum(REASON_TYPES), text: z.string() })),
    level: levelSchema,
    cityName: z.string(),
    evenness: z.enum(EVENNESS_VALUES).describe('How the athlete compares with the viewer'),
    rating: z.int(),
    isRatingProvisional: z.boolean(),
    training: z
      .object({ speedMps: z.number(), weeklyDistanceM: z.number() })
      .nullable()
      .describe('Averages of the last 90 days of runs or rides that the viewer may see'),
    recentResults: z
      .array(z.enum(MATCH_RESULTS))
      .describe('The last five that the viewer may see, oldest first'),
    record: matchRecordSchema,
    lastActiveAt: instantSchema
      .nullable()
      .describe('The last public run or ride, or the last visible result'),
    sharedAvailabilityMask: availabilityMaskSchema,
  })
  .meta({ id: 'OpponentSuggestion' });

export const suggestionPageSchema = createPageSchema(suggestionSchema)
  .extend({ skippedCount: z.int().describe("The athletes of this sport whom the viewer's skips hide") })
  .meta({ id: 'OpponentSuggestionPage' });

export const headToHeadSchema = z
  .object({
    user: userSummarySchema,
    sports: z
      .array(
        z.object({
          sport: sportSchema,
          record: matchRecordSchema,
          viewerRating: z.int(),
          rating: z.int().nullable().describe('Null unless the athlete shows records or is open to play'),
          winProbability: z.number().nullable().describe("The viewer's chance of winning, from 0 to 1"),
        }),
      )
      .describe('The sports that both play or have played against each other, most matches first'),
  })
  .meta({ id: 'HeadToHead' });

export type OpponentSearch = z.infer<typeof opponentSearchSchema>;
export type MatchRecord = z.infer<typeof matchRecordSchema>;
export type Suggestion = z.infer<typeof suggestionSchema>;
export type SuggestionPage = z.infer<typeof suggestionPageSchema>;
export type HeadToHead = z.infer<typeof headToHeadSchema>;
