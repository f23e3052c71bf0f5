import { defineRoute, type Route } from '../common/route';
import { newReportSchema } from './dto/report.dto';
import type { ReportsService } from './reports.service';

export function createReportRoutes(reports: ReportsService): Route[] {
  return [
    defineRoute({
      operationId: 'createReport',
      summary: 'Report a post, comment, activity or athlete to the operator',
      method: 'post',
      path: '/reports',
      access: 'user',
      rateLimit: { name: 'reports', requestCount: 60, windowS: 3600 },
      body: newReportSchema,
      handle: ({ userId, body }) => reports.createReport(userId, body),
    }),
  ];
}
