// Resolves a report, and every other open report of its target. "removed" also removes the target.
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { NotFoundError } from '../common/errors';
import { idSchema } from '../common/schemas';
import { connectProductionApp } from '../production-app';
import { REPORT_RESOLUTIONS } from '../reports/entities/report.entity';

const { values } = parseArgs({ options: { id: { type: 'string' }, resolution: { type: 'string' } } });
const { data: options } = z
  .object({ id: idSchema, resolution: z.enum(REPORT_RESOLUTIONS) })
  .safeParse(values);
if (!options) {
  console.error(`Usage: report:resolve --id <report UUID> --resolution ${REPORT_RESOLUTIONS.join('|')}`);
  process.exit(1);
}

const app = await connectProductionApp();
try {
  const reportCount = await app.modules.reports.service.resolveReport(options.id, options.resolution);
  console.log(`Reports resolved as ${options.resolution}: ${reportCount}`);
} catch (error) {
  if (!(error instanceof NotFoundError)) throw error;
  console.error(`Option --id is invalid: ${error.message}`);
  process.exitCode = 1;
} finally {
  await app.close();
}
