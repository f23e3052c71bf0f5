import { z } from 'zod';

export const citySchema = z
  .object({
    id: z.int(),
    name: z.string(),
    area: z.string(),
    lat: z.number(),
    lon: z.number(),
    timeZone: z.string(),
  })
  .meta({ id: 'City' });

export type CityDto = z.infer<typeof citySchema>;
