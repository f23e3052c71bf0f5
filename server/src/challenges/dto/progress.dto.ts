import { CHALLENGE_EXCLUSION_REASONS } from '@outdo/domain';
import { z } from 'zod';
import { instantSchema } from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';
import { challengeSchema } from './challenge.dto';

const outcomeFields = {
  value: z.number().nullable().describe('Metres, seconds, or 1 for a win. Null when it does not count'),
  exclusionReason: z.enum(CHALLENGE_EXCLUSION_REASONS).nullable(),
};

export const challengeSourceSchema = z
  .object({
    id: z.string().describe('The id of the activity or the match'),
    title: z.string().describe("The activity's title, or the names of the opponents"),
    occurredAt: instantSchema,
    distanceM: z.number().nullable(),
    ...outcomeFields,
  })
  .meta({ id: 'ChallengeSource' });

const seriesSchema = z.object({
  value: z.int().nullable(),
  sourceCount: z.int(),
  dailyValues: z.array(z.int().nullable()).describe('The value at the end of each day so far'),
});

export const challengeProgressSchema = seriesSchema
  .extend({
    rival: seriesSchema
      .extend({ user: userSummarySchema.nullable() })
      .nullable()
      .describe('The best participant other than the viewer. A block hides the user and the daily values'),
  })
  .meta({ id: 'ChallengeProgress' });

export const challengeImpactSchema = z
  .object({
    challenge: challengeSchema,
    ...outcomeFields,
    rankBefore: z.int().nullable(),
    rankAfter: z.int().nullable().describe('Null unless the source counted as soon as it arrived'),
  })
  .meta({ id: 'ChallengeImpact' });

export type ChallengeSource = z.infer<typeof challengeSourceSchema>;
export type ChallengeProgress = z.infer<typeof challengeProgressSchema>;
export type ChallengeImpact = z.infer<typeof challengeImpactSchema>;
