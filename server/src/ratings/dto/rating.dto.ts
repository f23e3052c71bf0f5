import { z } from 'zod';
import { levelSchema, sportSchema } from '../../common/schemas';

export const ratingSchema = z
  .object({
    sport: sportSchema,
    level: levelSchema.nullable().describe('Null for a rated sport that is not on the profile'),
    rating: z.int(),
    deviation: z.int(),
    isProvisional: z.boolean(),
    matchCount: z.int().describe('Rated matches'),
  })
  .meta({ id: 'Rating' });

export type RatingDto = z.infer<typeof ratingSchema>;
