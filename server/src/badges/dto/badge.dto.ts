import { BADGE_METRICS } from '@outdo/domain';
import { z } from 'zod';
import { instantSchema, sportSchema } from '../../common/schemas';

export const badgeSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sport: sportSchema,
    iconUrl: z.string().describe('A plain SVG emblem, for a client that does not draw badges itself'),
    rule: z.object({ metric: z.enum(BADGE_METRICS), threshold: z.int() }),
    unlockedAt: instantSchema.nullable(),
    value: z
      .int()
      .describe("The rule's metric over the records that the viewer may see, up to the threshold"),
    progress: z.number().describe('From 0 to 1'),
  })
  .meta({ id: 'Badge' });

export type BadgeDto = z.infer<typeof badgeSchema>;
