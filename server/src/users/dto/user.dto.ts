import { LIMITS, SPORTS } from '@outdo/domain';
import { z } from 'zod';
import { citySchema } from '../../cities/dto/city.dto';
import { createCursorSchema } from '../../common/pagination';
import {
  cityIdQuerySchema,
  cityIdSchema,
  createTextSchema,
  idSchema,
  instantSchema,
  levelSchema,
  searchQuerySchema,
  sportSchema,
  visibilitySchema,
} from '../../common/schemas';

export const displayNameSchema = createTextSchema(LIMITS.displayNameLength).min(1);

export const userSummarySchema = z
  .object({ id: z.string(), displayName: z.string(), avatarUrl: z.string().nullable() })
  .meta({ id: 'UserSummary' });

const userSportSchema = z.object({ sport: sportSchema, level: levelSchema });

export const ownProfileSchema = userSummarySchema
  .extend({
    email: z.string().nullable(),
    isEmailConfirmed: z.boolean(),
    phone: z.string().nullable(),
    hasPassword: z.boolean(),
    cityId: z.int().nullable(),
    city: citySchema.nullable(),
    sports: z.array(userSportSchema),
    defaultVisibility: visibilitySchema.nullable(),
    healthOptIn: z.boolean(),
    isEmailReminderEnabled: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'OwnProfile' });

export const followStateSchema = z.enum(['none', 'requested', 'following']).meta({ id: 'FollowState' });

export const athleteSchema = userSummarySchema
  .extend({
    cityName: z.string().nullable(),
    sports: z.array(userSportSchema),
    followState: followStateSchema,
  })
  .meta({ id: 'Athlete' });

export const athleteProfileSchema = athleteSchema
  .extend({
    followerCount: z.int(),
    followingCount: z.int(),
    isFollowingViewer: z.boolean(),
    canViewRecords: z
      .boolean()
      .describe('Whether the default visibility shows results and badges to the viewer'),
    createdAt: instantSchema,
  })
  .meta({ id: 'AthleteProfile' });

export const profileChangesSchema = z
  .object({
    displayName: displayNameSchema,
    cityId: cityIdSchema,
    sports: z
      .array(userSportSchema)
      .min(1)
      .max(SPORTS.length)
      .refine(
        (sports) => new Set(sports.map(({ sport }) => sport)).size === sports.length,
        'must not repeat a sport',
      ),
    defaultVisibility: visibilitySchema,
    healthOptIn: z.boolean(),
    isEmailReminderEnabled: z.boolean(),
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export const athleteSearchSchema = z.object({
  query: searchQuerySchema.default(''),
  sport: sportSchema.optional(),
  cityId: cityIdQuerySchema.optional(),
  cursor: createCursorSchema(z.tuple([z.boolean(), createTextSchema(1000), idSchema])),
});

export type UserSummary = z.infer<typeof userSummarySchema>;
export type UserSportDto = z.infer<typeof userSportSchema>;
export type OwnProfile = z.infer<typeof ownProfileSchema>;
export type FollowState = z.infer<typeof followStateSchema>;
export type Athlete = z.infer<typeof athleteSchema>;
export type AthleteProfile = z.infer<typeof athleteProfileSchema>;
export type ProfileChanges = z.infer<typeof profileChangesSchema>;
export type AthleteSearch = z.infer<typeof athleteSearchSchema>;
