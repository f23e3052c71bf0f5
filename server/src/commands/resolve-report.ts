// Resolves a report, and every other open report of its target. "removed" also removes the target.
import { z } from 'zod';
import { idSchema } from '../common/schemas';
import { readOptions, runOperatorCommand } from '../operator-command';
import { REPORT_RESOLUTIONS } from '../reports/entities/report.entity';

const { id, resolution } = readOptions(z.object({ id: idSchema, resolution: z.enum(REPORT_RESOLUTIONS) }));

await runOperatorCommand(async ({ reports }) => {
  const reportCount = await reports.service.resolveReport(id, resolution);
  return `Reports resolved as ${resolution}: ${reportCount}`;
});
