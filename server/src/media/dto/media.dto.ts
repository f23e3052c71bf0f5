import { MEDIA_TYPES } from '@outdo/domain';
import { z } from 'zod';
import { MEDIA_VARIANTS } from '../../common/media-urls';
import { idSchema } from '../../common/schemas';

export const mediaSchema = z
  .object({
    id: z.string(),
    type: z.enum(MEDIA_TYPES),
    url: z.string().describe('A signed URL that expires'),
    thumbnailUrl: z.string().nullable().describe('Null for a video'),
    w: z.int().describe('The upright width of the file at url, in pixels'),
    h: z.int(),
    durationS: z.number().nullable(),
  })
  .meta({ id: 'Media' });

export const mediaFileParamsSchema = z.object({ id: idSchema, variant: z.enum(MEDIA_VARIANTS) });
export const mediaSignatureSchema = z.object({
  expiresMs: z.coerce.number().pipe(z.int()),
  signature: z.string().max(200),
});

export type Media = z.infer<typeof mediaSchema>;
export type SignedMediaRequest = z.infer<typeof mediaFileParamsSchema> & z.infer<typeof mediaSignatureSchema>;
