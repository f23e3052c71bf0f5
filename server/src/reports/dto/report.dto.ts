import { LIMITS, REPORT_REASONS, REPORT_TARGET_TYPES } from '@outdo/domain';
import { z } from 'zod';
import { createTextSchema, idSchema } from '../../common/schemas';

export const newReportSchema = z
  .object({
    targetType: z.enum(REPORT_TARGET_TYPES),
    targetId: idSchema,
    reason: z.enum(REPORT_REASONS),
    note: createTextSchema(LIMITS.commentLength).default(''),
  })
  .meta({ id: 'NewReport' });

export type NewReport = z.infer<typeof newReportSchema>;
