import { MATCH_RESULTS } from '@outdo/domain';
import { z } from 'zod';
import { idParamsSchema, instantSchema, levelSchema, sportSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';

export const ratingParamsSchema = idParamsSchema.extend({ sport: sportSchema });

export const ratingSchema = z
  .object({
    sport: sportSchema,
    level: levelSchema.nullable().describe('Null for a sport that is not on the profile'),
    rating: z.int(),
    deviation: z.int(),
    isProvisional: z.boolean(),
    matchCount: z.int().describe('Rated matches'),
  })
  .meta({ id: 'Rating' });

const ratingChangeSchema = z
  .object({
    playedAt: instantSchema,
    ratingBefore: z.int(),
    ratingAfter: z.int(),
    match: z
      .object({ id: z.string(), result: z.enum(MATCH_RESULTS), opponents: z.array(userSummarySchema) })
      .nullable()
      .describe('Null when the viewer may not see the result'),
  })
  .meta({ id: 'RatingChange' });

export const ratingHistorySchema = ratingSchema
  .extend({
    user: userSummarySchema,
    changes: z.array(ratingChangeSchema).describe('The last 50, oldest first'),
  })
  .meta({ id: 'RatingHistory' });

export const matchRatingSchema = z
  .object({
    change: z
      .object({
        ratingBefore: z.int(),
        ratingAfter: z.int(),
        isApplied: z.boolean().describe('False for the preview of a result that does not count yet'),
      })
      .nullable()
      .describe("Null when the match does not move the viewer's rating"),
  })
  .meta({ id: 'MatchRating' });

export type RatingDto = z.infer<typeof ratingSchema>;
export type RatingHistory = z.infer<typeof ratingHistorySchema>;
export type MatchRating = z.infer<typeof matchRatingSchema>;
