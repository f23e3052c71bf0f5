import { ACTIVITY_EXCLUSION_REASONS, LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { createCursorSchema } from '../../common/pagination';
import {
  activitySportSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  visibilitySchema,
} from '../../common/schemas';

const MAX_NEARBY_OFFSET = 10_000;

export const newSegmentSchema = z
  .object({
    activityId: idSchema,
    name: createTextSchema(LIMITS.titleLength).min(1),
    startDistanceM: z.number().min(0),
    endDistanceM: z.number().min(0),
  })
  .meta({ id: 'NewSegment' });

export const nearbySegmentQuerySchema = z.object({
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
  sport: activitySportSchema.optional(),
  cursor: createCursorSchema(z.int().min(0).max(MAX_NEARBY_OFFSET)),
});

const segmentSummarySchema = z.object({
  id: z.string(),
  name: z.string(),
  sport: activitySportSchema,
  polyline: z.string(),
  distanceM: z.number(),
  elevGainM: z.number().nullable(),
  startLat: z.number(),
  startLon: z.number(),
  endLat: z.number(),
  endLon: z.number(),
  athleteCount: z.int().describe('The number of leaderboard entries'),
  recordElapsedS: z.int().nullable(),
  viewerBestElapsedS: z
    .int()
    .nullable()
    .describe("The viewer's best time, from activities of any visibility"),
});

export const nearbySegmentSchema = segmentSummarySchema
  .extend({ distanceToStartM: z.int() })
  .meta({ id: 'NearbySegment' });

export const segmentSchema = segmentSummarySchema
  .extend({
    altitudesM: z.array(z.number()).describe('At equal distances from the start to the end'),
    createdBy: z.string().nullable().describe('For the creator only'),
  })
  .meta({ id: 'Segment' });

const effortSchema = z.object({
  id: z.string(),
  segmentId: z.string(),
  activityId: z.string(),
  userId: z.string(),
  elapsedS: z.int(),
  visibility: visibilitySchema,
});

export const ownEffortSchema = effortSchema
  .extend({
    startedAt: instantSchema,
    activityTitle: z.string(),
    exclusionReason: z.enum(ACTIVITY_EXCLUSION_REASONS).nullable(),
  })
  .meta({ id: 'OwnSegmentEffort' });

export const activityEffortSchema = effortSchema
  .extend({
    segmentName: z.string(),
    distanceM: z.number(),
    isPersonalBest: z.boolean().describe('For the owner only'),
  })
  .meta({ id: 'ActivitySegmentEffort' });

export type NewSegment = z.infer<typeof newSegmentSchema>;
export type NearbySegmentQuery = z.infer<typeof nearbySegmentQuerySchema>;
export type SegmentSummary = z.infer<typeof segmentSummarySchema>;
export type NearbySegment = z.infer<typeof nearbySegmentSchema>;
export type SegmentDto = z.infer<typeof segmentSchema>;
export type OwnEffort = z.infer<typeof ownEffortSchema>;
export type ActivityEffort = z.infer<typeof activityEffortSchema>;
