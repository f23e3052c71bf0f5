import type { ReportTargetType } from '@outdo/domain';
import type { Context } from '../common/context';
import { NotFoundError, ValidationError } from '../common/errors';
import type { NewReport } from './dto/report.dto';
import type { Report, ReportResolution } from './entities/report.entity';
import {
  findOpenReport,
  findVisibleTarget,
  insertReport,
  listOpenReports,
  resolveTargetReports,
} from './reports.repository';

type TargetRemovers = Record<ReportTargetType, (report: Report) => Promise<unknown>>;

export class ReportsService {
  constructor(
    private readonly context: Context,
    private readonly targetRemovers: TargetRemovers,
  ) {}

  async createReport(reporterId: string, report: NewReport): Promise<void> {
    const { database, clock } = this.context;
    const target = await findVisibleTarget(database, reporterId, report);
    if (!target) throw new NotFoundError(report.targetType, report.targetId);
    if (target.targetOwnerId === reporterId)
      throw new ValidationError({ targetId: 'must belong to another user' });
    await insertReport(database, { ...report, ...target, reporterId, createdAt: clock.getCurrentDate() });
  }

  /** For the operator: oldest first, with signed URLs of the reported photos and videos. */
  async listOpenReports() {
    const { database, mediaUrls } = this.context;
    return (await listOpenReports(database)).map((row) => ({
      id: row.id,
      createdAt: row.createdAt,
      reason: row.reason,
      note: row.note,
      reporter: { id: row.reporterId, displayName: row.reporterName },
      target: {
        type: row.targetType,
        id: row.targetId,
        owner: { id: row.targetOwnerId, displayName: row.targetOwnerName },
        text: row.targetText,
        mediaUrls: row.mediaIds.map((mediaId) => mediaUrls.createUrl(mediaId, 'display')),
      },
    }));
  }

  /** For the operator: resolves every open report of the same target, and returns their number. */
  async resolveReport(reportId: string, resolution: ReportResolution): Promise<number> {
    const { database, clock } = this.context;
    const report = await findOpenReport(database, reportId);
    if (!report) throw new ValidationError({ id: `${reportId} belongs to no open report` });
    if (resolution === 'removed') await this.removeTarget(report);
    return resolveTargetReports(database, report, resolution, clock.getCurrentDate());
  }

  private async removeTarget(report: Report): Promise<void> {
    try {
      await this.targetRemovers[report.targetType](report);
    } catch (error) {
      // The owner may have deleted the target since the report.
      if (!(error instanceof NotFoundError)) throw error;
    }
  }
}
