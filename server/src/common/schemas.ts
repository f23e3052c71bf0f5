import { ACTIVITY_SPORTS, LEVELS, LIMITS, SPORTS, VISIBILITIES } from '@outdo/domain';
import { IANAZone } from 'luxon';
import { z } from 'zod';

/** Every free-text input builds on this schema: PostgreSQL stores neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !text.includes('\0') && text.isWellFormed(), 'must be valid Unicode without NUL');
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const cityIdSchema = z.int32().positive();
export const sportSchema = z.enum(SPORTS).meta({ id: 'Sport' });
export const activitySportSchema = z.enum(ACTIVITY_SPORTS).meta({ id: 'ActivitySport' });
export const levelSchema = z.enum(LEVELS).meta({ id: 'Level' });
export const visibilitySchema = z.enum(VISIBILITIES).meta({ id: 'Visibility' });
export const searchQuerySchema = createTextSchema(LIMITS.searchQueryLength);
export const cityIdQuerySchema = z.coerce.number().pipe(cityIdSchema);

export const timeZoneSchema = z
  .string()
  .max(64)
  .refine((name) => IANAZone.isValidZone(name), 'must be an IANA time zone');

/** An ISO 8601 instant in a request. */
export const instantInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .refine(
    (date) => date.getUTCFullYear() >= 1970 && date.getUTCFullYear() < 3000,
    'must be from 1970 to 2999',
  );

/** An instant in a response, which JSON serialises as ISO 8601. */
export const instantSchema = z.date().meta({ format: 'date-time' });

export const errorSchema = z
  .object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() })
  .meta({ id: 'Error' });
