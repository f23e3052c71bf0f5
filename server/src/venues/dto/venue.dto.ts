import { LIMITS, SPORTS, VENUE_LIMITS } from '@outdo/domain';
import { z } from 'zod';
import { createCursorSchema } from '../../common/pagination';
import { createTextSchema, idSchema, instantSchema, sportSchema } from '../../common/schemas';
import { mediaSchema } from '../../media/dto/media.dto';

const MAX_LIST_OFFSET = 10_000;

export const weekdaySchema = z.int().min(1).max(7).describe('1 is Monday');
export const timeOfDaySchema = z.iso.time({ precision: -1 }).describe("HH:mm on the venue's wall clock");

const openingPeriodSchema = z
  .object({ weekday: weekdaySchema, opensAt: timeOfDaySchema, closesAt: timeOfDaySchema })
  .describe('A closesAt at or before opensAt is on the next day');

const coordinateFields = {
  lat: z.coerce.number().min(-90).max(90),
  lon: z.coerce.number().min(-180).max(180),
};

const editableFields = {
  name: createTextSchema(LIMITS.titleLength).min(1),
  address: createTextSchema(VENUE_LIMITS.addressLength).min(1),
  sports: z
    .array(sportSchema)
    .min(1)
    .max(SPORTS.length)
    .overwrite((sports) => [...new Set(sports)]),
};

export const newVenueSchema = z.object({ ...editableFields, ...coordinateFields });

export const venueChangesSchema = z
  .object({
    ...editableFields,
    description: createTextSchema(LIMITS.longTextLength),
    hours: z.array(openingPeriodSchema).max(VENUE_LIMITS.openingPeriodCount),
    participating: z.boolean(),
    isApprovalRequired: z.boolean(),
  })
  .partial()
  .meta({ id: 'VenueChanges' });

export const venuePhotosSchema = z.object({
  mediaIds: z
    .array(idSchema)
    .max(VENUE_LIMITS.photoCount)
    .describe('Every photo in order; the first is the cover'),
});

export const venueSearchSchema = z
  .object({
    lat: coordinateFields.lat.optional().describe('Without lat and lon, the centre is the home city'),
    lon: coordinateFields.lon.optional(),
    sport: sportSchema.optional(),
    isOpenNow: z.stringbool().optional(),
    isBookable: z.stringbool().optional(),
    cursor: createCursorSchema(z.int().min(0).max(MAX_LIST_OFFSET)),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'must hold lat and lon together');

const venueSummarySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    address: z.string(),
    lat: z.number(),
    lon: z.number(),
    timeZone: z.string(),
    sports: z.array(sportSchema),
    hours: z.array(z.object({ weekday: z.int(), opensAt: z.string(), closesAt: z.string() })),
    isOpenNow: z.boolean(),
    participating: z.boolean(),
    thumbnailUrl: z.string().nullable(),
    nextFreeSlotAt: instantSchema.nullable(),
  })
  .meta({ id: 'VenueSummary' });

export const nearbyVenueSchema = venueSummarySchema
  .extend({ distanceM: z.int() })
  .meta({ id: 'NearbyVenue' });

export const venueSchema = venueSummarySchema
  .extend({
    description: z.string(),
    isApprovalRequired: z.boolean(),
    photos: z.array(mediaSchema),
    managerIds: z.array(z.string()),
    lastSlotAt: instantSchema.nullable(),
  })
  .meta({ id: 'Venue' });

export const managedVenueSchema = venueSummarySchema
  .extend({ requestCount: z.int().describe('The bookings that wait for approval') })
  .meta({ id: 'ManagedVenue' });

export type NewVenue = z.infer<typeof newVenueSchema>;
export type VenueChanges = z.infer<typeof venueChangesSchema>;
export type VenueSearch = z.infer<typeof venueSearchSchema>;
export type VenueSummary = z.infer<typeof venueSummarySchema>;
export type NearbyVenue = z.infer<typeof nearbyVenueSchema>;
export type VenueDto = z.infer<typeof venueSchema>;
export type ManagedVenue = z.infer<typeof managedVenueSchema>;
