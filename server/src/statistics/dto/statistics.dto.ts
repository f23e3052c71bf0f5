import { z } from 'zod';
import { instantSchema, sportSchema } from '../../common/schemas';

const totalsSchema = z
  .object({
    activityCount: z.int(),
    distanceM: z.number(),
    movingS: z.int(),
    elevGainM: z.number(),
    winCount: z.int(),
    drawCount: z.int(),
    lossCount: z.int(),
  })
  .meta({ id: 'StatisticsTotals' });

const periodSchema = z
  .object({ startDate: z.string().describe("YYYY-MM-DD in the athlete's time zone"), ...totalsSchema.shape })
  .meta({ id: 'StatisticsPeriod' });

const personalBestSchema = z
  .object({
    kind: z.enum(['time', 'distance', 'elevGain']),
    distanceM: z.number().nullable().describe('The distance over which a `time` was set'),
    value: z.number().describe('Seconds for `time`, otherwise metres'),
    activityId: z.string(),
    startedAt: instantSchema,
  })
  .meta({ id: 'PersonalBest' });

const sportStatisticsSchema = z
  .object({
    sport: sportSchema,
    totals: totalsSchema,
    weeks: z.array(periodSchema).describe('The last 12 weeks, which start on Monday, oldest first'),
    months: z.array(periodSchema).describe('The last 12 months, oldest first'),
    recentPaceSPerKm: z.number().nullable().describe('Over the last 90 days'),
    personalBests: z.array(personalBestSchema),
  })
  .meta({ id: 'SportStatistics' });

export const statisticsSchema = z
  .object({
    timeZone: z.string(),
    sports: z.array(sportStatisticsSchema).describe('Each sport with a record that the viewer may see'),
  })
  .meta({ id: 'Statistics' });

export type Totals = z.infer<typeof totalsSchema>;
export type PersonalBest = z.infer<typeof personalBestSchema>;
export type Statistics = z.infer<typeof statisticsSchema>;
