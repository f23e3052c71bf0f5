import { ACTIVITY_EXCLUSION_REASONS, ACTIVITY_SOURCES, LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { instantPageQuerySchema } from '../../common/pagination';
import {
  activitySportSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  visibilitySchema,
} from '../../common/schemas';
import { userSummarySchema } from '../../users/dto/user.dto';

const MAX_PAUSE_COUNT = 10_000;
const MAX_ALTITUDE_M = 100_000;
const MAX_HEART_RATE = 300;

const epochTimeSchema = z.number().min(0).max(Number.MAX_SAFE_INTEGER).describe('Epoch milliseconds');
const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
const notesSchema = createTextSchema(LIMITS.longTextLength).nullable();

/** Checks the length before any item, so that an oversized array is refused quickly. */
function createBoundedArraySchema<Item extends z.ZodType>(
  itemSchema: Item,
  minLength: number,
  maxLength: number,
) {
  return z.preprocess((value, context) => {
    if (Array.isArray(value) && value.length > maxLength)
      context.addIssue({ code: 'custom', message: `must have at most ${maxLength} items` });
    return value;
  }, z.array(itemSchema).min(minLength).max(maxLength));
}

const pointInputSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  t: epochTimeSchema,
  altM: z.number().min(-MAX_ALTITUDE_M).max(MAX_ALTITUDE_M).nullish(),
  hr: z.number().min(0).max(MAX_HEART_RATE).nullish(),
  accuracyM: z.number().min(0).nullish(),
});

const pauseInputSchema = z
  .object({ startTimeMs: epochTimeSchema, endTimeMs: epochTimeSchema })
  .refine((pause) => pause.endTimeMs >= pause.startTimeMs, {
    path: ['endTimeMs'],
    message: 'must not be before startTimeMs',
  });

export const activityUploadSchema = z
  .object({
    id: idSchema,
    sport: activitySportSchema,
    title: titleSchema,
    notes: notesSchema.optional(),
    visibility: visibilitySchema,
    source: z.enum(ACTIVITY_SOURCES),
    points: createBoundedArraySchema(pointInputSchema, 1, LIMITS.activityPointCount),
    pauses: createBoundedArraySchema(pauseInputSchema, 0, MAX_PAUSE_COUNT).default([]),
  })
  .meta({ id: 'ActivityUpload' });

export const activityChangesSchema = z
  .object({
    title: titleSchema,
    notes: notesSchema,
    sport: activitySportSchema,
    visibility: visibilitySchema,
  })
  .partial()
  .meta({ id: 'ActivityChanges' });

export const activityListQuerySchema = instantPageQuerySchema.extend({
  sport: activitySportSchema.optional(),
});

const coordinateSchema = z.object({ lat: z.number(), lon: z.number() });

export const activitySummarySchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    sport: activitySportSchema,
    title: z.string(),
    visibility: visibilitySchema,
    source: z.enum(ACTIVITY_SOURCES),
    startedAt: instantSchema,
    distanceM: z.number(),
    durationS: z.int(),
    movingS: z.int(),
    avgPaceSPerKm: z.int().nullable(),
    avgSpeedMps: z.number(),
    elevGainM: z.number().nullable(),
    exclusionReason: z.enum(ACTIVITY_EXCLUSION_REASONS).nullable().describe('For the owner only'),
    polyline: z
      .string()
      .describe('Without the route ends, and possibly empty, for every viewer but the owner'),
    polylineGapIndexes: z.array(z.int()).describe('The indexes of the polyline points that start a new line'),
  })
  .meta({ id: 'ActivitySummary' });

export const activitySchema = activitySummarySchema
  .extend({
    user: userSummarySchema,
    syncState: z.literal('synced'),
    maxSpeedMps: z.number(),
    avgHr: z.int().nullable().describe('For the owner only'),
    notes: z.string().nullable().describe('For the owner only'),
    hiddenZones: z
      .array(coordinateSchema)
      .describe('For the owner only: the centres of the circles in which other athletes see no point'),
  })
  .meta({ id: 'Activity' });

export const activityTrackSchema = z
  .object({
    points: z.array(
      coordinateSchema.extend({
        t: z.number(),
        altM: z.number().nullish(),
        hr: z.number().nullish(),
        accuracyM: z.number().nullish(),
      }),
    ),
    pauses: z.array(z.object({ startTimeMs: z.number(), endTimeMs: z.number() })),
  })
  .meta({ id: 'ActivityTrack' });

const comparisonSchema = z.object({
  basis: z.enum(['sameRoute', 'similarDistance']),
  activityId: z.string(),
  startedAt: instantSchema,
  movingS: z.int(),
  avgSpeedMps: z.number(),
});

export const activityAnalysisSchema = z
  .object({
    splits: z.array(
      z.object({ distanceM: z.number(), movingS: z.number(), elevChangeM: z.number().nullable() }),
    ),
    chartPoints: z.array(
      coordinateSchema.extend({
        distanceM: z.number(),
        altM: z.number().nullable(),
        speedMps: z.number().nullable(),
      }),
    ),
    bestEfforts: z.array(z.object({ distanceM: z.number(), elapsedS: z.number() })),
    comparison: comparisonSchema
      .nullable()
      .describe('For the owner only: an earlier activity to compare with'),
  })
  .meta({ id: 'ActivityAnalysis' });

export type ActivityUpload = z.infer<typeof activityUploadSchema>;
export type ActivityChanges = z.infer<typeof activityChangesSchema>;
export type ActivityListQuery = z.infer<typeof activityListQuerySchema>;
export type ActivitySummary = z.infer<typeof activitySummarySchema>;
export type ActivityDto = z.infer<typeof activitySchema>;
export type ActivityTrackDto = z.infer<typeof activityTrackSchema>;
export type ActivityComparison = z.infer<typeof comparisonSchema>;
export type ActivityAnalysisDto = z.infer<typeof activityAnalysisSchema>;
